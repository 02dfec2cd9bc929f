import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PdfSheet } from '@/src/components/floorplan/PdfSheet';
import { SourceRows } from '@/src/components/images/SourceRows';
import { BuildingPicker } from '@/src/components/projects/BuildingPicker';
import { PlaceButton } from '@/src/components/projects/PlaceButton';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { Loading } from '@/src/components/ui/Progress';
import { Section } from '@/src/components/ui/Section';
import { usePlanImport } from '@/src/hooks/floorplan/usePlanImport';
import { useChosenBuilding } from '@/src/hooks/projects/useChosen';
import { useRows } from '@/src/hooks/useRows';
import type { ScreenProps } from '../navigation/params';
import { Screen } from '../navigation/Screen';
import { NewOverlay } from './NewOverlay';
import { OverlayRow } from './OverlayRow';

export function FloorPlanScreen({ navigation, route }: ScreenProps<'FloorPlan'>): ReactNode {
  const { t } = useTranslation(['floorplan', 'projects']);
  const rows = useRows();
  const { project, building, choose } = useChosenBuilding(route.params?.buildingId);
  const { taken, pdf, busy, pick, takePage, dropPdf } = usePlanImport(building?.id);
  const [picking, setPicking] = useState(false);
  const saved = building ? rows.list('overlay', building.id) : [];

  if (taken) {
    return <NewOverlay {...taken} onSaved={(id) => navigation.replace('Overlay', { id })} />;
  }
  if (busy) {
    return (
      <Screen title={t('title')}>
        <Loading />
      </Screen>
    );
  }
  return (
    <Screen title={t('title')}>
      {building && <PlaceButton project={project} building={building} onPress={() => setPicking(true)} />}
      {saved.map(({ id }) => (
        <OverlayRow key={id} id={id} onPress={() => navigation.navigate('Overlay', { id })} />
      ))}
      {saved.length === 0 && (
        <EmptyState icon="layers" title={t('empty.title')} hint={t('empty.hint')}>
          {!building && (
            <Button icon="folder" label={t('projects:building.choose')} onPress={() => setPicking(true)} />
          )}
        </EmptyState>
      )}
      {building && (
        <Section title={t('import')}>
          <SourceRows onPress={pick} />
        </Section>
      )}
      {picking && <BuildingPicker value={building?.id} onPick={choose} onClose={() => setPicking(false)} />}
      {pdf && <PdfSheet pdf={pdf} onPicture={takePage} onClose={dropPdf} />}
    </Screen>
  );
}

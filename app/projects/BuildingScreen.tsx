import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { PickSheet } from '@/src/components/images/PickSheet';
import { BuildingCard } from '@/src/components/projects/BuildingCard';
import { BuildingForm } from '@/src/components/projects/BuildingForm';
import { FacingCard } from '@/src/components/projects/FacingCard';
import { FacingForm } from '@/src/components/projects/FacingForm';
import { RowSections } from '@/src/components/projects/RowSections';
import { Starters } from '@/src/components/projects/Starters';
import type { Row } from '@/src/contract/rows';
import { placeOfProject } from '@/src/domain/compass/places';
import { PHOTOS_PER_PICK } from '@/src/domain/projects/photos';
import { useSitePhotos } from '@/src/hooks/projects/useSitePhotos';
import { useRows } from '@/src/hooks/useRows';
import { useAccount } from '@/src/hooks/useServices';
import { EntryGrid } from '../navigation/EntryGrid';
import type { ScreenProps } from '../navigation/params';
import { MissingScreen, Screen } from '../navigation/Screen';
import { DeleteButton } from './DeleteButton';
import { SitePhotos } from './SitePhotos';
import { useRowSections } from './useRowSections';

interface BuildingDetailProps {
  building: Row<'building'>;
  project: Row<'project'>;
  onLeave(): void;
}

function BuildingDetail({ building, project, onLeave }: BuildingDetailProps): ReactNode {
  const { t } = useTranslation('projects');
  const { id: buildingId, name } = building;
  const { store } = useAccount();
  const { filled, empty } = useRowSections('building', buildingId);
  const gallery = useSitePhotos(buildingId);
  const [sheet, setSheet] = useState<'building' | 'facing' | 'photos'>();
  const close = (): void => setSheet(undefined);
  const photoStarter = { addLabel: t('photos.add'), onAdd: () => setSheet('photos') };
  const hasPhotos = gallery.photos.length > 0;

  const header = (
    <>
      <BuildingCard building={building} projectName={project.name} onEdit={() => setSheet('building')} />
      <FacingCard facing={building.facing} onPress={() => setSheet('facing')} />
      <EntryGrid place="building" params={{ buildingId }} />
    </>
  );
  const footer = (
    <>
      {hasPhotos && <SitePhotos gallery={gallery} onAdd={photoStarter.onAdd} />}
      <Starters title={t('building.add')} starters={hasPhotos ? empty : [...empty, photoStarter]} />
      <DeleteButton kind="building" row={building} onLeave={onLeave} />
    </>
  );

  return (
    <Screen title={name} fixed>
      <RowSections header={header} sections={filled} footer={footer} />
      {sheet === 'building' && <BuildingForm building={building} onClose={close} />}
      {sheet === 'facing' && (
        <FacingForm
          facing={building.facing}
          site={placeOfProject(store.rows, project.id)}
          onSave={(facing) => store.update('building', buildingId, { facing })}
          onClose={close}
        />
      )}
      {sheet === 'photos' && (
        <PickSheet title={t('photos.add')} limit={PHOTOS_PER_PICK} onPicked={gallery.add} onClose={close} />
      )}
    </Screen>
  );
}

export function BuildingScreen({ route, navigation }: ScreenProps<'Building'>): ReactNode {
  const rows = useRows();
  const building = rows.get('building', route.params.buildingId);
  const project = rows.get('project', building?.projectId);
  if (!building || !project) return <MissingScreen />;
  return (
    <BuildingDetail key={building.id} building={building} project={project} onLeave={navigation.goBack} />
  );
}

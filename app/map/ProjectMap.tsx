import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingFilter } from '@/src/components/map/BuildingFilter';
import { MapFrame } from '@/src/components/map/MapFrame';
import { ScrollBody } from '@/src/components/navigation/ScreenFrame';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import type { Row } from '@/src/contract/rows';
import type { Planar } from '@/src/domain/geodesy/plane';
import { rowsAt } from '@/src/domain/map/tapping';
import type { ShapeRow } from '@/src/domain/shapes/shape';
import { useBaseLayer } from '@/src/hooks/map/useBaseLayer';
import { useMapContent } from '@/src/hooks/map/useMapContent';
import { usePinning } from '@/src/hooks/map/usePinning';
import { useSite } from '@/src/hooks/projects/useSite';
import { PinBar } from '@/src/components/map/PinBar';
import { useAppNavigation } from '../navigation/useAppNavigation';
import { TappedRows, useOpenShapeRow } from './TappedRows';

interface ProjectMapProps {
  project: Row<'project'>;
  buildingId: string | undefined;
  onFilter(buildingId: string | undefined): void;
}

export function ProjectMap({ project, buildingId, onFilter }: ProjectMapProps): ReactNode {
  const { t } = useTranslation('map');
  const navigation = useAppNavigation();
  const site = useSite(project);
  const content = useMapContent(site, buildingId);
  const base = useBaseLayer();
  const pinning = usePinning(site, content, buildingId);
  const open = useOpenShapeRow();
  const [tapped, setTapped] = useState<ShapeRow[]>([]);

  function tap(at: Planar, scale: number): void {
    if (pinning.active) return pinning.drop(at);
    const rows = rowsAt(content?.shapes ?? [], at, scale);
    if (rows.length > 1) setTapped(rows);
    else rows.forEach(open);
  }

  if (!content) {
    const measure = (): void => navigation.navigate('Measure', { buildingId });
    return (
      <ScrollBody>
        <EmptyState icon="map" title={t('empty.title')} hint={t('empty.hint')}>
          <Button icon="locate" label={t('empty.measure')} onPress={measure} />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <>
      <BuildingFilter site={site} value={buildingId} onChange={onFilter} />
      <MapFrame
        content={content}
        subject={`${buildingId} ${content.origin.lat} ${content.origin.lon}`}
        base={base}
        onTap={tap}
      />
      <PinBar pinning={pinning} />
      {tapped.length > 0 && <TappedRows rows={tapped} onClose={() => setTapped([])} />}
    </>
  );
}

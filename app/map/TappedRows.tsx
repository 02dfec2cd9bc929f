import { Suspense, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { BuildingRow } from '@/src/components/projects/BuildingRow';
import { Loading } from '@/src/components/ui/Progress';
import { Sheet } from '@/src/components/ui/Sheet';
import type { ShapeRow } from '@/src/domain/shapes/shape';
import { useFeatures } from '../navigation/registry';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function useOpenShapeRow(): (row: ShapeRow) => void {
  const navigation = useAppNavigation();
  return ({ kind, id }) => {
    if (kind === 'building') navigation.navigate('Building', { buildingId: id });
    else navigation.navigate(kind === 'record' ? 'Record' : 'Reading', { id });
  };
}

/** Asks which was meant, of several things at one spot. */
export function TappedRows({ rows, onClose }: { rows: ShapeRow[]; onClose(): void }): ReactNode {
  const { t } = useTranslation('map');
  const views = useFeatures().flatMap((feature) => feature.rowViews ?? []);
  const open = useOpenShapeRow();

  function choose(row: ShapeRow): void {
    onClose();
    open(row);
  }

  return (
    <Sheet title={t('here')} onClose={onClose}>
      <Suspense fallback={<Loading />}>
        {rows.map((row) => {
          const Row = views.find(({ kind }) => kind === row.kind)?.Row ?? BuildingRow;
          return <Row key={row.id} id={row.id} onPress={() => choose(row)} />;
        })}
      </Suspense>
    </Sheet>
  );
}

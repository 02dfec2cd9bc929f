import type { ReactNode } from 'react';
import { Picture } from '@/src/components/images/Picture';
import { ListRow } from '@/src/components/ui/ListRow';
import { useLegend } from '@/src/hooks/floorplan/useLegend';
import { useRows } from '@/src/hooks/useRows';
import type { RowProps } from '../navigation/feature';

export function OverlayRow({ id, onPress }: RowProps): ReactNode {
  const overlay = useRows().get('overlay', id);
  const legendOf = useLegend();
  if (!overlay) return null;
  return (
    <ListRow
      title={overlay.name}
      detail={legendOf({ ...overlay, declinationDeg: null }, null)[0]}
      leading={<Picture image={overlay.image} className="h-14 w-14 rounded-lg border border-border" />}
      onPress={onPress}
    />
  );
}

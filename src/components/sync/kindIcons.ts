import type { RowKind } from '@/src/contract/rows';
import type { IconName } from '../ui/Icon';

export const kindIcons: Record<RowKind, IconName> = {
  project: 'folder',
  building: 'home',
  record: 'locate',
  reading: 'compass',
  photo: 'image',
  overlay: 'layers',
  chart: 'grid',
  chosenDate: 'calendar',
  annotation: 'create',
  favorite: 'heart',
  conflict: 'git-compare',
};

import type { PaidFeature } from '@/src/domain/membership/tiers';
import type { IconName } from '../ui/Icon';

export const featureIcons: Record<PaidFeature, IconName> = {
  rtkFacing: 'navigate',
  xuanKong: 'grid',
  naJia: 'planet',
  fineRings: 'disc',
  memberBooks: 'library',
  dxf: 'shapes',
  gridCoordinates: 'globe',
  dateSearch: 'calendar',
};

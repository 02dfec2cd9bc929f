import type { Sight } from '@/src/domain/compass/heading';
import { useMotion, type Motion } from './useMotion';
import { useShownFacing, type ShownFacing, type Viewpoint } from './useShownFacing';

export type LiveFacing = ShownFacing & Motion;

export function useLiveFacing({ sight, ...viewpoint }: Viewpoint & { sight: Sight }): LiveFacing {
  const shown = useShownFacing(viewpoint);
  return { ...shown, ...useMotion(sight, shown.needleDeg, shown.heldDeg) };
}

import type { ReactNode } from 'react';
import type { DialDesign } from '@/src/domain/compass/dial';
import type { LiveFacing } from '@/src/hooks/compass/useLiveFacing';
import { Rotor } from './Dial';
import { FacingDial } from './FacingDial';

interface LiveDialProps {
  live: LiveFacing;
  design: DialDesign;
  size: number;
}

export function LiveDial({ live, ...look }: LiveDialProps): ReactNode {
  return <FacingDial {...look} shown={live} turn={(face) => <Rotor heading={live.heading}>{face}</Rotor>} />;
}

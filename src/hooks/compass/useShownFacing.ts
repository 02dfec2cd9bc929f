import { atom, type Atom } from 'jotai';
import { useMemo } from 'react';
import type { Bearing, North } from '@/src/contract/common';
import type { RecordedFacing, Stance } from '@/src/contract/compass';
import { needleDegOf } from '@/src/domain/compass/dial';
import { facingFrom } from '@/src/domain/compass/reading';
import { useDeclination } from '../bearings/useDeclination';
import { useAccount } from '../useServices';

export interface Viewpoint {
  north: North;
  stance: Stance;
  /** A heading to show in place of the sensor's. */
  held?: Bearing;
}

export interface ShownFacing {
  /** Changes ten times a second, so only the smallest components read it. */
  facingAtom: Atom<RecordedFacing | null>;
  /** The north on show, which is not the one asked for while the declination to get there is unknown. */
  north: North;
  /** Where magnetic north lies on the dial. */
  needleDeg: number;
  /** The heading at which the dial is kept still. */
  heldDeg: number | undefined;
}

export function useShownFacing({ north: wanted, stance, held }: Viewpoint): ShownFacing {
  const { headingAtom } = useAccount().compass;
  const declinationDeg = useDeclination().degrees;
  const north = declinationDeg === null ? (held?.north ?? 'magnetic') : wanted;
  const needleDeg = needleDegOf({ north, declinationDeg });

  const heldFacing = useMemo(
    () => held && facingFrom({ ...held, declinationDeg }, north, stance),
    [held, declinationDeg, north, stance],
  );
  const facingAtom = useMemo(
    () =>
      atom((get) => {
        if (heldFacing) return heldFacing;
        const degrees = get(headingAtom);
        return degrees === null
          ? null
          : facingFrom({ degrees, north: 'magnetic', declinationDeg }, north, stance);
      }),
    [headingAtom, heldFacing, declinationDeg, north, stance],
  );

  return { facingAtom, north, needleDeg, heldDeg: heldFacing?.headingDeg };
}

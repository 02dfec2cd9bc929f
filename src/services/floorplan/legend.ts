import type { TFunction } from 'i18next';
import type { Bearing } from '@/src/contract/common';
import { formatAngle, formatDegrees } from '@/src/domain/bearings/angles';
import { facingOn, type Orientation } from '@/src/domain/floorplan/alignment';
import type { BearingText } from '../bearings/bearingText';

/** The lines that go with an overlay wherever it is shown: its north, then the building's facing if there is one. */
export function legendOf(
  dial: Orientation,
  facing: Bearing | null,
  t: TFunction<'floorplan'>,
  text: BearingText,
): string[] {
  const { north, rotationDeg, declinationDeg } = dial;
  const norths = [
    t(`legend.${north}`, { degrees: formatDegrees(rotationDeg) }),
    ...(declinationDeg === null ? [] : [t('legend.declination', { degrees: formatAngle(declinationDeg) })]),
  ];
  const shown = facingOn(dial, facing) ?? facing;
  return [norths.join(' · '), ...(shown ? [t('legend.facing', { facing: text.summary(shown) })] : [])];
}

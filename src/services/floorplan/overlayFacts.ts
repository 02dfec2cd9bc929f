import type { TFunction } from 'i18next';
import type { PlanOverlay } from '@/src/contract/floorplan';
import { formatAngle, formatDegrees } from '@/src/domain/bearings/angles';
import { NO_VALUE } from '@/src/domain/survey/units';

export interface Fact {
  label: string;
  value: string;
}

const percent = (share: number): string => `${Math.round(share * 100)}%`;
const pixels = (offset: number): string => `${Math.round(offset)} px`;

/** An overlay's settings by field, as its editor names and shows them. */
export function overlayFacts(
  overlay: PlanOverlay,
  t: TFunction<'floorplan'>,
  bearings: TFunction<'bearings'>,
): Record<string, Fact> {
  const { rotationDeg, north, declinationDeg, scale, offsetX, offsetY, opacity, sectors, outline } = overlay;
  return {
    rotationDeg: { label: t('field.rotationDeg'), value: formatDegrees(rotationDeg) },
    north: { label: t('north'), value: bearings(`north.${north}`) },
    declinationDeg: {
      label: bearings('declination.label'),
      value: declinationDeg === null ? NO_VALUE : formatAngle(declinationDeg),
    },
    scale: { label: t('field.scale'), value: percent(scale) },
    offsetX: { label: t('field.offsetX'), value: pixels(offsetX) },
    offsetY: { label: t('field.offsetY'), value: pixels(offsetY) },
    opacity: { label: t('opacity'), value: percent(opacity) },
    sectors: { label: t('sectors.label'), value: t(`sectors.of_${sectors}`) },
    outline: { label: t('outline.corners'), value: String(outline.length) },
  };
}

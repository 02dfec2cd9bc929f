import { useTranslation } from 'react-i18next';
import type { Bearing } from '@/src/contract/common';
import type { Orientation } from '@/src/domain/floorplan/alignment';
import { legendOf } from '@/src/services/floorplan/legend';
import { useBearingText } from '../bearings/useBearingText';

export function useLegend(): (dial: Orientation, facing: Bearing | null) => string[] {
  const { t } = useTranslation('floorplan');
  const text = useBearingText();
  return (dial, facing) => legendOf(dial, facing, t, text);
}

import { atom, useAtomValue } from 'jotai';
import { useMemo } from 'react';
import type { SensorWarning } from '@/src/contract/compass';
import { isDisturbed, type Calibration } from '@/src/domain/compass/trust';
import type { SensorStatus } from '@/src/services/compass';
import { useDeclination } from '../bearings/useDeclination';
import { useAccount } from '../useServices';

export interface SensorCondition {
  status: SensorStatus;
  calibration: Calibration;
  warnings: SensorWarning[];
}

export function useSensorCondition(): SensorCondition {
  const { statusAtom, calibrationAtom, fieldAtom } = useAccount().compass;
  const { model } = useDeclination();
  const disturbedAtom = useMemo(
    () =>
      atom((get) => {
        const field = get(fieldAtom);
        return field !== null && isDisturbed(field, model);
      }),
    [fieldAtom, model],
  );
  const status = useAtomValue(statusAtom);
  const calibration = useAtomValue(calibrationAtom);
  const disturbed = useAtomValue(disturbedAtom);

  const warnings: SensorWarning[] = [];
  if (calibration === 'poor') warnings.push('calibration');
  if (disturbed) warnings.push('interference');
  return { status, calibration, warnings };
}

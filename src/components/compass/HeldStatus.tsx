import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { formatAngle } from '@/src/domain/bearings/angles';
import type { Observation } from '@/src/domain/compass/reading';
import { Pill } from '../ui/Pill';
import { Wrap } from '../ui/Section';
import { WarningPills } from './SensorNotices';

/** The width of a division. */
const STEADY_WITHIN_DEG = 3;

/** Why the dial stands still: a typed bearing, or a lock with its spread and what was amiss at the time. */
export function HeldStatus({
  held: { spreadDeg, warnings },
}: {
  held: Pick<Observation, 'spreadDeg' | 'warnings'>;
}): ReactNode {
  const { t } = useTranslation('compass');
  const moved = spreadDeg !== null && spreadDeg > STEADY_WITHIN_DEG;
  return (
    <Wrap role="status" className="justify-center">
      {spreadDeg === null ? (
        <Pill icon="keypad" label={t('typed.held')} />
      ) : (
        <Pill
          tone={moved ? 'warning' : 'primary'}
          icon="lock-closed"
          label={t(moved ? 'lock.moved' : 'lock.steady', { spread: formatAngle(spreadDeg) })}
        />
      )}
      <WarningPills warnings={warnings} />
    </Wrap>
  );
}

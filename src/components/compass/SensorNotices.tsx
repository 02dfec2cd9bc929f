import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SensorWarning } from '@/src/contract/compass';
import { useSensorCondition } from '@/src/hooks/compass/useSensorCondition';
import { useAccount } from '@/src/hooks/useServices';
import { useToast } from '@/src/hooks/useToast';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const warningIcons = { calibration: 'infinite', interference: 'magnet' } as const;

/** What was amiss when a reading was taken. */
export function WarningPills({ warnings }: { warnings: SensorWarning[] }): ReactNode {
  const { t } = useTranslation('compass');
  return warnings.map((warning) => (
    <Pill key={warning} tone="warning" icon={warningIcons[warning]} label={t(`warning.${warning}.short`)} />
  ));
}

export function CalibrationNote(): ReactNode {
  const { t } = useTranslation('compass');
  const { status, calibration } = useSensorCondition();
  if (status !== 'live') return null;
  return (
    <Text variant="caption" ink="secondary" className="pt-2 text-center">
      {t(`calibration.${calibration}`)}
    </Text>
  );
}

/** Why there is no reading, or why this one is not to be trusted. `children` are ways to do without the sensor. */
export function SensorNotices({ children }: { children?: ReactNode }): ReactNode {
  const { t } = useTranslation('compass');
  const { askPermission } = useAccount().compass;
  const toast = useToast();
  const { status, warnings } = useSensorCondition();

  if (status === 'starting' || status === 'live') {
    return warnings.map((warning) => (
      <Notice
        key={warning}
        tone="warning"
        icon={warningIcons[warning]}
        title={t(`warning.${warning}.title`)}
        text={t(`warning.${warning}.text`)}
      />
    ));
  }
  return (
    <Notice tone="warning" title={t(`sensor.${status}.title`)} text={t(`sensor.${status}.text`)}>
      {status === 'absent' && askPermission && (
        <Button
          variant="secondary"
          label={t('sensor.allow')}
          onPress={() => askPermission().catch(toast.error)}
          className="grow"
        />
      )}
      {children}
    </Notice>
  );
}

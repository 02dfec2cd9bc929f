import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { hasCode } from '@/src/domain/errors';
import { useCountdown } from '@/src/hooks/useCountdown';
import { useErrorText } from '@/src/hooks/useWords';
import { Button } from '../ui/Button';
import { Notice } from '../ui/Notice';

interface TroubleProps {
  error: unknown;
  /** When the next try starts by itself, if it does. */
  retryAt?: number;
  onRetry(): void;
}

/** Why a scan or a connection failed, and the way on. */
export function Trouble({ error, retryAt, onRetry }: TroubleProps): ReactNode {
  const { t } = useTranslation(['rtk', 'common']);
  const errorText = useErrorText();
  const seconds = useCountdown(retryAt ?? 0);
  return (
    <Notice
      tone={retryAt ? 'warning' : 'danger'}
      title={retryAt ? t('link.retrying', { seconds }) : undefined}
      text={errorText(error)}
    >
      <Button
        variant="secondary"
        icon="refresh"
        label={retryAt ? t('link.retry_now') : t('common:retry')}
        onPress={onRetry}
        className="grow"
      />
      {hasCode(error, 'rtk.bluetooth_denied') && (
        <Button
          variant="secondary"
          icon="settings"
          label={t('link.open_settings')}
          onPress={() => void Linking.openSettings()}
          className="grow"
        />
      )}
    </Notice>
  );
}

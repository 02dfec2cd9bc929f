import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { useAction } from '@/src/hooks/useAction';
import { useConfirm } from '@/src/hooks/useConfirm';
import { Button } from '../ui/Button';
import { EmptyState } from '../ui/EmptyState';

interface CameraRefusedProps {
  reason: 'denied' | 'failed';
  onRetry(): void;
}

export function CameraRefused({ reason, onRetry }: CameraRefusedProps): ReactNode {
  const { t } = useTranslation(['compass', 'common']);
  const confirm = useConfirm();
  const openSettings = useAction(async () => {
    if (Platform.OS !== 'web') return Linking.openSettings();
    // No page can open a browser's settings, so it says where they are.
    const message = t('camera.browser_settings');
    if (await confirm({ title: t('camera.allow'), message, confirmLabel: t('common:retry') })) onRetry();
  });

  return (
    <EmptyState icon="videocam-off" title={t(`camera.${reason}.title`)} hint={t(`camera.${reason}.hint`)}>
      {reason === 'denied' && (
        <Button icon="settings" label={t('camera.settings')} onPress={openSettings.run} />
      )}
      <Button variant="secondary" icon="refresh" label={t('common:retry')} onPress={onRetry} />
    </EmptyState>
  );
}

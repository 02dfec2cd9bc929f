import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/Button';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function AskSupport({ className }: { className: string }): ReactNode {
  const { t } = useTranslation('shop');
  const navigation = useAppNavigation();
  return (
    <Button
      variant="secondary"
      icon="chatbubbles"
      label={t('payment.support')}
      onPress={() => navigation.navigate('Support')}
      className={className}
    />
  );
}

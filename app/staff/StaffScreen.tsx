import type { ComponentProps, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useUser } from '@/src/hooks/auth/useUser';
import { Screen } from '../navigation/Screen';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** The frame of every staff screen. It turns others away; the server refuses their calls too. */
export function StaffScreen({ fullWidth = true, ...screen }: ComponentProps<typeof Screen>): ReactNode {
  const { t } = useTranslation(['staff', 'common']);
  const navigation = useAppNavigation();
  if (useUser().staff) return <Screen fullWidth={fullWidth} {...screen} />;

  return (
    <Screen title={t('title')}>
      <EmptyState icon="lock-closed" title={t('closed.title')} hint={t('closed.hint')}>
        <Button
          icon="home"
          label={t('common:go_home')}
          onPress={() => navigation.popTo('Tabs', { screen: 'Home' })}
        />
      </EmptyState>
    </Screen>
  );
}

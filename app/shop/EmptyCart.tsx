import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '@/src/components/ui/Button';
import { EmptyState } from '@/src/components/ui/EmptyState';
import { useAppNavigation } from '../navigation/useAppNavigation';

export function BrowseButton(): ReactNode {
  const { t } = useTranslation('shop');
  const navigation = useAppNavigation();
  return (
    <Button
      icon="bag-handle"
      label={t('browse')}
      onPress={() => navigation.navigate('Shop', undefined, { pop: true })}
    />
  );
}

export function EmptyCart(): ReactNode {
  const { t } = useTranslation('shop');
  return (
    <EmptyState icon="cart" title={t('cart.empty')} hint={t('cart.empty_hint')}>
      <BrowseButton />
    </EmptyState>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

interface QuantityStepperProps {
  value: number;
  most: number;
  onChange(value: number): void;
}

export function QuantityStepper({ value, most, onChange }: QuantityStepperProps): ReactNode {
  const { t } = useTranslation('shop');
  return (
    <View
      role="group"
      aria-label={t('cart.quantity')}
      className="flex-row items-center rounded-lg border border-border bg-surface"
    >
      <IconButton
        icon="remove"
        label={t('cart.fewer')}
        disabled={value <= 1}
        onPress={() => onChange(Math.min(value - 1, most))}
      />
      <Text aria-live="polite" weight="semibold" numeric className="min-w-[1.5rem] text-center">
        {value}
      </Text>
      <IconButton
        icon="add"
        label={t('cart.more')}
        disabled={value >= most}
        onPress={() => onChange(value + 1)}
      />
    </View>
  );
}

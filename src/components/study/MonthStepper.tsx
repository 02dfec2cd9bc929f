import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { IconButton } from '../ui/Button';
import { Text } from '../ui/Text';

const steps = {
  year_back: { months: -12, icon: 'play-back' },
  month_back: { months: -1, icon: 'caret-back' },
  month_on: { months: 1, icon: 'caret-forward' },
  year_on: { months: 12, icon: 'play-forward' },
} as const;

interface MonthStepperProps {
  title: string;
  canStep(months: number): boolean;
  onStep(months: number): void;
}

export function MonthStepper({ title, canStep, onStep }: MonthStepperProps): ReactNode {
  const { t } = useTranslation('study');

  function button(step: keyof typeof steps): ReactNode {
    const { months, icon } = steps[step];
    return (
      <IconButton
        icon={icon}
        label={t(`dates.${step}`)}
        disabled={!canStep(months)}
        onPress={() => onStep(months)}
      />
    );
  }

  return (
    <View className="flex-row items-center">
      {button('year_back')}
      {button('month_back')}
      <Text aria-live="polite" weight="semibold" className="flex-1 text-center">
        {title}
      </Text>
      {button('month_on')}
      {button('year_on')}
    </View>
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Stance } from '@/src/contract/compass';
import { Choices } from '../ui/Choices';

interface StanceChoicesProps {
  value: Stance | undefined;
  onChange(stance: Stance): void;
  disabled?: boolean;
  bare?: boolean;
}

/** The facing switch. */
export function StanceChoices(props: StanceChoicesProps): ReactNode {
  const { t } = useTranslation('compass');
  const options = (['lookingOut', 'lookingAt'] as const).map((value) => ({
    value,
    label: t(`stance.${value}.short`),
  }));
  return <Choices tinted label={t('stance.label')} options={options} {...props} />;
}

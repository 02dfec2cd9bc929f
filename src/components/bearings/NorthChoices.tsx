import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { North } from '@/src/contract/common';
import { Choices } from '../ui/Choices';

interface NorthChoicesProps {
  value: North;
  onChange(north: North): void;
}

export function NorthChoices(props: NorthChoicesProps): ReactNode {
  const { t } = useTranslation('bearings');
  const options = (['magnetic', 'true'] as const).map((value) => ({ value, label: t(`north.${value}`) }));
  return <Choices bare perRow={3} label={t('north.label')} options={options} {...props} />;
}

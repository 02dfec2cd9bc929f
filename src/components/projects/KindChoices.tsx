import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Fields } from '@/src/contract/rows';
import { Choices } from '../ui/Choices';
import type { IconName } from '../ui/Icon';

type Kind = Fields<'building'>['kind'];

export const buildingIcons: Record<Kind, IconName> = { yang: 'home', yin: 'leaf' };

export function KindChoices({ value, onChange }: { value: Kind; onChange(kind: Kind): void }): ReactNode {
  const { t } = useTranslation('projects');
  const options = (['yang', 'yin'] as const).map((kind) => ({
    value: kind,
    label: t(`building.${kind}`),
    icon: buildingIcons[kind],
  }));
  return <Choices label={t('building.kind')} options={options} value={value} onChange={onChange} />;
}

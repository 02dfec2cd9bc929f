import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../ui/ListRow';
import { Section } from '../ui/Section';

const topics = [
  ['gear', 'radio'],
  ['sky', 'partly-sunny'],
  ['data', 'cellular'],
  ['check', 'shield-checkmark'],
] as const;

export function UsageNotice(): ReactNode {
  const { t } = useTranslation('rtk');
  return (
    <Section title={t('notice.title')}>
      {topics.map(([topic, icon]) => (
        <ListRow key={topic} icon={icon} title={t(`notice.${topic}`)} detail={t(`notice.${topic}_text`)} />
      ))}
    </Section>
  );
}

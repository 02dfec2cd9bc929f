import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Faults } from '@/src/domain/calendar/ranking';
import { Pill } from '../ui/Pill';
import { Wrap } from '../ui/Section';

export function FaultPills({ against }: Pick<Faults, 'against'>): ReactNode {
  const { t } = useTranslation('study');
  return (
    <Wrap className="py-1">
      {against.length === 0 && <Pill tone="success" icon="checkmark-circle" label={t('check.all_clear')} />}
      {against.map((check) => (
        <Pill
          key={check}
          tone="danger"
          icon="close-circle"
          label={t(check === 'spirit' ? 'check.black_path' : `terms.${check}.name`)}
        />
      ))}
    </Wrap>
  );
}

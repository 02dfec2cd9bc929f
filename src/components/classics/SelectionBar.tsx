import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { Use } from '@/src/hooks/classics/useMarking';
import { Dock, DockButton } from './Dock';

interface SelectionBarProps {
  onUse(use: Use): void;
  onSearch(): void;
  onCancel(): void;
}

export function SelectionBar({ onUse, onSearch, onCancel }: SelectionBarProps): ReactNode {
  const { t } = useTranslation(['classics', 'common']);
  return (
    <Dock active label={t('select.bar')}>
      <DockButton icon="brush" label={t('select.highlight')} onPress={() => onUse('highlight')} />
      <DockButton icon="create" label={t('notes.one')} onPress={() => onUse('note')} />
      <DockButton icon="copy" label={t('select.copy')} onPress={() => onUse('copy')} />
      <DockButton icon="search" label={t('search.title')} onPress={onSearch} />
      <DockButton icon="close" label={t('common:cancel')} onPress={onCancel} />
    </Dock>
  );
}

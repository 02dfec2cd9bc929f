import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { TextInput, View } from 'react-native';
import { useTheme } from '@/src/hooks/useTheme';
import { IconButton } from './Button';
import { Icon } from './Icon';

interface SearchBarProps {
  label: string;
  value: string;
  onChange(text: string): void;
  onSubmit?(): void;
  autoFocus?: boolean;
  className?: string;
}

export function SearchBar({
  label,
  value,
  onChange,
  onSubmit,
  autoFocus,
  className = '',
}: SearchBarProps): ReactNode {
  const { t } = useTranslation();
  const { colours } = useTheme();
  return (
    <View
      className={`flex-row items-center rounded-lg border border-border bg-surface pl-3 web:focus-within:border-primary ${className}`}
    >
      <Icon name="search" size={18} ink="secondary" />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colours.secondary}
        value={value}
        onChangeText={onChange}
        onSubmitEditing={onSubmit}
        autoFocus={autoFocus}
        autoCapitalize="none"
        enterKeyHint="search"
        className="min-h-11 min-w-0 flex-1 px-2 text-field text-text web:text-ellipsis web:outline-none"
      />
      {value !== '' && (
        <IconButton icon="close-circle" ink="secondary" label={t('clear')} onPress={() => onChange('')} />
      )}
    </View>
  );
}

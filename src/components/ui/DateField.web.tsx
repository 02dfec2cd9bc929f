import type { ReactNode } from 'react';
import { useTheme } from '@/src/hooks/useTheme';
import type { DateFieldProps } from './dateFieldProps';
import { Field } from './Field';

/** What react-native-web gives every other text. */
const TEXT_FACE = '-apple-system, BlinkMacSystemFont, "Segoe UI", Roboto, Helvetica, Arial, sans-serif';

export function DateField({ mode = 'date', value, onChange, ...field }: DateFieldProps): ReactNode {
  const { scheme } = useTheme();
  return (
    <Field {...field}>
      <input
        type={mode}
        aria-label={field.label}
        max={mode === 'date' ? '9999-12-31' : undefined}
        value={value ?? ''}
        onChange={({ target }) => onChange(target.value || null)}
        style={{ colorScheme: scheme, fontFamily: TEXT_FACE }}
        className="min-h-12 w-full min-w-0 rounded-lg border border-outline bg-surface px-3 text-base text-text"
      />
    </Field>
  );
}

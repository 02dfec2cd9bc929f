import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';
import { readNumber, type NumberRule } from '@/src/domain/text/numbers';
import { TextField, type TextFieldProps } from './TextField';

export interface NumberFieldProps
  extends NumberRule, Omit<TextFieldProps, 'value' | 'onChange' | 'onChangeText'> {
  value: number | null;
  /** Called on every keystroke. `value` is null while the text is no allowed number; `blank` tells empty from wrong. */
  onChange(value: number | null, blank: boolean): void;
  /** Rewrites a field's own notation, such as `7°W`, as a plain number. */
  prepare?(typed: string): string;
  /** Fixed decimals for a value that the user did not type. */
  decimals?: number;
}

/** iOS's number pads have no minus sign. */
const SIGNED_KEYBOARD = Platform.select({
  ios: 'numbers-and-punctuation',
  android: 'numeric',
  default: 'default',
} as const);

/** The app's one number field. It takes `1,8`, `１．８` and `−7`. */
export function NumberField({
  value,
  onChange,
  min,
  max,
  whole,
  prepare = String,
  decimals,
  error,
  ...field
}: NumberFieldProps): ReactNode {
  const { t } = useTranslation();
  const given = (decimals === undefined ? value?.toString() : value?.toFixed(decimals)) ?? '';
  const [draft, setDraft] = useState({ text: given, told: value, seen: value });
  if (value !== draft.seen) {
    // A value that the user did not just type replaces the text.
    setDraft({ text: value === draft.told ? draft.text : given, told: value, seen: value });
  }

  const read = (text: string): ReturnType<typeof readNumber> =>
    readNumber(prepare(text), { min, max, whole });
  const typed = read(draft.text);
  const unfinished = /^[\s+\-−.,]*$/.test(draft.text);
  const problem = typed.ok || unfinished ? undefined : t(`errors.${typed.problem}`, { min, max });

  return (
    <TextField
      autoCorrect={false}
      keyboardType={min < 0 ? SIGNED_KEYBOARD : whole ? 'number-pad' : 'decimal-pad'}
      {...field}
      error={problem ?? error}
      value={draft.text}
      onChangeText={(text) => {
        const result = read(text);
        const told = result.ok ? result.value : null;
        setDraft({ ...draft, text, told });
        onChange(told, text.trim() === '');
      }}
    />
  );
}

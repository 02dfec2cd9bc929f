import { useState, type ReactNode, type Ref } from 'react';
import { TextInput, View, type TextInputProps } from 'react-native';
import { useTheme } from '@/src/hooks/useTheme';
import { Field, type FieldProps } from './Field';
import { Text } from './Text';

export interface TextFieldProps extends FieldProps, TextInputProps {
  unit?: string;
  ref?: Ref<TextInput>;
}

export function TextField({
  label,
  hint,
  error,
  className,
  unit,
  onFocus,
  onBlur,
  ...input
}: TextFieldProps): ReactNode {
  const { colours } = useTheme();
  const [focused, setFocused] = useState(false);
  const edge = error ? 'border-danger' : focused ? 'border-primary' : 'border-outline';
  return (
    <Field label={label} hint={hint} error={error} className={className}>
      <View
        className={`flex-row items-center rounded-lg bg-surface ${edge} ${focused ? 'border-2' : 'border p-px'}`}
      >
        <TextInput
          aria-label={label}
          placeholderTextColor={colours.secondary}
          textAlignVertical={input.multiline ? 'top' : 'center'}
          {...input}
          onFocus={(event) => {
            setFocused(true);
            onFocus?.(event);
          }}
          onBlur={(event) => {
            setFocused(false);
            onBlur?.(event);
          }}
          className={`min-w-0 flex-1 px-3 py-2 text-field text-text web:outline-none ${input.multiline ? 'min-h-28' : 'min-h-11'}`}
        />
        {!!unit && (
          <Text ink="secondary" className="pr-3">
            {unit}
          </Text>
        )}
      </View>
    </Field>
  );
}

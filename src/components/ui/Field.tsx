import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Text } from './Text';

export interface FieldProps {
  label: string;
  hint?: string;
  error?: string;
  className?: string;
}

/** A label above a control, and its error or hint below. */
export function Field({
  label,
  hint,
  error,
  className = '',
  children,
}: FieldProps & { children: ReactNode }): ReactNode {
  return (
    <View className={`gap-1 ${className}`}>
      <Text variant="small" weight="medium">
        {label}
      </Text>
      {children}
      {!!error && (
        <Text role="alert" variant="small" ink="danger">
          {error}
        </Text>
      )}
      {!error && !!hint && (
        <Text variant="caption" ink="secondary">
          {hint}
        </Text>
      )}
    </View>
  );
}

import type { ReactNode } from 'react';
import { Pressable, type PressableProps } from 'react-native';

/** The base of everything that can be tapped: a button that fades while pressed. */
export function Touchable({ className = '', disabled, ...props }: PressableProps): ReactNode {
  const fade = disabled ? 'opacity-50' : 'web:hover:opacity-90';
  return (
    <Pressable
      role="button"
      {...props}
      disabled={disabled}
      className={`active:opacity-60 ${fade} ${className}`}
    />
  );
}

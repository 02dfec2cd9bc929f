import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';
import { useTheme } from '@/src/hooks/useTheme';
import { Icon, type IconName } from './Icon';
import { Text, type Ink } from './Text';
import { Touchable } from './Touchable';

const variants = {
  primary: { frame: 'border-primary bg-primary', ink: 'onPrimary', iconInk: 'onPrimary' },
  secondary: { frame: 'border-border bg-surface', ink: 'text', iconInk: 'primary' },
  danger: { frame: 'border-danger/40 bg-surface', ink: 'danger', iconInk: 'danger' },
  quiet: { frame: 'border-transparent bg-transparent', ink: 'primary', iconInk: 'primary' },
} as const;

export interface ButtonProps {
  label: string;
  onPress(): void;
  icon?: IconName;
  variant?: keyof typeof variants;
  disabled?: boolean;
  busy?: boolean;
  /** In a row, `grow` shares the width and lets the buttons wrap when the text is large. */
  className?: string;
}

export function Button({
  label,
  onPress,
  icon,
  variant = 'primary',
  disabled,
  busy,
  className = '',
}: ButtonProps): ReactNode {
  const { colours } = useTheme();
  const { frame, ink, iconInk } = variants[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      onPress={() => onPress()}
      className={`min-h-12 max-w-full flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-2 ${frame} ${className}`}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colours[iconInk]} />
      ) : (
        icon && <Icon name={icon} ink={iconInk} />
      )}
      <Text ink={ink} weight="medium" className="shrink text-center">
        {label}
      </Text>
    </Touchable>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  ink?: Ink;
  disabled?: boolean;
  className?: string;
}

export function IconButton({
  icon,
  label,
  onPress,
  ink,
  disabled,
  className = '',
}: IconButtonProps): ReactNode {
  return (
    <Touchable
      aria-label={label}
      disabled={disabled}
      onPress={() => onPress()}
      className={`h-11 w-11 items-center justify-center ${className}`}
    >
      <Icon name={icon} size={22} ink={ink} />
    </Touchable>
  );
}

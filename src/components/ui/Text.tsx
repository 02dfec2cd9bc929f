import { memo, type ReactNode } from 'react';
import { StyleSheet, Text as NativeText, type TextProps as NativeTextProps } from 'react-native';
import { LARGEST_TEXT_SCALE } from '@/constants/themes';

const variants = {
  hero: ['text-5xl leading-tight', 'bold'],
  page: ['text-2xl', 'bold'],
  heading: ['text-xl', 'bold'],
  title: ['text-lg', 'semibold'],
  body: ['text-base', 'normal'],
  small: ['text-sm', 'normal'],
  caption: ['text-xs', 'normal'],
} as const;

const weights = {
  normal: 'font-normal',
  medium: 'font-medium',
  semibold: 'font-semibold',
  bold: 'font-bold',
};

const inks = {
  text: 'text-text',
  secondary: 'text-secondary',
  primary: 'text-primary',
  onPrimary: 'text-onPrimary',
  success: 'text-success',
  warning: 'text-warning',
  danger: 'text-danger',
  white: 'text-white',
};

const styles = StyleSheet.create({ numeric: { fontVariant: ['tabular-nums'] } });

export type Ink = keyof typeof inks;

export interface TextProps extends NativeTextProps {
  variant?: keyof typeof variants;
  ink?: Ink;
  weight?: keyof typeof weights;
  /** Gives every digit the same width, so that a changing number stays still. */
  numeric?: boolean;
}

/** Size, colour and weight are props, because two classes for one property have no order. `className` is for layout. */
export const Text = memo(function Text({
  variant = 'body',
  ink = 'text',
  weight,
  numeric,
  className = '',
  style,
  ...props
}: TextProps): ReactNode {
  const [size, usualWeight] = variants[variant];
  return (
    <NativeText
      maxFontSizeMultiplier={LARGEST_TEXT_SCALE}
      {...props}
      className={`${size} ${weights[weight ?? usualWeight]} ${inks[ink]} ${className}`}
      style={numeric ? [styles.numeric, style] : style}
    />
  );
});

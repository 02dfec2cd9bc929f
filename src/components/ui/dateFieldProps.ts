import type { FieldProps } from './Field';

export interface DateFieldProps extends FieldProps {
  mode?: 'date' | 'time';
  /** Year-month-day, or hours:minutes. It is text, so no time zone can shift it. */
  value: string | null;
  onChange(value: string | null): void;
}

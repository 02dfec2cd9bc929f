import type { ReactNode } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { NumberField, type NumberFieldProps } from './NumberField';
import { TextField, type TextFieldProps } from './TextField';

interface Bound<Values extends FieldValues, Output> {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
}

/** A text field bound to a `useContractForm` form. */
export function FormText<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & TextFieldProps): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <TextField
      {...props}
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      error={fieldState.error?.message}
    />
  );
}

/** A number field bound to a form. Wrong text is NaN there, so that it cannot pass for an optional blank. */
export function FormNumber<Values extends FieldValues, Output>({
  control,
  name,
  ...props
}: Bound<Values, Output> & Omit<NumberFieldProps, 'value' | 'onChange'>): ReactNode {
  const {
    field: { ref, value, onChange },
    fieldState,
  } = useController({ control, name });
  return (
    <NumberField
      {...props}
      ref={ref}
      value={Number.isFinite(value) ? value : null}
      onChange={(typed, blank) => onChange(typed ?? (blank ? null : NaN))}
      error={fieldState.error?.message}
    />
  );
}

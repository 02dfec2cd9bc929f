import Slider from '@react-native-community/slider';
import type { ReactNode } from 'react';
import { useTheme } from '@/src/hooks/useTheme';
import { Field } from './Field';

interface SliderFieldProps {
  label: string;
  /** The value as people read it, such as "60%". */
  valueText: string;
  value: number;
  min: number;
  max: number;
  step: number;
  onChange(value: number): void;
}

export function SliderField({
  label,
  valueText,
  value,
  min,
  max,
  step,
  onChange,
}: SliderFieldProps): ReactNode {
  const { colours } = useTheme();
  return (
    <Field label={`${label} · ${valueText}`}>
      <Slider
        // The phone's slider ignores `aria-label`.
        accessibilityLabel={label}
        aria-valuenow={value}
        aria-valuemin={min}
        aria-valuemax={max}
        aria-valuetext={valueText}
        value={value}
        minimumValue={min}
        maximumValue={max}
        step={step}
        onValueChange={onChange}
        minimumTrackTintColor={colours.primary}
        maximumTrackTintColor={colours.outline}
        thumbTintColor={colours.primary}
        style={{ height: 44 }}
      />
    </Field>
  );
}

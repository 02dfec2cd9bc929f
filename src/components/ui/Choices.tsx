import type { ReactNode } from 'react';
import { Field } from './Field';
import { Icon, type IconName } from './Icon';
import { Wrap } from './Section';
import { Text } from './Text';
import { Touchable } from './Touchable';

const shares = {
  2: 'min-w-[7.5rem] basis-[45%]',
  3: 'min-w-[5.25rem] basis-[28%]',
  5: 'min-w-11 basis-[16%]',
};

const looks = {
  plain: { frame: 'border-border bg-surface', ink: 'text', iconInk: 'primary' },
  filled: { frame: 'border-primary bg-primary', ink: 'onPrimary', iconInk: 'onPrimary' },
  tinted: { frame: 'border-primary bg-tint', ink: 'primary', iconInk: 'primary' },
} as const;

export interface Choice<Value> {
  value: Value;
  label: string;
  icon?: IconName;
}

interface ChoicesProps<Value> {
  label: string;
  /** Keeps the label for screen readers only. */
  bare?: boolean;
  /** How many chips of equal width share a row. Without it, each is as wide as its label needs. */
  perRow?: keyof typeof shares;
  /** Tints the chosen chip, where a filled one would compete with the main action beside it. */
  tinted?: boolean;
  options: readonly Choice<Value>[];
  value: Value | undefined;
  onChange(value: Value): void;
  disabled?: boolean;
}

/** A row of chips, the chosen one filled. */
export function Choices<const Value>({
  label,
  bare,
  perRow,
  tinted,
  options,
  value,
  onChange,
  disabled,
}: ChoicesProps<Value>): ReactNode {
  const chips = (
    <Wrap role="radiogroup" aria-label={label}>
      {options.map((option) => {
        const chosen = option.value === value;
        const { frame, ink, iconInk } = chosen ? looks[tinted ? 'tinted' : 'filled'] : looks.plain;
        return (
          <Touchable
            key={String(option.value)}
            role="radio"
            aria-checked={chosen}
            disabled={disabled}
            onPress={() => onChange(option.value)}
            className={`min-h-11 max-w-full grow flex-row items-center justify-center gap-1.5 rounded-lg border px-3 py-2 ${perRow ? shares[perRow] : 'min-w-11'} ${frame}`}
          >
            {option.icon && <Icon name={option.icon} size={16} ink={iconInk} />}
            <Text variant="small" weight="medium" ink={ink} className="shrink text-center">
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </Wrap>
  );
  return bare ? chips : <Field label={label}>{chips}</Field>;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { divisionAt, divisionsOf } from '@/src/domain/bearings/divisions';
import { mountainAfter, mountains } from '@/src/domain/bearings/mountains';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useLanguage } from '@/src/hooks/useWords';
import { Choices } from '../ui/Choices';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

/** From 壬, so that each row of six holds two whole trigrams. */
const inRows = mountains.map((mountain) => mountainAfter(mountain, -1));

interface MountainPickerProps {
  degrees: number | null;
  /** Gives the centre of the chosen division. */
  onChange(degrees: number): void;
  error?: string;
}

export function MountainPicker({ degrees, onChange, error }: MountainPickerProps): ReactNode {
  const { t } = useTranslation('bearings');
  const text = useBearingText();
  const showsPinyin = useLanguage() === 'en';
  const division = degrees === null ? null : divisionAt(degrees);

  return (
    <>
      <Field label={t('field.facing_mountain')} error={error}>
        <View role="radiogroup" aria-label={t('field.facing_mountain')} className="flex-row flex-wrap gap-1">
          {inRows.map((mountain) => {
            const chosen = mountain === division?.mountain;
            return (
              <Touchable
                key={mountain.name}
                role="radio"
                aria-checked={chosen}
                aria-label={text.mountain(mountain)}
                onPress={() => onChange(mountain.centreDeg)}
                className={`min-h-11 min-w-[2.75rem] grow basis-[15%] items-center justify-center rounded-lg border py-0.5 ${chosen ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
              >
                <Text weight="semibold" ink={chosen ? 'onPrimary' : 'text'}>
                  {mountain.name}
                </Text>
                {showsPinyin && (
                  <Text variant="caption" ink={chosen ? 'onPrimary' : 'secondary'}>
                    {mountain.pinyin}
                  </Text>
                )}
              </Touchable>
            );
          })}
        </View>
      </Field>
      {division && (
        <Choices
          label={t('field.facing_division')}
          options={divisionsOf(division.mountain).map(({ centreDeg, name }) => ({
            value: centreDeg,
            label: name,
          }))}
          value={division.centreDeg}
          onChange={onChange}
        />
      )}
    </>
  );
}

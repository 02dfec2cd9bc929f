import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { divisionAt, divisionsOf } from '@/src/domain/bearings/divisions';
import { mountainAfter, mountains } from '@/src/domain/bearings/mountains';
import { useLanguage } from '@/src/hooks/useWords';
import { Field } from '../ui/Field';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';
import { Serif } from './Serif';

/** From 壬, so that each row of six holds two whole trigrams. */
const inRows = mountains.map((mountain) => mountainAfter(mountain, -1));

interface Sector {
  name: string;
  pinyin?: string;
  centreDeg: number;
}

interface MountainPickerProps {
  degrees: number | null;
  /** Gives the centre of the chosen division. */
  onChange(degrees: number): void;
  error?: string;
}

interface SectorGridProps extends Omit<MountainPickerProps, 'degrees'> {
  label: string;
  sectors: Sector[];
  value: Sector | undefined;
}

function SectorGrid({ label, sectors, value, onChange, error }: SectorGridProps): ReactNode {
  const showsPinyin = useLanguage() === 'en';
  return (
    <Field label={label} error={error}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1">
        {sectors.map((sector) => {
          const chosen = sector === value;
          const pinyin = showsPinyin && sector.pinyin;
          return (
            <Touchable
              key={sector.name}
              role="radio"
              aria-checked={chosen}
              aria-label={pinyin ? `${sector.name} ${pinyin}` : sector.name}
              onPress={() => onChange(sector.centreDeg)}
              className={`min-h-11 min-w-[2.75rem] grow basis-[15%] items-center justify-center rounded-lg border py-0.5 ${chosen ? 'border-primary bg-primary' : 'border-border bg-surface'}`}
            >
              <Text ink={chosen ? 'onPrimary' : 'text'}>
                <Serif>{sector.name}</Serif>
              </Text>
              {!!pinyin && (
                <Text variant="caption" ink={chosen ? 'onPrimary' : 'secondary'}>
                  {pinyin}
                </Text>
              )}
            </Touchable>
          );
        })}
      </View>
    </Field>
  );
}

export function MountainPicker({ degrees, onChange, error }: MountainPickerProps): ReactNode {
  const { t } = useTranslation('bearings');
  const division = degrees === null ? null : divisionAt(degrees);
  return (
    <>
      <SectorGrid
        label={t('field.facing_mountain')}
        sectors={inRows}
        value={division?.mountain}
        onChange={onChange}
        error={error}
      />
      {division && (
        <SectorGrid
          label={t('field.facing_division')}
          sectors={divisionsOf(division.mountain)}
          value={division}
          onChange={onChange}
        />
      )}
    </>
  );
}

import { vars } from 'nativewind';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { paletteOf, presets, variablesOf, type Preset } from '@/constants/themes';
import { useTheme } from '@/src/hooks/useTheme';
import { Icon } from '../ui/Icon';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

const swatches = ['bg-primary', 'bg-text', 'bg-secondary', 'bg-tint', 'bg-background'];

interface ThemeTilesProps {
  value: Preset;
  onChange(preset: Preset): void;
}

/** A tile for each preset, drawn in that preset's own colours. */
export function ThemeTiles({ value, onChange }: ThemeTilesProps): ReactNode {
  const { t } = useTranslation('account');
  const { scheme } = useTheme();
  return (
    <Wrap role="radiogroup" aria-label={t('settings.theme')}>
      {presets.map((preset) => (
        <View
          key={preset}
          className="min-w-[5.5rem] flex-1"
          style={vars(variablesOf(paletteOf(preset, scheme)))}
        >
          <Touchable
            role="radio"
            aria-checked={preset === value}
            onPress={() => onChange(preset)}
            className={`min-h-24 grow rounded-lg bg-surface ${preset === value ? 'border-2 border-primary' : 'border border-border p-px'}`}
          >
            <View className="grow items-center justify-center gap-3 px-1 py-3">
              <View className="flex-row pl-3">
                {swatches.map((fill, at) => (
                  <View
                    key={fill}
                    className={`-ml-3 h-6 w-6 rounded-full border border-border ${fill}`}
                    style={{ zIndex: swatches.length - at }}
                  />
                ))}
              </View>
              <View className="max-w-full flex-row items-center gap-0.5">
                {preset === value && <Icon name="checkmark-circle" size={16} />}
                <Text variant="small" weight="semibold" ink="primary" className="shrink">
                  {t(`themes.${preset}`)}
                </Text>
              </View>
            </View>
          </Touchable>
        </View>
      ))}
    </Wrap>
  );
}

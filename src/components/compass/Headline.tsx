import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { RecordedFacing } from '@/src/contract/compass';
import { formatDegrees } from '@/src/domain/bearings/angles';
import { directionOf, wordingOf } from '@/src/domain/bearings/direction';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { Serif } from '../bearings/Serif';
import { Pill } from '../ui/Pill';
import { Text } from '../ui/Text';

const leaningTones = { slight: 'warning', strong: 'danger' } as const;

interface HeadlineProps {
  facing: RecordedFacing | null;
  /** Which direction the large number is. */
  figure: 'heading' | 'facing';
}

/** The large number with its north, the traditional wording, and the leaning flag. */
export function Headline({ facing, figure }: HeadlineProps): ReactNode {
  const { t } = useTranslation('compass');
  const text = useBearingText();
  const direction = facing && directionOf(facing.degrees);
  const { leaning = null, voidLine } = direction ?? {};

  return (
    <View className="min-h-[7.25rem] items-center">
      <View
        role="group"
        aria-label={t('reading.title')}
        className="w-full flex-row flex-wrap items-baseline justify-center gap-x-2"
      >
        <Text variant="caption" ink="secondary" className="min-w-[3.4rem] text-right">
          {t(figure)}
        </Text>
        <Text variant="hero" ink={facing ? 'text' : 'secondary'} numeric maxFontSizeMultiplier={1.5}>
          {facing ? formatDegrees(figure === 'heading' ? facing.headingDeg : facing.degrees) : '--.-°'}
        </Text>
        <Text variant="caption" weight="semibold" ink="secondary" className="min-w-[3.4rem]">
          {facing && t(`from_north.${facing.north}`)}
        </Text>
      </View>
      {direction && (
        <>
          <View className="mb-1 flex-row flex-wrap items-center justify-center gap-x-2">
            <Text variant="title">
              <Serif>{wordingOf(direction)}</Serif>
            </Text>
            {voidLine && <Pill tone="danger" icon="warning" label={t(`void_line.${voidLine.kind}`)} />}
          </View>
          <Pill
            tone={leaning ? leaningTones[leaning.grade] : 'neutral'}
            icon={leaning ? 'flag' : 'flag-outline'}
            label={text.leaning(leaning)}
          />
        </>
      )}
    </View>
  );
}

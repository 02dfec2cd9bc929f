import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { movesFor, type Guidance, type Leg, type Target, type Way } from '@/src/domain/survey/guidance';
import type { LiveGuidance } from '@/src/hooks/survey/useGuidance';
import { useLiveValue } from '@/src/hooks/useLiveValue';
import { formatLength } from '../rtk/units';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { tones, type Tone } from '../ui/tones';
import { LiveText } from './LiveText';

const SMALLEST_MOVE_M = 0.005;

const arrows: Record<Way, IconName> = {
  left: 'arrow-back',
  west: 'arrow-back',
  right: 'arrow-forward',
  east: 'arrow-forward',
  forward: 'arrow-up',
  north: 'arrow-up',
  back: 'arrow-down',
  south: 'arrow-down',
};

const notes = {
  no_position: { tone: 'neutral', icon: 'locate' },
  float: { tone: 'danger', icon: 'warning' },
  stale: { tone: 'danger', icon: 'warning' },
  on_axis: { tone: 'success', icon: 'checkmark-circle' },
  on_point: { tone: 'success', icon: 'checkmark-circle' },
} as const;

function Line({ tone, icon, children }: { tone: Tone; icon: IconName; children: ReactNode }): ReactNode {
  const { ink } = tones[tone];
  return (
    <View className="max-w-full flex-row items-center gap-2">
      <Icon name={icon} size={26} ink={ink} />
      <Text
        variant={tone === 'warning' || tone === 'success' ? 'page' : 'title'}
        ink={ink}
        numeric
        className="shrink"
      >
        {children}
      </Text>
    </View>
  );
}

function Move({ live, of }: { live: LiveGuidance; of(guidance: Guidance): Leg }): ReactNode {
  const { t } = useTranslation('survey');
  const way = useLiveValue(live, (guidance) =>
    of(guidance).distanceM < SMALLEST_MOVE_M ? null : of(guidance).way,
  );
  return (
    way && (
      <Line tone="warning" icon={arrows[way]}>
        {t('guide.move', { way: t(`ways.${way}`) })}{' '}
        <LiveText live={live} of={(guidance) => formatLength(of(guidance).distanceM)} />
      </Line>
    )
  );
}

/** What to do next, large enough to read at arm's length. Only a fixed position gets a move. */
export function Instruction({ kind, live }: { kind: Target['kind']; live: LiveGuidance }): ReactNode {
  const { t } = useTranslation('survey');
  const arrival = kind === 'axis' ? 'on_axis' : 'on_point';
  const state = useLiveValue(live, ({ onTarget, trust }) => (onTarget ? arrival : trust)) ?? 'no_position';
  const { fill } = tones[state === 'fixed' ? 'warning' : notes[state].tone];
  return (
    <View className={`min-h-16 items-center justify-center rounded-lg px-3 py-2 ${fill}`}>
      {state === 'fixed' ? (
        <>
          <Move live={live} of={({ miss }) => movesFor(kind, miss).across} />
          <Move live={live} of={({ miss }) => movesFor(kind, miss).along} />
        </>
      ) : (
        <Line {...notes[state]}>{t(`guide.${state}`)}</Line>
      )}
    </View>
  );
}

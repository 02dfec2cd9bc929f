import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { movesFor, type Guidance, type Target, type Way } from '@/src/domain/survey/guidance';
import { formatLength } from '../rtk/units';
import { Icon, type IconName } from '../ui/Icon';
import { Text } from '../ui/Text';
import { tones, type Tone } from '../ui/tones';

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

function Banner({ tone, lines }: { tone: Tone; lines: [IconName, string][] }): ReactNode {
  const { fill, ink } = tones[tone];
  return (
    <View className={`min-h-16 items-center justify-center rounded-lg px-3 py-2 ${fill}`}>
      {lines.map(([icon, text], at) => (
        <View key={at} className="max-w-full flex-row items-center gap-2">
          <Icon name={icon} size={26} ink={ink} />
          <Text
            variant={tone === 'warning' || tone === 'success' ? 'page' : 'title'}
            ink={ink}
            numeric
            className="shrink"
          >
            {text}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** What to do next, large enough to read at arm's length. Only a fixed position gets a move. */
export function Instruction({
  kind,
  guidance,
}: {
  kind: Target['kind'];
  guidance: Guidance | null;
}): ReactNode {
  const { t } = useTranslation('survey');
  if (!guidance) return <Banner tone="neutral" lines={[['locate', t('guide.no_position')]]} />;
  if (guidance.trust !== 'fixed')
    return <Banner tone="danger" lines={[['warning', t(`guide.${guidance.trust}`)]]} />;
  if (guidance.onTarget) {
    return (
      <Banner
        tone="success"
        lines={[['checkmark-circle', t(kind === 'axis' ? 'guide.on_axis' : 'guide.on_point')]]}
      />
    );
  }
  const lines = movesFor(kind, guidance.miss).map(({ way, distanceM }): [IconName, string] => [
    arrows[way],
    t('guide.move', { way: t(`ways.${way}`), length: formatLength(distanceM) }),
  ]);
  return <Banner tone="warning" lines={lines} />;
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Facing } from '@/src/contract/projects';
import { formatAngle } from '@/src/domain/bearings/angles';
import { inNorth, otherNorth } from '@/src/domain/bearings/bearing';
import { directionOf, divisionWordingOf, wordingOf } from '@/src/domain/bearings/direction';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { Serif } from '../bearings/Serif';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** Rounding must not make a measured facing look exact. */
const LEAST_UNCERTAINTY_DEG = 0.1;

export function FacingCard({ facing, onPress }: { facing: Facing | null; onPress(): void }): ReactNode {
  const { t } = useTranslation('projects');
  const text = useBearingText();
  if (!facing)
    return <ListRow icon="compass" title={t('facing.title')} detail={t('facing.unset')} onPress={onPress} />;

  const { source, uncertaintyDeg } = facing;
  const direction = directionOf(facing.degrees);
  const converted = inNorth(facing, otherNorth(facing.north));
  const provenance = [
    converted && text.bearing(converted),
    t(`facing.${source}`),
    uncertaintyDeg !== null && `±${formatAngle(Math.max(uncertaintyDeg, LEAST_UNCERTAINTY_DEG))}`,
  ];
  return (
    <ListRow icon="compass" title={t('facing.title')} onPress={onPress}>
      <Text variant="heading" ink="primary" numeric>
        {text.bearing(facing)}
      </Text>
      <View className="flex-row flex-wrap gap-x-3">
        {[wordingOf(direction), divisionWordingOf(direction)].map((wording) => (
          <Text key={wording}>
            <Serif>{wording}</Serif>
          </Text>
        ))}
      </View>
      <Text variant="caption" ink="secondary">
        {provenance.filter(Boolean).join(' · ')}
      </Text>
    </ListRow>
  );
}

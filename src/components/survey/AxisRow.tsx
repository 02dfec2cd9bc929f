import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Axis } from '@/src/contract/survey';
import { inNorth } from '@/src/domain/bearings/bearing';
import { directionOf, wordingOf } from '@/src/domain/bearings/direction';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { useIsNarrow } from '@/src/hooks/survey/useIsNarrow';
import { Serif } from '../bearings/Serif';
import { ListRow } from '../ui/ListRow';
import { Text } from '../ui/Text';

/** An axis by its true azimuth, and as a luopan reads it. */
export function AxisRow({ axis, actions }: { axis: Axis; actions?: ReactNode }): ReactNode {
  const { t } = useTranslation('survey');
  const text = useBearingText();
  const bearing = text.bearing({ degrees: axis.azimuthDeg, north: 'true' });
  const onLuopan = inNorth(axis.facing, 'magnetic') ?? axis.facing;
  return (
    <ListRow
      icon={useIsNarrow() ? undefined : 'flag'}
      title={t('axis.title', { bearing, origin: axis.origin.name })}
      actions={actions}
    >
      <View className="flex-row flex-wrap items-center gap-x-2">
        <Text variant="small" ink="secondary">
          {text.bearing(onLuopan)}
        </Text>
        <Text variant="small" ink="secondary">
          <Serif>{wordingOf(directionOf(onLuopan.degrees))}</Serif>
        </Text>
      </View>
    </ListRow>
  );
}

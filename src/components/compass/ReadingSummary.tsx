import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { directionOf, wordingOf } from '@/src/domain/bearings/direction';
import type { Observation } from '@/src/domain/compass/reading';
import { formatMinute } from '@/src/domain/text/dates';
import { useBearingText } from '@/src/hooks/bearings/useBearingText';
import { Picture } from '../images/Picture';
import { ListRow } from '../ui/ListRow';
import { Wrap } from '../ui/Section';
import { Text } from '../ui/Text';
import { WarningPills } from './SensorNotices';

export function ReadingSummary({ reading, onPress }: { reading: Observation; onPress?(): void }): ReactNode {
  const { t } = useTranslation('compass');
  const text = useBearingText();
  const { facing, image, note, source, takenAt, warnings } = reading;
  return (
    <ListRow
      icon="compass"
      leading={image && <Picture image={image} className="h-11 w-11 rounded-lg" />}
      title={text.bearing(facing)}
      detail={wordingOf(directionOf(facing.degrees))}
      onPress={onPress}
    >
      <Text variant="caption" ink="secondary" numberOfLines={2}>
        {[formatMinute(takenAt), t(`source.${source}`), note].filter(Boolean).join(' · ')}
      </Text>
      {warnings.length > 0 && (
        <Wrap className="pt-1">
          <WarningPills warnings={warnings} />
        </Wrap>
      )}
    </ListRow>
  );
}

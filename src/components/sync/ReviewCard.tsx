import type { ReactNode } from 'react';
import { View } from 'react-native';
import type { RowState } from '@/src/domain/sync/edits';
import { formatMinute } from '@/src/domain/text/dates';
import { useRowName } from '@/src/hooks/projects/useRowName';
import { useRowPlace } from '@/src/hooks/sync/useRowPlace';
import { IconDisc } from '../ui/Icon';
import { Panel } from '../ui/Panel';
import { Text } from '../ui/Text';
import type { Tone } from '../ui/tones';
import { kindIcons } from './kindIcons';

interface ReviewCardProps {
  tone: Tone;
  row: RowState;
  at: string;
  /** What happened. */
  text: string;
  children: ReactNode;
}

/** Something about one row that waits for the user's decision. */
export function ReviewCard({ tone, row, at, text, children }: ReviewCardProps): ReactNode {
  const name = useRowName()(row);
  const place = useRowPlace(row);
  return (
    <Panel role="group" aria-label={name} className="gap-3 p-3">
      <View className="flex-row items-center gap-3">
        <IconDisc name={kindIcons[row.kind]} tone={tone} />
        <View className="flex-1 gap-0.5">
          <Text weight="semibold">{name}</Text>
          <Text variant="small" ink="secondary">
            {place}
          </Text>
          <Text variant="caption" ink="secondary">
            {formatMinute(at)}
          </Text>
        </View>
      </View>
      <Text variant="small">{text}</Text>
      {children}
    </Panel>
  );
}

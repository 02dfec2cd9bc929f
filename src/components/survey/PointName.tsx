import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SurveyPoint } from '@/src/contract/survey';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface PointNameProps {
  point: SurveyPoint;
  note?: string;
  onOpen(id: string): void;
}

/** The first cell of a point's row. It opens the point. */
export function PointName({ point, note, onOpen }: PointNameProps): ReactNode {
  const { t } = useTranslation('survey');
  const notes = [
    note,
    point.construction && t('point.constructed'),
    point.referenceOnly && t('point.reference'),
  ];
  return (
    <Touchable
      onPress={() => onOpen(point.id)}
      className="-my-2 min-h-11 min-w-11 justify-center self-stretch py-1"
    >
      <Text variant="small" weight="semibold" ink="primary" numberOfLines={3}>
        {point.name}
      </Text>
      {notes.filter(Boolean).map((text) => (
        <Text key={String(text)} variant="caption" ink="secondary">
          {text}
        </Text>
      ))}
    </Touchable>
  );
}

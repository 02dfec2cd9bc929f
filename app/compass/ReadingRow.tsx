import type { ReactNode } from 'react';
import { ReadingSummary } from '@/src/components/compass/ReadingSummary';
import { useRows } from '@/src/hooks/useRows';
import type { RowProps } from '../navigation/feature';

export function ReadingRow({ id, onPress }: RowProps): ReactNode {
  const reading = useRows().get('reading', id);
  return reading && <ReadingSummary reading={reading} onPress={onPress} />;
}

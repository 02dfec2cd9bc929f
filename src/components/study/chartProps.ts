import type { ChartDraft } from '@/src/hooks/study/useChartDraft';
import type { FacingEntry } from '@/src/hooks/study/useFacingEntry';

export interface ChartProps {
  draft: ChartDraft;
  entry: FacingEntry;
}

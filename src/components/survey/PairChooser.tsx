import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import type { SavedPoint } from '@/src/domain/survey/savedPoints';
import type { PointPair } from '@/src/hooks/survey/usePointPair';
import { Wrap } from '../ui/Section';
import { PointChooser } from './PointChooser';

interface PairChooserProps {
  pair: PointPair<unknown>;
  options: readonly SavedPoint[];
}

export function PairChooser({ pair, options }: PairChooserProps): ReactNode {
  const { t } = useTranslation('survey');
  return (
    <Wrap>
      <PointChooser label={t('picker.first')} options={options} value={pair.from} onChange={pair.setFrom} />
      <PointChooser label={t('picker.second')} options={options} value={pair.to} onChange={pair.setTo} />
    </Wrap>
  );
}

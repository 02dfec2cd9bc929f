import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { studyWords, type Words } from '@/src/services/study/words';

export function useStudyWords(): Words {
  const { t } = useTranslation('study');
  const { t: bearings } = useTranslation('bearings');
  return useMemo(() => studyWords(t, bearings), [t, bearings]);
}

import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { areaInMuSetting } from '@/src/services/settings';
import { surveyText, type SurveyText } from '@/src/services/survey/surveyText';
import { useSetting } from '../useSaved';

export function useSurveyText(): SurveyText {
  const { t } = useTranslation('survey');
  const [inMu] = useSetting(areaInMuSetting);
  return useMemo(() => surveyText(t, inMu), [t, inMu]);
}

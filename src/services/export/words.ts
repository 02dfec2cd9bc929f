import type { i18n, TFunction } from 'i18next';
import { bearingText, type BearingText } from '../bearings/bearingText';
import { studyWords, type Words } from '../study/words';
import { surveyText, type SurveyText } from '../survey/surveyText';

const namespaces = ['export', 'survey', 'projects', 'compass', 'bearings'] as const;

/** Exports use the screens' own terms, so that a file and the app agree. */
export interface ExportWords {
  language: string;
  t: TFunction<typeof namespaces>;
  bearings: BearingText;
  survey: SurveyText;
  study: Words;
  floorplan: TFunction<'floorplan'>;
}

export function exportWords(translator: i18n, areaInMu: boolean): ExportWords {
  const { language } = translator;
  const bearings = translator.getFixedT(language, 'bearings');
  return {
    language,
    t: translator.getFixedT(language, namespaces),
    bearings: bearingText(bearings),
    survey: surveyText(translator.getFixedT(language, 'survey'), areaInMu),
    study: studyWords(translator.getFixedT(language, 'study'), bearings),
    floorplan: translator.getFixedT(language, 'floorplan'),
  };
}

/** Joins the parts that are present. */
export const dotted = (...parts: (string | false | null | undefined)[]): string =>
  parts.filter(Boolean).join(' · ');

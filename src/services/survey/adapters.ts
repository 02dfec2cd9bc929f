import type { SurveyAdapters } from '.';

export const surveyAdapters: SurveyAdapters = {};

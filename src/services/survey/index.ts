import type { AccountCore } from '../core';

export type SurveyAdapters = object;
export type SurveyService = object;

export function createSurveyService(_account: AccountCore, _adapters: SurveyAdapters): SurveyService {
  return {};
}

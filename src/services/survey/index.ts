import type { AccountCore } from '../core';

export interface SurveyAdapters {
  /** A short vibration, for someone who is watching the pole's bubble and not the screen. */
  pulse(): void;
}

export type SurveyService = SurveyAdapters;

export function createSurveyService(
  { state, foregroundAtom }: AccountCore,
  adapters: SurveyAdapters,
): SurveyService {
  return {
    pulse() {
      if (state.get(foregroundAtom)) adapters.pulse();
    },
  };
}

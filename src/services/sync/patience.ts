import { LONGEST_CALL_MS } from '@/src/domain/sync/limits';
import { API_LIMIT_MS, type ApiClient } from '../api/apiClient';

export interface PatientApi extends Pick<ApiClient, 'call'> {
  /** Returns to the usual time limit. */
  relax(): void;
}

/** A large edit cannot be split, so each call that runs out of time gives the next ones twice as long. */
export function withPatience(api: ApiClient): PatientApi {
  let limitMs = API_LIMIT_MS;
  return {
    relax: () => void (limitMs = API_LIMIT_MS),
    async call(key, sent) {
      const startedAt = performance.now();
      try {
        return await api.call(key, sent, limitMs);
      } catch (error) {
        limitMs = Math.min(Math.max(limitMs, 2 * (performance.now() - startedAt)), LONGEST_CALL_MS);
        throw error;
      }
    },
  };
}

import { afterAll, beforeAll } from 'vitest';
import { startTestServer } from './testServer';

/** A test server for the whole test file. The returned object is filled in before the first test. */
export function serveApi(settings = {}) {
  const api = {} as Awaited<ReturnType<typeof startTestServer>>;
  beforeAll(async () => {
    Object.assign(api, await startTestServer(settings));
  });
  afterAll(() => api.stop?.());
  return api;
}

import { expect } from './app';

/** Saves one edit through the app's own store. */
export const saveIntents = (page, ...intents) =>
  page.evaluate((intents) => {
    const { state, session } = globalThis.ziwuSimulator.services;
    return state.get(session.accountAtom).store.save(...intents);
  }, intents);

/** Runs a round of sync on each page in turn, whatever screen it shows. */
export async function syncPages(...pages) {
  for (const page of pages) {
    await page.evaluate(() => {
      const { state, session } = globalThis.ziwuSimulator.services;
      return state.get(session.accountAtom).sync.now();
    });
  }
}

/** Waits for the Sync screen's headline. */
export const expectStatus = (page, text) =>
  expect(page.getByRole('status').filter({ hasText: text })).toBeVisible();

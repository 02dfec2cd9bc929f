import { test as base, expect } from '@playwright/test';
import { freshPhone } from '../../support/phones';

export { expect };

export const test = base.extend({
  /** An uncaught error in the page fails the test. */
  page: async ({ page }, provide) => {
    const errors = [];
    page.on('pageerror', (error) => errors.push(error.message));
    await provide(page);
    expect(errors).toEqual([]);
  },
  /** Opens a page with storage of its own. */
  newDevice: async ({ browser }, provide) => {
    const pages = [];
    await provide(async (options = {}) => {
      pages.push(await browser.newPage(options));
      return pages.at(-1);
    });
    await Promise.all(pages.map((page) => page.close()));
  },
});

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });
export const field = (scope, name) => scope.getByRole('textbox', { name, exact: true });
export const choice = (scope, name) => scope.getByRole('radio', { name, exact: typeof name === 'string' });
export const tab = (page, name) => page.getByRole('tab', { name, exact: true });
/** A `Figure` tile or a line of `Facts`. */
export const figure = (scope, name) => scope.getByRole('group', { name, exact: typeof name === 'string' });
/** Screens lower in the stack stay in the page, hidden. */
export const shown = (scope, text) => scope.getByText(text).filter({ visible: true });

export async function lastCode(page, phone) {
  return (await (await page.request.get('/api/dev/last-code', { params: { phone } })).json()).code;
}

/** Opens Sign-in, skipping the introduction that a new device shows first. */
export async function openSignIn(page) {
  if (!page.url().startsWith('http')) await page.goto('/');
  await button(page, 'Skip').or(field(page, 'Phone number')).click();
}

/** Signs in through the screens, by default as someone new, and resolves to the number. */
export async function signIn(page, phone = freshPhone(), codeFor = (number) => lastCode(page, number)) {
  await openSignIn(page);
  await field(page, 'Phone number').fill(phone);
  await button(page, 'Send code').click();
  await field(page, 'Six-digit code').waitFor();
  await field(page, 'Six-digit code').fill(await codeFor(phone));
  await button(page, 'Sign in').click();
  await tab(page, 'Home').waitFor();
  return phone;
}

export async function signInAsStaff(page) {
  const phone = await signIn(page);
  await page.request.post('/api/dev/staff', { data: { phone } });
  await Promise.all([page.waitForResponse('**/api/me'), page.reload()]);
  await tab(page, 'Home').waitFor();
  return phone;
}

/** Offline means that the API is unreachable. */
export const goOffline = (page) => page.route('**/api/**', (route) => route.abort());

export async function goOnline(page) {
  await page.unroute('**/api/**');
  await page.evaluate(() => {
    const { state, onlineAtom } = globalThis.ziwuSimulator.services;
    state.set(onlineAtom, false);
    state.set(onlineAtom, true);
  });
}

/** Sets up a row through the app's own store, for flows that are about something else. Resolves to its id. */
export const addRow = (page, kind, fields) =>
  page.evaluate(
    ([kind, fields]) => {
      const { state, session } = globalThis.ziwuSimulator.services;
      return state.get(session.accountAtom).store.create(kind, fields);
    },
    [kind, fields],
  );

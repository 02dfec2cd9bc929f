import { randomUUID } from 'node:crypto';
import { freshPhone } from '../../support/phones';
import { button, choice, lastCode } from './app';

/** The feed is shared by every flow, so each marks its own texts. */
export const marked = (text) => `${text} ${randomUUID().slice(0, 8)}`;

export const card = (page, text) => page.getByRole('article').filter({ hasText: text, visible: true });
export const dialog = (page, name) => page.getByRole('dialog', { name, exact: typeof name === 'string' });
export const retryBanner = (page) => page.getByRole('alert').filter({ has: button(page, 'Retry') });

export async function reportCard(page, text) {
  await button(card(page, text), 'Post options').click();
  await button(dialog(page, 'Post options'), /^Report/).click();
  await choice(page, 'Spam or advertising').click();
  await button(page, 'Send report').click();
  await button(page, 'Send report').waitFor({ state: 'hidden' });
}

/** A new user with no browser, for the helpers in `test/support/community`. */
export async function bystander(page) {
  const phone = freshPhone();
  const signedIn = {};
  async function call(key, { params, body: data }) {
    const [method, path] = key.split(' ');
    const headers = { authorization: `Bearer ${signedIn.token}` };
    const url = `/api${path.replace(/:(\w+)/g, (_, name) => params[name])}`;
    return {
      body: await (await page.request.fetch(url, { method, data, headers, failOnStatusCode: true })).json(),
    };
  }
  const { challengeId } = (await call('POST /auth/codes', { body: { phone } })).body;
  const { body } = await call('POST /auth/sessions', {
    body: { challengeId, code: await lastCode(page, phone) },
  });
  return Object.assign(signedIn, body, { call });
}

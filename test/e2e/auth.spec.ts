import { mistyped } from '../support/account';
import { freshPhone } from '../support/phones';
import {
  button,
  choice,
  expect,
  field,
  goOffline,
  lastCode,
  openSignIn,
  shown,
  signIn,
  tab,
  test,
} from './support/app';

test('the introduction has four pages, and is shown once', { tag: '@people' }, async ({ page }) => {
  await page.goto('/');
  await expect(shown(page, 'Read a facing')).toBeVisible();
  await button(page, 'Next').click();
  await button(page, 'Back').click();
  for (const number of [2, 3, 4]) {
    await button(page, 'Next').click();
    await expect(page.getByLabel(`Page ${number} of 4`)).toBeVisible();
  }
  await button(page, 'Start').click();
  await expect(field(page, 'Phone number')).toBeVisible();
  await page.reload();
  await expect(field(page, 'Phone number')).toBeVisible();
});

test('a test login takes one tap on a new device', async ({ page }) => {
  await page.goto('/');
  await button(page, 'Simulator').click();
  await button(page, 'Empty account').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('a mistyped code says so, and the right one then signs in', async ({ page }) => {
  const phone = freshPhone();
  await openSignIn(page);
  await field(page, 'Phone number').fill(phone.replace(/\+86(...)(....)/, '$1 $2 '));
  await button(page, 'Send code').click();
  await expect(button(page, /Send again in \d+ s/)).toBeDisabled();

  const code = await lastCode(page, phone);
  await field(page, 'Six-digit code').fill(mistyped(code));
  await button(page, 'Sign in').click();
  await expect(page.getByRole('alert')).toHaveText('That code is not right. Tries left: 4.');

  await field(page, 'Six-digit code').fill(code);
  await button(page, 'Sign in').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('a signed-in app opens offline', async ({ page }) => {
  await signIn(page);
  await goOffline(page);
  await page.reload();
  await expect(tab(page, 'Home')).toBeVisible();
});

test('a revoked token returns to Sign-in', async ({ page }) => {
  const profileCall = page.waitForRequest('**/api/me');
  await signIn(page);
  const { authorization } = (await profileCall).headers();
  await page.request.delete('/api/auth/session', { headers: { authorization } });
  await page.reload();
  await expect(shown(page, 'Please sign in again')).toBeVisible();
});

test('the chosen language lasts', async ({ page }) => {
  await openSignIn(page);
  await choice(page, '繁體中文').click();
  await expect(button(page, '傳送驗證碼')).toBeVisible();
  await page.reload();
  await expect(button(page, '傳送驗證碼')).toBeVisible();
});

test('an unknown address offers the way home', async ({ page }) => {
  await signIn(page);
  await page.goto('/no/such/page');
  await button(page, 'Go to Home').click();
  await expect(tab(page, 'Home')).toBeVisible();
});

import english from '@/assets/translations/en';
import simplified from '@/assets/translations/zh-Hans';
import traditional from '@/assets/translations/zh-Hant';
import { testLogins } from '@/dev/auth/logins';
import { expect, lastCode } from './app';
import { syncPages } from './sync';

const flatten = (texts, path = '') =>
  typeof texts === 'string'
    ? [[path, texts]]
    : Object.entries(texts).flatMap(([key, inner]) => flatten(inner, `${path}/${key}`));

const texts = {
  en: new Map(flatten(english)),
  'zh-Hans': new Map(flatten(simplified)),
  'zh-Hant': new Map(flatten(traditional)),
};

export const textsIn = (language) => [...texts[language].values()];

/** Matches whatever an English text may read as in a language. */
export function inLanguage(language, label) {
  const keys = [...texts.en].filter(([, text]) => text === label);
  if (keys.length === 0) throw new Error(`The app has no text “${label}”`);
  return new RegExp(`^(${keys.map(([key]) => texts[language].get(key)).join('|')})( |$)`);
}

const nextPaint = (page) =>
  page.evaluate(() => new Promise((resolve) => requestAnimationFrame(() => requestAnimationFrame(resolve))));

/** Waits until nothing is loading or fading in, and lists have measured their rows. */
export async function settle(page) {
  await nextPaint(page);
  await page.waitForFunction(() => {
    const { state, session } = globalThis.ziwuSimulator.services;
    const spinners = document.querySelectorAll('[role=progressbar]:not([aria-valuenow]), [aria-busy=true]');
    return (
      ![...spinners].some((spinner) => spinner.checkVisibility({ visibilityProperty: true })) &&
      !state.get(session.accountAtom)?.queries.isFetching() &&
      document.getAnimations().every(({ effect }) => effect.getTiming().iterations === Infinity)
    );
  });
  await nextPaint(page);
}

/** Opens an address afresh without loading the app again, then presses buttons by their English labels. */
export async function goTo(page, [path, ...labels], language = 'en') {
  await page.evaluate((path) => {
    history.replaceState(history.state, '', `/${path}`);
    dispatchEvent(new PopStateEvent('popstate'));
  }, path);
  await settle(page);
  for (const label of labels) {
    await page
      .getByRole('button', { name: inLanguage(language, label) })
      .last()
      .click();
    await settle(page);
  }
}

export async function closeSheets(page) {
  const sheets = page.locator('[aria-modal]');
  for (let open = await sheets.count(); open > 0; open--) {
    await page.keyboard.press('Escape');
    await expect(sheets).toHaveCount(open - 1);
  }
}

/** One number has one code at a time, so a tour that meets another's tries again. */
export async function signInForTour(page) {
  const { phone } = testLogins.member;
  const session = await page.evaluateHandle(() => globalThis.ziwuSimulator.services.session);
  await expect(async () => {
    const { challengeId } = await session.evaluate((it, phone) => it.requestCode({ phone }), phone);
    await session.evaluate((it, proof) => it.signIn(proof), {
      challengeId,
      code: await lastCode(page, phone),
    });
  }).toPass();
  await page.getByRole('tablist').waitFor();
  await syncPages(page);
}

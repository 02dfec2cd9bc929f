import AxeBuilder from '@axe-core/playwright';
import { languages } from '@/src/services/language/languages';
import { freshPhone } from '../support/phones';
import { stopsOf } from '../support/tour/stops';
import { button, expect, shown, test } from './support/app';
import { findLayoutFaults } from './support/layout';
import { quickConnect } from './support/rtk';
import { closeSheets, goTo, inLanguage, settle, signInForTour, textsIn } from './support/tour';

const all = process.env.SCREENS === 'all';
const schemes = all ? ['light', 'dark'] : ['light'];
const sizes = [
  { name: '200% text', width: 390, height: 844, fontSize: '200%', wholeWords: false },
  { name: '320 px', width: 320, height: 640, fontSize: '100%', wholeWords: true },
];

async function layoutFaults(page, language, { name, width, height, fontSize, wholeWords }) {
  await page.setViewportSize({ width, height });
  await page.evaluate((size) => (document.documentElement.style.fontSize = size), fontSize);
  await settle(page);
  const faults = await page.evaluate(findLayoutFaults, { ownTexts: textsIn(language), wholeWords });
  return faults.map((fault) => `at ${name}, ${fault}`);
}

async function accessFaults(page, colorScheme) {
  await page.emulateMedia({ colorScheme });
  await settle(page);
  // The page is never loaded again, so axe need be sent only once.
  const axeSource = (await page.evaluate(() => 'axe' in globalThis)) ? ';' : undefined;
  const { violations } = await new AxeBuilder({ page, axeSource })
    .setLegacyMode()
    .options({ resultTypes: ['violations'] })
    .analyze();
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `in ${colorScheme}, ${id}: ${nodes[0].html} ${nodes[0].failureSummary}`);
}

async function failuresOnShow(page, language) {
  const signs = ['Nothing here', 'This could not be opened', 'Retry'].map(
    (text) => inLanguage(language, text).source,
  );
  const texts = await shown(page, new RegExp(signs.join('|'))).allTextContents();
  return texts.map((text) => `says “${text}”`);
}

/** `inspect` adds what is wrong with the screen on show to `faults`, so that one run reports them all. */
function inspector(page, language) {
  const faults = [];
  const logged = [];
  page.on(
    'console',
    (line) => line.type() === 'error' && logged.push(`logs ${line.text()} ${line.location().url}`),
  );

  async function inspect(name) {
    const found = [];
    for (const size of sizes) found.push(...(await layoutFaults(page, language, size)));
    // Each stop starts in the scheme that the last one left.
    for (const scheme of schemes.reverse()) found.push(...(await accessFaults(page, scheme)));
    if (name !== '/no/such/page') found.push(...(await failuresOnShow(page, language)));
    faults.push(...[...found, ...logged.splice(0)].map((fault) => `${name}: ${fault}`));
  }
  return { faults, inspect };
}

test('the layout check finds each kind of fault', { tag: '@screens' }, async ({ page }) => {
  const line = 'white-space: nowrap;';
  const boxes = {
    Spilt: line,
    Clipped: `${line} overflow: hidden`,
    Ours: `${line} overflow: hidden; text-overflow: ellipsis`,
    Theirs: `${line} overflow: hidden; text-overflow: ellipsis`,
    Broken: 'overflow-wrap: anywhere',
    Squeezed: 'height: 4px; overflow: auto',
  };
  await page.setContent(
    Object.entries(boxes)
      .map(([text, style]) => `<p style="width: 16px; ${style}">${text}</p>`)
      .join(''),
  );
  expect(await page.evaluate(findLayoutFaults, { ownTexts: ['Ours'], wholeWords: true })).toEqual([
    '“Spilt” spills',
    '“Clipped” is cut off',
    '“Ours” is shortened',
    '“Broken” breaks inside a word',
    '“Squeezed” has no room to scroll',
  ]);
});

for (const language of all ? languages : ['en']) {
  test.describe(`in ${language}`, { tag: '@screens' }, () => {
    test.use({ locale: language, permissions: ['camera'] });

    test('every screen is accessible, logs no error, and fits a small phone and large text', async ({
      page,
    }) => {
      test.setTimeout(900_000);
      const { faults, inspect } = inspector(page, language);
      const named = (label) => inLanguage(language, label);

      await page.goto('/');
      await button(page, named('Skip')).waitFor();
      // A toast slides away on a timer, and could be caught half off the screen.
      await page.addStyleTag({ content: '[data-testid=toast] { display: none }' });
      await inspect('the introduction');
      await button(page, named('Skip')).click();
      await page.getByRole('textbox', { name: named('Phone number') }).fill(freshPhone());
      await inspect('sign-in');
      await button(page, named('Send code')).click();
      await page.getByRole('textbox', { name: named('Six-digit code') }).waitFor();
      await inspect('the code');

      await signInForTour(page);
      await quickConnect(page, { speed: 1 });
      for (const stop of stopsOf(JSON.parse(process.env.TOUR_IDS))) {
        await goTo(page, stop, language);
        await inspect(`/${stop.join(' › ')}`);
        await closeSheets(page);
        expect.soft(await page.title()).toContain(await page.getByRole('heading').first().textContent());
      }
      expect(faults).toEqual([]);
    });
  });
}

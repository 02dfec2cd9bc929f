import { button, expect } from './app';

export const readerPage = (page) =>
  page.locator('[data-testid=page][aria-busy=false]').filter({ visible: true });

export async function openBook(page, title) {
  await page.goto('/classics/shelves/all');
  await button(page, new RegExp(`^${title}`)).click();
}

export async function readBook(page, title) {
  await openBook(page, title);
  await button(page, /^(Read|Continue reading.*)$/).click();
  await readerPage(page).waitFor();
}

export async function searchLibrary(page, phrase) {
  await page.getByRole('searchbox', { name: 'Search all books' }).fill(phrase);
}

/** Each character in view, with the centre of where the browser really drew it and the kinds of mark under it. */
const charactersInView = (page) =>
  readerPage(page).evaluate((list) => {
    const holds = ({ left, right, top, bottom }, { x, y }) => left < x && x < right && top < y && y < bottom;
    const marks = [...list.querySelectorAll('[data-testid^="mark-"]')];
    const walker = document.createTreeWalker(list, NodeFilter.SHOW_TEXT);
    const found = [];
    while (walker.nextNode()) {
      for (const { 0: character, index } of walker.currentNode.data.matchAll(/./gu)) {
        const range = new Range();
        range.setStart(walker.currentNode, index);
        range.setEnd(walker.currentNode, index + character.length);
        const { x, width } = range.getBoundingClientRect();
        const { y, height } = walker.currentNode.parentElement.getBoundingClientRect();
        const centre = { x: x + width / 2, y: y + height / 2 };
        const under = marks.filter((mark) => holds(mark.getBoundingClientRect(), centre));
        found.push({ character, ...centre, marks: under.map((mark) => mark.dataset.testid) });
      }
    }
    return found
      .filter((each) => holds(list.getBoundingClientRect(), each))
      .sort((a, b) => a.y - b.y || a.x - b.x);
  });

const wordsOf = (characters) => characters.map(({ character }) => character).join('');

export const textInView = async (page) => wordsOf(await charactersInView(page));

/** The characters in view that lie on this kind of mark must be exactly these. */
export const expectMarked = (page, kind, words) =>
  expect
    .poll(async () =>
      wordsOf((await charactersInView(page)).filter(({ marks }) => marks.includes(`mark-${kind}`))),
    )
    .toBe(words);

/** The centres of the first and last character of some words in view. */
export async function endsOf(page, words) {
  await expect.poll(() => textInView(page)).toContain(words);
  const characters = await charactersInView(page);
  const first = [...wordsOf(characters).split(words)[0]].length;
  return [characters[first], characters[first + [...words].length - 1]];
}

export async function selectByMouse(page, words) {
  const [from, to] = await endsOf(page, words);
  await page.mouse.move(from.x, from.y);
  await page.mouse.down();
  await page.mouse.move(to.x, to.y, { steps: 6 });
  await page.mouse.up();
}

/** A finger that lands, waits for `held`, and moves. */
export async function dragFinger(page, from, to, held = async () => undefined) {
  const devTools = await page.context().newCDPSession(page);
  const touch = (type, ...touchPoints) => devTools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', { x: from.x, y: from.y });
  await held();
  for (const share of [0.2, 0.4, 0.6, 0.8, 1]) {
    await touch('touchMove', { x: from.x + share * (to.x - from.x), y: from.y + share * (to.y - from.y) });
  }
  await touch('touchEnd');
}

/** Chromium has no voices. This one says nothing, and ends a sentence when `finishSentence` is called. */
export const addVoice = (page) =>
  page.addInitScript(() => {
    globalThis.spoken = [];
    globalThis.SpeechSynthesisUtterance = Object;
    Object.assign(speechSynthesis, {
      getVoices: () => [{ voiceURI: 'mandarin', name: 'Mandarin', lang: 'zh-CN' }],
      speak: (utterance) => globalThis.spoken.push(utterance),
    });
  });

export const finishSentence = (page) => page.evaluate(() => globalThis.spoken.at(-1).onend());

export const expectSpoken = (page, text, rate) =>
  expect
    .poll(() => page.evaluate(() => globalThis.spoken.map(({ text, rate }) => [text, rate]).at(-1)))
    .toEqual([text, rate]);

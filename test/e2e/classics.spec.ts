import {
  button,
  expect,
  field,
  figure,
  goOffline,
  goOnline,
  shown,
  signIn,
  signInAsStaff,
  test,
} from './support/app';
import {
  addVoice,
  dragFinger,
  endsOf,
  expectMarked,
  expectSpoken,
  finishSentence,
  openBook,
  readBook,
  readerPage,
  searchLibrary,
  selectByMouse,
  textInView,
} from './support/classics';
import { expireMembership, makeMember, upsell } from './support/membership';

test.describe('the classics', { tag: '@classics' }, () => {
  test('acceptance 12: a hit opens the reader at its passage, with the phrase highlighted', async ({
    page,
  }) => {
    await signIn(page);
    await button(page, 'Classics').click();
    await searchLibrary(page, '必有餘慶積不善之家');
    await button(figure(page, '文言'), /积善之家/).click();
    await expectMarked(page, 'hit', '必有余庆，积不善之家');
  });

  test('hits deep in a long book are stepped through and cited, and the place is kept', async ({
    page,
    context,
  }) => {
    await context.grantPermissions(['clipboard-read', 'clipboard-write']);
    await signIn(page);
    await button(page, 'Classics').click();
    await searchLibrary(page, '葬者，乘生气也。');
    await expect(figure(page, '長編')).toContainText('2 hits');
    await button(page, /卷二十 · /).click();
    await expectMarked(page, 'hit', '葬者乗生炁也');

    await button(page, 'Next hit').click();
    await expect(shown(page, '2 of 2')).toBeVisible();
    await expect(shown(page, /^卷二十二 · leaf/)).toBeVisible();
    await expectMarked(page, 'hit', '葬者乗生炁也');

    await selectByMouse(page, '葬者乗生炁');
    await button(page, 'Copy').click();
    await expect
      .poll(() => page.evaluate(() => navigator.clipboard.readText()))
      .toBe('𦵏者乗生炁\n——《長編》, 文淵閣四庫全書本, 卷二十二, leaf 18b');

    await button(page, 'Back').click();
    await button(page, 'Clear').click();
    await button(page, /^長編 卷二十二/).click();
    await expect.poll(() => textInView(page)).toContain('葬者乗生炁也');
  });

  test('scrolling back from a juan runs on into the one before, with no jump', async ({ page }) => {
    await signIn(page);
    await openBook(page, '長編');
    await button(page, 'Contents').click();
    await button(page, /^卷三 /).click();
    await expect.poll(() => textInView(page)).toMatch(/^欽定四庫全書長編卷三/);

    let answer;
    await page.route('**/passages?*', (route) => (answer = () => route.continue()), { times: 1 });
    const scrollBack = () => readerPage(page).evaluate((list) => (list.scrollTop -= 600));
    await expect.poll(() => answer ?? scrollBack().then(() => false), { intervals: [100] }).toBeTruthy();
    const before = await textInView(page);
    const height = () => readerPage(page).evaluate((list) => list.scrollHeight);
    const shorter = await height();
    await answer();
    await expect.poll(height).toBeGreaterThan(shorter + 3000);
    await expect.poll(() => textInView(page)).toBe(before);
  });

  test('a note and a favourite made offline reach a second device', async ({ page, newDevice }) => {
    const phone = await signIn(page);
    await readBook(page, '周易');
    await endsOf(page, '天行健');
    await goOffline(page);
    await button(page, 'Add to favourites').click();
    await selectByMouse(page, '万国咸宁。《象》曰：天行健');
    await button(page, 'Note').click();
    await field(page, 'Your note').fill('Compare 坤');
    await button(page, 'Save').click();
    await expectMarked(page, 'note', '万国咸宁。《象》曰：天行健');
    await Promise.all([page.waitForResponse('**/api/sync/push'), goOnline(page)]);

    const other = await newDevice();
    await signIn(other, phone);
    await readBook(other, '周易');
    await expectMarked(other, 'note', '万国咸宁。《象》曰：天行健');
    await expect(button(other, 'Remove from favourites')).toBeVisible();
    const [marked] = await endsOf(other, '天行健');
    await other.mouse.click(marked.x, marked.y);
    await expect(field(other, 'Your note')).toHaveValue('Compare 坤');
    await field(other, 'Your note').fill('Compare 地势坤');
    await button(other, 'Save').click();

    await button(other, 'Notes').click();
    await expect(button(other, /Compare 地势坤/)).toBeVisible();
    await button(other, 'Edit note').click();
    await button(other, 'Delete').click();
    await button(other.getByLabel('Delete this note?'), 'Delete').click();
    await expect(shown(other, 'No notes yet')).toBeVisible();
  });

  test('a finger selects any run: by holding and dragging, by a handle, and by a tap', async ({
    newDevice,
  }) => {
    const page = await newDevice({ hasTouch: true });
    await signIn(page);
    await readBook(page, '周易');
    const [from, to] = await endsOf(page, '大哉乾元');
    await dragFinger(page, from, to, () => expectMarked(page, 'selection', '大'));
    await expectMarked(page, 'selection', '大哉乾元');

    const [, further] = await endsOf(page, '天行健');
    await dragFinger(page, { x: to.x + 14, y: to.y + 10 }, { x: further.x + 14, y: further.y + 10 });
    const [start] = await endsOf(page, '万物资始');
    await page.touchscreen.tap(start.x, start.y);
    await button(page, 'Highlight').click();
    await expectMarked(page, 'highlight', /万物资始.*天行健/.exec(await textInView(page))[0]);
  });

  test('the player follows the sentence, pauses and changes speed', async ({ page }) => {
    await addVoice(page);
    await signIn(page);
    await readBook(page, '杂卦');
    await button(page, 'Listen').click();
    await expectSpoken(page, '杂卦', 1);
    await finishSentence(page);
    await expectMarked(page, 'spoken', '《乾》刚《坤》柔。');

    await button(page, 'Pause').click();
    await finishSentence(page);
    await button(page, 'Faster').click();
    await button(page, 'Play').click();
    await expectSpoken(page, '《乾》刚《坤》柔。', 1.25);
    for (let sentence = 0; sentence < 20; sentence++) await finishSentence(page);
    await expectMarked(page, 'spoken', '《明夷》，诛也。');
  });

  test('a downloaded book is read and searched offline, and then removed', async ({ page }) => {
    await signIn(page);
    await openBook(page, '長編');
    await button(page, 'Download').click();
    await button(page, 'Remove download').waitFor();
    await goOffline(page);

    await page.goto('/classics');
    await searchLibrary(page, '葬者乘生气');
    await expect(shown(page, '2 hits · Only downloaded books were searched')).toBeVisible();
    await button(page, /卷二十二/).click();
    await expectMarked(page, 'hit', '葬者乗生炁');
    await button(page, 'End the search').click();
    await button(page, 'Listen').click();
    await expect(shown(page, /no Chinese voice/)).toBeVisible();

    await openBook(page, '長編');
    await button(page, 'Remove download').click();
    await button(page, 'Remove').click();
    await button(page, /^Continue reading/).click();
    await expect(shown(page, /cannot be reached/)).toBeVisible();
  });

  test("a members' book opens for members only, downloaded or not", async ({ page }) => {
    await signIn(page);
    await openBook(page, '秘本');
    await button(page, 'Read').click();
    await button(upsell(page), 'Close').click();

    await makeMember(page, 'vip');
    await button(page, 'Download').click();
    await button(page, 'Remove download').waitFor();
    await button(page, 'Read').click();
    await endsOf(page, '山環水抱');
    await expireMembership(page, 'vip');
    await expect(upsell(page)).toBeVisible();
    await expect(readerPage(page)).toHaveCount(0);
  });

  test('staff retitle a book and withdraw it', async ({ page }) => {
    await signInAsStaff(page);
    await page.goto('/staff/books');
    await button(page, /^稿本/).click();
    await field(page, 'Title').fill('初稿');
    await page.getByRole('switch', { name: /^Withdrawn/ }).click();
    await button(page, 'Save').click();
    await expect(button(page, /^初稿/)).toContainText('Withdrawn');

    await page.goto('/classics/shelves/all');
    await button(page, /^秘本/).waitFor();
    await expect(button(page, /^初稿/)).toHaveCount(0);
  });
});

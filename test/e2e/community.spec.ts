import { putPost, report, several } from '../support/community';
import {
  button,
  choice,
  expect,
  field,
  goOffline,
  shown,
  signIn,
  signInAsStaff,
  tab,
  test,
} from './support/app';
import { bystander, card, dialog, marked, reportCard, retryBanner } from './support/community';
import { loadedPictures, pickPictures } from './support/images';

const tag = '@people';

async function startPost(page, text) {
  await tab(page, 'Community').click();
  await choice(page, 'My posts').click();
  await button(page, 'New post').click();
  await field(page, 'Your post').fill(text);
}

test(
  'a post with nine images outlasts a restart as a draft, and takes a comment',
  { tag },
  async ({ page }) => {
    const text = marked('<b>Nine</b> <img src=x onerror="alert(1)"> 🧭');
    await signIn(page);
    await startPost(page, '🧭'.repeat(2001));
    await expect(shown(page, '1 character too many')).toBeVisible();
    await expect(button(page, 'Post')).toBeDisabled();
    await field(page, 'Your post').fill(text);
    await pickPictures(page, button(page, 'Choose from photos'), 9);
    await expect(button(page, 'Remove picture 9')).toBeVisible();
    await expect(button(page, 'Choose from photos')).toBeDisabled();

    await page.reload();
    await expect(field(page, 'Your post')).toHaveValue(text);
    await button(page, 'Post').click();
    await choice(page, 'My posts').click();
    await expect(loadedPictures(card(page, text))).toHaveCount(9);
    await button(card(page, text), 'Picture 9 of 9').click();
    await button(dialog(page, 'Picture 9 of 9'), 'Close').click();

    await button(card(page, text), 'Comments').click();
    await field(page, 'Write a comment').fill('<i>Taken at noon</i>');
    await button(page, 'Send').click();
    await expect(card(page, '<i>Taken at noon</i>')).toBeVisible();
    await expect(field(page, 'Write a comment')).toHaveValue('');
    await button(page, 'Back').click();
    await button(card(page, text), '1 comment').click();

    for (const kind of ['Comment', 'Post']) {
      await button(page, `${kind} options`).click();
      await button(dialog(page, `${kind} options`), 'Delete').click();
      await button(dialog(page, /^Delete this/), 'Delete').click();
      await expect(
        shown(page, kind === 'Post' ? 'You have not posted yet' : 'No comments yet.'),
      ).toBeVisible();
    }
  },
);

test('three reports hide a post, and staff restore it for good', { tag }, async ({ page, newDevice }) => {
  const text = marked('A disputed axis');
  const office = await newDevice();
  await Promise.all([signIn(page), signInAsStaff(office)]);
  await startPost(page, text);
  await button(page, 'Post').click();
  await button(card(page, text), 'Comments').click();
  await page.waitForURL('**/community/posts/*');
  const post = { id: page.url().split('/').at(-1) };

  const others = await several(2, () => bystander(page));
  async function reportThrice() {
    await Promise.all(others.map((other) => report(other, post)));
    await office.goto(page.url());
    await reportCard(office, text);
    await page.reload();
  }

  await reportThrice();
  await expect(shown(office, 'This post is not available')).toBeVisible();
  await expect(card(page, text)).toContainText('Under review');

  await office.goto('/staff/reports');
  await button(office, new RegExp(text)).click();
  await expect(dialog(office, 'Reported post')).toContainText('3 reports');
  await button(office, 'Restore').click();
  await expect(shown(office, text)).toHaveCount(0);

  await reportThrice();
  await expect(card(page, text)).not.toContainText('Under review');
  await expect(card(office, text)).toBeVisible();
});

test('a blocked author is out of sight until unblocked', { tag }, async ({ page }) => {
  await signIn(page);
  const author = await bystander(page);
  const { id, text } = (await putPost(author, { text: marked('Buy now') })).body;
  await page.goto(`/community/posts/${id}`);
  await button(page, 'Post options').click();
  await button(page, /^Block Ziwu/).click();
  await button(page, 'Block').click();
  await tab(page, 'Community').click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await expect(card(page, text)).toHaveCount(0);

  await page.goto('/community/blocked');
  await expect(shown(page, author.user.nickname)).toBeVisible();
  await button(page, 'Unblock').click();
  await expect(shown(page, 'No one is blocked')).toBeVisible();
});

test('the retry banner keeps the feed and the draft, and a retry posts once', { tag }, async ({ page }) => {
  const text = marked('Sent from a valley');
  await signIn(page);
  await button(page, 'Community').click();
  await expect(page.getByRole('article').first()).toBeVisible();
  await goOffline(page);
  await button(page, 'Refresh').click();
  await expect(retryBanner(page)).toContainText('The server cannot be reached');
  await expect(page.getByRole('article').first()).toBeVisible();
  await page.unrouteAll();
  await button(page, 'Retry').click();
  await expect(retryBanner(page)).toHaveCount(0);

  await startPost(page, text);
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/api/posts/*', loseReply, { times: 1 });
  await button(page, 'Post').click();
  await expect(retryBanner(page)).toBeVisible();
  await expect(field(page, 'Your post')).toHaveValue(text);
  await button(page, 'Retry').click();
  await expect(card(page, text)).toHaveCount(1);
  await expect(button(page, 'New post')).toBeVisible();
});

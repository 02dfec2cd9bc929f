import {
  button,
  expect,
  field,
  goOffline,
  goOnline,
  shown,
  signIn,
  signInAsStaff,
  tab,
  test,
} from './support/app';
import { marked, retryBanner } from './support/community';
import { loadedPictures, pickPictures } from './support/images';
import { makeMember } from './support/membership';
import { WIDE } from './support/shop';

const tag = '@people';
const conversation = (page) => page.getByRole('region', { name: 'Conversation' });

async function write(page, text) {
  await field(page, 'Write a message').fill(text);
  await button(page, 'Send').click();
}

async function reply(office, text) {
  await field(office, 'Write a reply').fill(text);
  await Promise.all([office.waitForResponse('**/messages/*'), office.keyboard.press('Enter')]);
}

test('a user and an agent talk in two browsers', { tag }, async ({ page, newDevice }) => {
  const question = marked('<b>Float</b> all day');
  const office = await newDevice(WIDE);
  await Promise.all([signIn(page), signInAsStaff(office)]);
  await makeMember(page, 'vip');
  await button(page, 'Support').click();
  await pickPictures(page, button(page, 'Choose from photos'));
  await expect(button(page, 'Remove picture 1')).toBeVisible();
  await write(page, question);
  await expect(shown(conversation(page), /^Sent$/)).toBeVisible();

  await office.goto('/staff/support');
  await button(office, new RegExp(question)).click();
  await expect(conversation(office)).toContainText(question);
  await expect(loadedPictures(conversation(office))).toHaveCount(1);
  await expect(shown(office, /^VIP$/)).toBeVisible();
  await reply(office, 'Which mountpoint?');
  await expect(shown(conversation(page), 'Which mountpoint?')).toHaveCount(1);
  await write(page, 'RTCM32');
  await expect(shown(conversation(office), 'RTCM32')).toHaveCount(1);

  await button(page, 'Back').click();
  await tab(page, 'Projects').click();
  await reply(office, 'Try the nearer base.');
  await button(office, 'Mark as done').click();
  await expect(shown(office, /^Choose a thread$/)).toBeVisible();
  await tab(page, 'Home').click();
  await button(page, 'Support 1 unread').click();
  await expect(conversation(page)).toContainText('Try the nearer base.');
  await button(page, 'Back').click();
  await expect(button(page, 'Support')).toBeVisible();
});

test(
  'an unsent message waits under the retry banner, and a closed thread asks for nothing',
  { tag },
  async ({ page }) => {
    await page.clock.install();
    await signIn(page);
    await button(page, 'Support').click();
    await expect(shown(page, 'How can we help?')).toBeVisible();
    await goOffline(page);
    await write(page, 'No signal here');
    await expect(conversation(page)).toContainText('Not sent');
    await field(page, 'Write a message').fill('Half typed');

    await page.reload();
    await expect(retryBanner(page)).toBeVisible();
    await expect(field(page, 'Write a message')).toHaveValue('Half typed');
    await goOnline(page);
    await expect(retryBanner(page)).toHaveCount(0);
    await button(page, 'Send again').click();
    await expect(shown(conversation(page), /^Sent$/)).toBeVisible();
    await expect(shown(conversation(page), 'No signal here')).toHaveCount(1);

    const badge = () => page.waitForResponse('**/api/support/unread');
    await Promise.all([badge(), button(page, 'Back').click()]);
    const asked = [];
    page.on('request', (request) => asked.push(request.url()));
    await Promise.all([badge(), page.clock.fastForward('00:59')]);
    expect(asked.filter((url) => url.includes('/support/messages'))).toEqual([]);
  },
);

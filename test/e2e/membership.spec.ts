import { addDays, lightFormat } from 'date-fns';
import { button, choice, expect, figure, goOffline, shown, signIn, signInAsStaff, test } from './support/app';
import { openCompass } from './support/compass';
import { makeMember, upsell } from './support/membership';
import { settleOrder, WIDE } from './support/shop';

const inDays = (days) => lightFormat(addDays(new Date(), days), 'yyyy-MM-dd');
const standing = (page) => figure(page, 'Your membership');

async function openMembership(page, phone) {
  const signedInAs = await signIn(page, phone);
  await page.goto('/membership');
  return signedInAs;
}

async function simulate(page, control, name) {
  await button(page, 'Simulator').click();
  await control(page.getByRole('dialog'), name).click();
  await button(page, 'Close').click();
}

test.describe('membership', { tag: '@commerce' }, () => {
  test('buy, renew and upgrade, then restore on a second device', async ({ page, newDevice }) => {
    const phone = await openMembership(page);
    await button(page, 'Buy VIP · ¥30').click();
    await expect(standing(page)).toContainText(`Valid through ${inDays(30)}`);
    await choice(page, /^90 days/).click();
    await button(page, 'Renew VIP · ¥78').click();
    await expect(standing(page)).toContainText(`Valid through ${inDays(120)}`);

    // The store is paid for the upgrade, but its receipt never reaches the API.
    await page.route('**/api/membership/receipts', (route) => route.abort());
    await choice(page, 'SVIP').click();
    await button(page, 'Buy SVIP · ¥178').click();
    await expect(page.getByRole('alert')).toContainText('tap Restore');

    const second = await newDevice();
    await openMembership(second, phone);
    await expect(standing(second)).toContainText(`Valid through ${inDays(120)}`);
    await button(second, 'Restore').click();
    await expect(standing(second)).toContainText(
      `SVIP memberValid through ${inDays(90)}Then VIP through ${inDays(210)}`,
    );
  });

  test('a cancelled, declined or unreachable purchase shows its error and changes nothing', async ({
    page,
  }) => {
    await openMembership(page);
    const outcomes = {
      Cancelled: 'was cancelled',
      Declined: 'payment failed',
      'No answer': 'cannot be reached',
    };
    for (const [outcome, message] of Object.entries(outcomes)) {
      await simulate(page, choice, outcome);
      await button(page, /^Buy/).click();
      await expect(page.getByRole('alert')).toContainText(message);
    }
    await simulate(page, choice, 'Granted');
    await button(page, 'Restore').click();
    await expect(page.getByRole('alert')).toContainText('no membership');
    await expect(standing(page)).toContainText('for free');
  });

  test('the upsell leads from inside a sheet to the plans and back, and expiry locks the feature again', async ({
    page,
  }) => {
    const fineRing = page.getByRole('switch', { name: '72 dragons' });
    await signIn(page);
    await openCompass(page);
    await button(page, 'Rings').click();
    await fineRing.click();
    await expect(upsell(page)).toContainText('The dial’s fine rings');
    await button(page, 'See plans').click();
    await button(page, /^Buy VIP/).click();
    await expect(standing(page)).toContainText('VIP member');
    await button(page, 'Back').click();
    await fineRing.click();
    await expect(fineRing).toBeChecked();

    await button(page, 'Close').click();
    await simulate(page, button, 'Expire the membership');
    await button(page, 'Rings').click();
    await fineRing.click();
    await button(page, 'See plans').click();
    await expect(standing(page)).toContainText(`VIP ended on ${inDays(-1)}`);
    await button(page, 'Restore').click();
    await expect(page.getByRole('alert')).toContainText('no membership');
  });

  test('offline, a member stays one until the last day is over', async ({ page }) => {
    await page.clock.install();
    await signIn(page);
    await makeMember(page, 'vip', 0);
    await goOffline(page);
    await page.goto('/membership');
    await expect(standing(page)).toContainText(`Valid through ${inDays(0)}`);
    await expect(button(page, 'Retry')).toBeVisible();
    await page.clock.fastForward('24:00:00');
    await expect(standing(page)).toContainText('VIP ended');
  });

  test('the production Billing places an order, and the tier unlocks when staff settle it', async ({
    page,
    newDevice,
  }) => {
    const phone = await openMembership(page);
    await simulate(page, choice, 'Production');
    await button(page, 'Buy VIP · ¥30').click();
    await expect(figure(page, 'How to pay')).toContainText('Sample Bank');
    await expect(standing(page)).toContainText('for free');

    const office = await newDevice(WIDE);
    await signInAsStaff(office);
    await settleOrder(office, phone);
    await expect(standing(page)).toContainText(`Valid through ${inDays(30)}`);
    await button(page, 'Restore').click();
    await expect(shown(page, 'is restored')).toBeVisible();
    await expect(standing(page)).toContainText(`Valid through ${inDays(30)}`);
  });
});

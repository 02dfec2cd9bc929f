import AxeBuilder from '@axe-core/playwright';
import {
  button,
  choice,
  expect,
  field,
  figure,
  goOffline,
  shown,
  signIn,
  signInAsStaff,
  test,
} from './support/app';
import { loadedPictures, pickPictures } from './support/images';
import { fillCheckout, settleOrder, stockProduct, WIDE } from './support/shop';

async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page }).analyze();
  expect(violations.filter(({ impact }) => impact === 'serious' || impact === 'critical')).toEqual([]);
}

async function atCheckout(page, fields) {
  const product = await stockProduct(page, fields);
  await signIn(page);
  await page.goto(`/shop/products/${product.id}`);
  await fillCheckout(page);
  return product;
}

const awaitingPayment = (page) => page.getByRole('heading', { name: 'Awaiting payment' });

test.describe('shop', { tag: '@commerce' }, () => {
  test('a shopper orders and asks for an invoice, staff settle and ship, and the shopper sees the tracking', async ({
    page,
    newDevice,
  }) => {
    const { name } = await stockProduct(page);
    const phone = await signIn(page);
    await button(page, 'Shop').click();
    await choice(page, 'Cultural goods').click();
    await expect(loadedPictures(page)).toHaveCount(3);
    await choice(page, 'Compasses').click();
    await page.getByRole('searchbox').fill(name.toUpperCase());
    await expect(button(page, /¥/)).toHaveCount(1);
    await button(page, new RegExp(name)).click();
    await button(page, 'One more').click();
    await fillCheckout(page);
    await expect(figure(page, 'Total')).toContainText('¥257');
    await button(page, 'Place order').click();
    await expect(figure(page, 'How to pay')).toContainText('Sample Bank');

    await button(page, 'Request an invoice').click();
    await choice(page, 'A company').click();
    await field(page, 'Company name').fill('Meridian Surveys');
    await button(page, 'Send request').click();
    await expect(page.getByRole('alert')).toContainText('Enter the tax ID');
    await field(page, 'Tax ID').fill('9135 0100 m000 100y43');
    await button(page, 'Send request').click();
    await expect(figure(page, 'Tax ID')).toContainText('91350100M000100Y43');
    await expectAccessible(page);

    const office = await newDevice(WIDE);
    await signInAsStaff(office);
    await settleOrder(office, phone);
    await button(office, 'Ship').click();
    await field(office, 'Carrier').fill('Post');
    await field(office, 'Tracking number').fill('EA 1234 CN');
    await button(office, 'Mark shipped').click();
    await button(office, 'Add tracking').click();
    await field(office, 'What happened').fill('Arrived in Quanzhou');
    await button(office, 'Add').click();
    await button(office, 'Mark invoice issued').click();
    await field(office, 'Invoice number').fill('27350001');
    await button(office, 'Mark issued').click();
    await button(office, 'Mark delivered').click();
    await button(office, 'It has arrived').click();
    await expect(office.getByRole('list', { name: 'Activity log' }).getByRole('listitem')).toHaveCount(5);

    await expect(shown(page, /^Delivered$/)).toBeVisible();
    await expect(page.getByRole('list', { name: 'Tracking' })).toContainText('Arrived in Quanzhou');
    await expect(figure(page, 'Post tracking number')).toContainText('EA1234CN');
    await expect(figure(page, 'Invoice number')).toContainText('27350001');
  });

  test('a changed price is shown before it is charged, and cancelling returns the stock', async ({
    page,
  }) => {
    const product = await atCheckout(page);
    await product.change({ priceCents: 15_000 });
    await button(page, 'Place order').click();
    await expect(page.getByRole('alert')).toContainText('has changed');
    await expect(figure(page, 'Total')).toContainText('¥150');

    await button(page, 'Place order').click();
    await button(page, 'Cancel order').click();
    await button(page.getByRole('dialog'), 'Cancel order').click();
    await expect(shown(page, 'Order cancelled')).toBeVisible();
    await page.goto(`/shop/products/${product.id}`);
    await expect(shown(page, '10 in stock')).toBeVisible();
    await expect(button(page, 'Cart, 0 items')).toBeVisible();
  });

  test('an unreachable server shows the retry banner, and the cart and the form outlast a restart', async ({
    page,
  }) => {
    await atCheckout(page);
    await goOffline(page);
    await page.reload();
    await expect(field(page, 'Address')).toHaveValue('24 Meridian Road');
    await expect(figure(page, 'Total')).toContainText('¥128.50');
    await Promise.all([
      page.waitForEvent('requestfailed', (request) => request.method() === 'PUT'),
      button(page, 'Place order').click(),
    ]);
    await expect(button(page, 'Place order')).toBeEnabled();
    await expect(page.getByRole('alert')).toContainText('cannot be reached');
    await page.unroute('**/api/**');
    await button(page, 'Retry').click();
    await expect(awaitingPayment(page)).toBeVisible();
  });

  test('a retry after 15 s without an answer makes one order', async ({ page }) => {
    await page.clock.install();
    await atCheckout(page, { stock: 1 });
    const reachedServer = new Promise((resolve) =>
      page.route('**/api/orders/*', (route) => resolve(route.fetch()), { times: 1 }),
    );
    await button(page, 'Place order').dblclick();
    await reachedServer;
    await page.clock.fastForward(15_000);
    await expect(shown(page, 'Your earlier try went through')).toBeVisible();
    await button(page, 'Retry').click();
    await expect(awaitingPayment(page)).toBeVisible();
    await page.goto('/orders');
    await expect(button(page, /Awaiting payment/)).toHaveCount(1);
  });

  test('staff add a product with a picture, restock it and see both in the log', async ({ page }) => {
    const name = `Plumb bob ${await signInAsStaff(page)}`;
    await page.setViewportSize(WIDE.viewport);
    await page.goto('/staff/products');
    await button(page, 'New product').click();
    await field(page, 'Name').fill(name);
    await field(page, 'Price').fill('¥1,280.5');
    await field(page, 'Stock').fill('3');
    await button(page, 'Add pictures').click();
    await pickPictures(page, button(page, 'Choose from photos'), 1);
    await expect(button(page, 'Remove picture 1')).toBeVisible();
    await button(page, 'Save').click();

    const row = page.getByRole('row').filter({ hasText: name });
    await expect(row).toContainText('¥1,280.50');
    await expect(loadedPictures(row)).toHaveCount(1);
    await button(row, 'Open').click();
    await field(page, 'Stock').fill('30');
    await button(page, 'Save').click();
    await expect(row).toContainText('30 in stock');

    await page.goto('/staff/activity');
    await page.getByRole('searchbox').fill(name);
    await expect(page.getByRole('row')).toHaveText([
      /Action/,
      /Changed the stock.*3 → 30/,
      /Added a product/,
    ]);
    await expectAccessible(page);
  });

  test('the back office turns other users away', async ({ page }) => {
    await signIn(page);
    await page.goto('/staff/orders');
    await expect(shown(page, 'Staff only')).toBeVisible();
  });
});

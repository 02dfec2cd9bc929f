import { randomUUID } from 'node:crypto';
import { freshPhone } from '../../support/phones';
import { productFields } from '../../support/shop';
import { button, field, lastCode, shown } from './app';

export const WIDE = { viewport: { width: 1280, height: 800 } };

/** Puts a product of the flow's own on sale through the API. `change` alters it behind the shopper's back. */
export async function stockProduct(page, fields = {}) {
  const phone = freshPhone();
  const post = async (path, data) => (await page.request.post(`/api${path}`, { data })).json();
  const { challengeId } = await post('/auth/codes', { phone });
  const { token } = await post('/auth/sessions', { challengeId, code: await lastCode(page, phone) });
  await post('/dev/staff', { phone });

  const id = randomUUID();
  const product = productFields({ name: `Luopan ${id.slice(0, 6)}`, ...fields });
  const change = (changes) =>
    page.request.put(`/api/staff/products/${id}`, {
      headers: { authorization: `Bearer ${token}` },
      data: { ...product, seen: product, ...changes },
      failOnStatusCode: true,
    });
  await change({});
  return { ...product, id, change };
}

/** From a product's page to a filled-in checkout. */
export async function fillCheckout(page) {
  await button(page, 'Add to cart').click();
  await button(page, /^Cart, [1-9]/).click();
  await button(page, 'Checkout').click();
  await field(page, 'Recipient').fill('Survey office');
  await field(page, 'Address').fill('24 Meridian Road');
}

/** As staff, opens a customer's only order and settles it. */
export async function settleOrder(office, phone) {
  await office.goto('/staff');
  await button(office, /^Orders/).click();
  await Promise.all([
    office.waitForResponse(/staff\/orders\?search=[^&]/),
    office.getByRole('searchbox').fill(phone),
  ]);
  await office.getByRole('row').filter({ hasText: phone }).click();
  await button(office, 'Settle').click();
  await button(office, 'It has arrived').click();
  await shown(office, /^Settled$/).waitFor();
}

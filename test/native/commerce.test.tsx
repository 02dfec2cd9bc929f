import { randomUUID } from 'node:crypto';
import { expect, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { upsellAtom } from '@/src/hooks/membership/useGate';
import { productFields, RECIPIENT } from '../support/shop';
import { makeMember } from './support/membership';
import { renderWithReplies } from './support/replies';

const NOW = new Date().toISOString();
const product = productFields({ id: randomUUID(), image: null });
const order = {
  id: randomUUID(),
  number: 100_024,
  status: 'pending',
  items: [{ ...product, productId: product.id, quantity: 1 }],
  term: null,
  totalCents: product.priceCents,
  recipient: RECIPIENT,
  shipment: null,
  trackingEvents: [{ kind: 'pending', text: '', at: NOW }],
  invoice: null,
  invoiceNumber: null,
  payBy: NOW,
  createdAt: NOW,
  customer: null,
};

const replies = {
  'GET /products': { items: [product], next: null },
  'GET /products/:id': product,
  'POST /products/lookup': { listings: [product] },
  'GET /payment-terms': { instructions: '', payWithinHours: 72 },
  'PUT /orders/:id': order,
  'GET /orders/:id': order,
  'GET /membership/plans': { plans: [] },
  'GET /staff/orders': { items: [order], next: null },
  'GET /staff/orders/:id': order,
  'POST /staff/orders/:id/settle': order,
};

const press = async (text) => fireEvent.press(await screen.findByText(text));

test('a shopper orders, and is sent to support while there are no payment instructions', async () => {
  const { open, sentTo } = await renderWithReplies(replies);
  await open('shop');
  await press('Luopan');
  await press('Add to cart');
  await open('shop/cart');
  await press('Checkout');
  fireEvent.changeText(await screen.findByLabelText('Recipient'), RECIPIENT.name);
  fireEvent.changeText(screen.getByLabelText('Recipient’s phone'), '138 0013 8000');
  fireEvent.changeText(screen.getByLabelText('Address'), RECIPIENT.address);
  await press('Place order');

  expect(await screen.findByText(/support, who will tell you how to pay/)).toBeOnTheScreen();
  expect(sentTo('PUT /orders/:id').body).toEqual({
    recipient: RECIPIENT,
    lines: [{ productId: product.id, quantity: 1, priceCents: 12_850 }],
  });
});

test('the upsell leads from inside another sheet to the plans, and that sheet comes back as it was', async () => {
  const { open, account } = await renderWithReplies(replies);
  await open(`orders/${order.id}`);
  await press('Request an invoice');
  fireEvent.changeText(await screen.findByLabelText('Full name'), 'Half typed');
  act(() => account.state.set(upsellAtom, 'dxf'));
  expect(await screen.findByText('Unlock with SVIP')).toBeOnTheScreen();
  await press('See plans');

  expect(await screen.findByText(/No plans are on sale/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Full name', { includeHiddenElements: true })).toBeNull();
  await makeMember(account, 'svip', '2999-12-31');
  expect(screen.getByText('Valid through 2999-12-31')).toBeOnTheScreen();
  fireEvent.press(screen.getByLabelText('Back'));
  expect(await screen.findByDisplayValue('Half typed')).toBeOnTheScreen();
});

test('staff settle an order on a phone', async () => {
  const { open, sentTo } = await renderWithReplies(replies, { staff: true });
  await open('staff');
  await press('Settle, ship and invoice');
  await press('#100024');
  await press('Settle');
  await press('It has arrived');
  await act(async () => undefined);
  expect(sentTo('POST /staff/orders/:id/settle')).toEqual({ params: { id: order.id } });
});

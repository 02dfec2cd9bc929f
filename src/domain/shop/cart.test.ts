import { expect, test } from 'vitest';
import { isRepriced, isShort, withListings, withProduct, withQuantity } from './cart';
import { CART_LINES } from './limits';
import { totalOf } from './money';

const luopan = { id: 'a', name: 'Luopan', image: null, priceCents: 1000, stock: 5 };
const pole = { ...luopan, id: 'b', name: 'Pole', priceCents: 250 };
const cart = withProduct(withProduct([], luopan, 2), pole, 1);

test('adding a product again raises its line, up to the stock', () => {
  expect(withProduct(cart, luopan, 9).map(({ quantity }) => quantity)).toEqual([5, 1]);
});

test('a quantity of 0 removes the line', () => expect(totalOf(withQuantity(cart, 'a', 0))).toBe(250));

test('changes in the shop are flagged and leave the quantities alone', () => {
  const checked = withListings(cart, [{ ...luopan, priceCents: 1200 }]);
  expect(checked.map((line) => [line.quantity, isRepriced(line), isShort(line)])).toEqual([
    [2, true, false],
    [1, false, true],
  ]);
});

test('a full cart refuses another product', () => {
  const full = Array.from({ length: CART_LINES }, (_, at) => ({ ...cart[0], id: String(at) }));
  expect(() => withProduct(full, pole, 1)).toThrow('shop.cart_full');
});

import type { ImageRef } from '@/src/contract/images';
import type { Listing } from '@/src/contract/shop';
import { CodedError } from '../errors';
import { CART_LINES, LINE_QUANTITY } from './limits';

/** A product as last seen, so that the cart shows offline too. */
export interface CartLine {
  id: string;
  name: string;
  image: ImageRef | null;
  priceCents: number;
  /** 0 also for a product that is no longer on sale. */
  stock: number;
  quantity: number;
  /** The price that the shopper saw on adding it. */
  addedAtCents: number;
}

export function mostOf({ stock }: Pick<Listing, 'stock'>): number {
  return Math.min(stock, LINE_QUANTITY);
}

export function quantityIn(cart: CartLine[], productId: string): number {
  return cart.find(({ id }) => id === productId)?.quantity ?? 0;
}

export function countOf(lines: Pick<CartLine, 'quantity'>[]): number {
  return lines.reduce((sum, { quantity }) => sum + quantity, 0);
}

export function withProduct(cart: CartLine[], product: Listing, more: number): CartLine[] {
  const { id, name, image, priceCents, stock } = product;
  const held = quantityIn(cart, id);
  const quantity = Math.min(held + more, mostOf(product));
  const line = { id, name, image, priceCents, stock, quantity, addedAtCents: priceCents };
  if (held > 0) return cart.map((other) => (other.id === id ? line : other));
  if (cart.length >= CART_LINES) throw new CodedError('shop.cart_full', { limit: CART_LINES });
  return [...cart, line];
}

/** A quantity of 0 removes the line. */
export function withQuantity(cart: CartLine[], productId: string, quantity: number): CartLine[] {
  return cart
    .map((line) => (line.id === productId ? { ...line, quantity } : line))
    .filter((line) => line.quantity > 0);
}

/** Takes over the shop's present prices and stock. Quantities stay, for the shopper to correct. */
export function withListings(cart: CartLine[], listings: Listing[]): CartLine[] {
  return cart.map((line) => ({ ...line, ...(listings.find(({ id }) => id === line.id) ?? { stock: 0 }) }));
}

export const isShort = ({ quantity, stock }: CartLine): boolean => quantity > stock;
export const isRepriced = ({ priceCents, addedAtCents }: CartLine): boolean => priceCents !== addedAtCents;

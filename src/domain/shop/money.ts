export interface Priced {
  priceCents: number;
  quantity: number;
}

export function totalOf(lines: Priced[]): number {
  return lines.reduce((sum, { priceCents, quantity }) => sum + priceCents * quantity, 0);
}

/** Whole cents as yuan: ¥1,280 or ¥39.90. */
export function formatMoney(cents: number): string {
  const yuan = String(Math.floor(cents / 100)).replace(/\B(?=(\d{3})+$)/g, ',');
  const fraction = cents % 100;
  return fraction === 0 ? `¥${yuan}` : `¥${yuan}.${String(fraction).padStart(2, '0')}`;
}

/** A typed price without its currency. Money has no third decimal, so the comma in 1,280 groups thousands. */
export function plainYuan(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[¥元]/g, '')
    .replace(/^\s*([1-9]\d{0,2}),(\d{3})\s*$/, '$1$2');
}

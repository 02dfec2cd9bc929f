export type TypedNumber = { ok: true; value: number } | { ok: false; problem: NumberProblem };
export type NumberProblem = 'empty' | 'not_a_number' | 'ambiguous' | 'out_of_range' | 'not_whole';

export interface NumberRule {
  min: number;
  max: number;
  whole?: boolean;
}

/** Full-width forms, the Chinese full stop and every kind of dash become their ASCII twins. */
export function toAscii(typed: string): string {
  return typed
    .normalize('NFKC')
    .replace(/[\u2010-\u2015\u2212]/g, '-')
    .replace(/。/g, '.')
    .replace(/[\u200b-\u200f\u202a-\u202e\ufeff]/g, '')
    .trim();
}

const DECIMAL = /^[+-]?(\d+[.,]?\d*|[.,]\d+)$/;
const COMMA_GROUPS = /^[+-]?[1-9]\d{0,2}(,\d{3})+(\.\d+)?$/;
const POINT_GROUPS = /^[+-]?[1-9]\d{0,2}(\.\d{3})+,\d+$/;

/**
 * Reads a number as people type it: `1,8`, `１．８`, `−7`, `1 200`. `1,800` can mean 1.8 or 1800, so
 * it is taken only when the rule leaves one of the two.
 */
export function readNumber(typed: string, { min, max, whole }: NumberRule): TypedNumber {
  const text = toAscii(typed)
    .replace(/^([+-])\s+/, '$1')
    .replace(/(\d) (?=\d{3}(\D|$))/g, '$1');
  if (text === '') return { ok: false, problem: 'empty' };

  const meanings: number[] = [];
  if (DECIMAL.test(text)) meanings.push(Number(text.replace(',', '.')));
  if (COMMA_GROUPS.test(text)) meanings.push(Number(text.replaceAll(',', '')));
  if (POINT_GROUPS.test(text)) meanings.push(Number(text.replaceAll('.', '').replace(',', '.')));
  if (meanings.length === 0) return { ok: false, problem: 'not_a_number' };

  const inRange = meanings.filter((value) => value >= min && value <= max);
  if (inRange.length === 0) return { ok: false, problem: 'out_of_range' };
  const [value, other] = inRange.filter((meaning) => !whole || Number.isInteger(meaning));
  if (value === undefined) return { ok: false, problem: 'not_whole' };
  return other === undefined ? { ok: true, value: value + 0 } : { ok: false, problem: 'ambiguous' };
}

/** For people to read: fixed decimals, a real minus sign, and never "−0.00". */
export function formatNumber(value: number, decimals: number): string {
  const digits = Math.abs(value).toFixed(decimals);
  return value < 0 && Number(digits) !== 0 ? `−${digits}` : digits;
}

import { NESTING_LEVELS } from './limits';

/** False for a value nested so deeply that writing it out could overflow the stack. */
export function isShallow(value: unknown, levels = NESTING_LEVELS): boolean {
  if (typeof value !== 'object' || value === null) return true;
  return levels > 0 && Object.values(value).every((inner) => isShallow(inner, levels - 1));
}

import type { Span } from '@/src/domain/classics/passages';
import type { FollowedHit } from '@/src/hooks/classics/useHits';
import type { ReaderParams } from '.';
import { useAppNavigation } from '../navigation/useAppNavigation';

/** A place to open a book at. */
export type Opening = Span | FollowedHit;

export const hitOf = (opening?: Opening): FollowedHit | undefined =>
  opening && 'phrase' in opening ? opening : undefined;

export function useOpenReader(): (id: string, opening?: Opening) => void {
  const navigation = useAppNavigation();
  return (id, opening) => {
    const hit = hitOf(opening);
    navigation.push('Reader', {
      id,
      ...(opening && { at: String(opening.start), to: String(opening.end) }),
      ...(hit && { q: hit.phrase, hit: String(hit.ordinal), of: String(hit.count) }),
    });
  };
}

const whole = (text = ''): number => (/^\d{1,7}$/.test(text) ? Number(text) : 0);

export function openingFrom({ at, to, q, hit, of }: ReaderParams): Opening | undefined {
  if (at === undefined) return undefined;
  const span = { start: whole(at), end: Math.max(whole(at), whole(to)) };
  return q && whole(hit) < whole(of) ? { ...span, phrase: q, ordinal: whole(hit), count: whole(of) } : span;
}

import type { TFunction } from 'i18next';
import english from '@/assets/translations/study/en.json';
import { matcherFor } from '@/src/domain/text/matching';
import type { TermId } from './report';

const termIds = Object.keys(english.terms) as TermId[];

/** Terms found by name come before those found by their explanation. Pinyin finds a term in any language. */
export function searchTerms(query: string, t: TFunction<'study'>): TermId[] {
  const matches = matcherFor(query);
  const byName = termIds.filter((id) => matches(t(`terms.${id}.name`), english.terms[id].name));
  return [...new Set([...byName, ...termIds.filter((id) => matches(t(`terms.${id}.about`)))])];
}

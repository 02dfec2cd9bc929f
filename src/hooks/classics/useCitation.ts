import { setStringAsync } from 'expo-clipboard';
import { useTranslation } from 'react-i18next';
import type { Annotation, Book } from '@/src/contract/classics';
import type { Locus } from '@/src/domain/classics/passages';
import { CodedError } from '@/src/domain/errors';
import { useAction } from '../useAction';
import { useToast } from '../useToast';

type Cited = Pick<Annotation, 'quote' | 'citation'>;

export interface Citing {
  /** Such as "卷三 · leaf 4b". */
  place(locus: Locus): string;
  cite(book: Book, locus: Locus): string;
}

export function useCitation(): Citing {
  const { t } = useTranslation('classics');
  const parts = ({ juan, leaf }: Locus): string[] => [juan, leaf && t('cite.leaf', { leaf })].filter(Boolean);
  return {
    place: (locus) => parts(locus).join(' · '),
    cite: ({ title, edition }, locus) =>
      [`《${title}》`, edition, ...parts(locus)]
        .filter((part) => part && part !== title)
        .reduce((first, second) => t('cite.pair', { first, second })),
  };
}

export function useCopyCited(): (passage: Cited) => void {
  const { t } = useTranslation('classics');
  const toast = useToast();
  return useAction(async ({ quote, citation }: Cited) => {
    if (!(await setStringAsync(`${quote}\n——${citation}`))) throw new CodedError('classics.not_copied');
    toast.success(t('cite.copied'), citation);
  }).run;
}

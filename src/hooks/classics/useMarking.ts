import { useState } from 'react';
import type { Annotation, Book, Passage } from '@/src/contract/classics';
import { QUOTE_LENGTH } from '@/src/domain/classics/limits';
import { locusOf, type Span } from '@/src/domain/classics/passages';
import { excerptOf } from '@/src/domain/classics/selection';
import { CodedError } from '@/src/domain/errors';
import { lengthOf } from '@/src/domain/text/limits';
import { useAction } from '../useAction';
import { useAccount } from '../useServices';
import { useCitation, useCopyCited } from './useCitation';
import type { NoteDraft } from './useNotes';

export type Use = 'highlight' | 'note' | 'copy';

export interface Marking {
  /** The note whose sheet is open. */
  draft: NoteDraft | undefined;
  edit(draft?: NoteDraft): void;
  apply(use: Use, span: Span): void;
}

/** What can be done with selected words. `onUsed` is called once it has been done. */
export function useMarking(book: Book, passages: Passage[], onUsed: () => void): Marking {
  const { store } = useAccount();
  const { cite } = useCitation();
  const copy = useCopyCited();
  const [draft, edit] = useState<NoteDraft>();
  const uses = { copy, note: edit, highlight: (fields: Annotation) => store.create('annotation', fields) };

  const apply = useAction(async (use: Use, span: Span) => {
    const excerpt = excerptOf(passages, span);
    const length = lengthOf(excerpt.quote.trim());
    if (length === 0 || length > QUOTE_LENGTH)
      throw new CodedError('classics.selection', { limit: QUOTE_LENGTH });
    const citation = cite(book, locusOf(passages, span));
    await uses[use]({ ...excerpt, bookId: book.id, version: book.version, citation, note: '' });
    onUsed();
  });

  return { draft, edit, apply: apply.run };
}

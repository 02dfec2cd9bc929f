import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Text } from '@/src/components/ui/Text';
import type { Book } from '@/src/contract/classics';
import { locusAt, percentOf } from '@/src/domain/classics/passages';
import { useKeepPlace } from '@/src/hooks/classics/useBookmark';
import { useCitation } from '@/src/hooks/classics/useCitation';
import type { OpenReader } from '@/src/hooks/classics/useReader';

/** Says where the reader is, and remembers it. */
export function RunningLine({
  book,
  reader: { place, selecting },
}: {
  book: Book;
  reader: OpenReader;
}): ReactNode {
  const { t } = useTranslation('classics');
  const citing = useCitation();
  const offset = useAtomValue(place.topAtom);
  const locus = locusAt(place.stretch.passages, offset);
  useKeepPlace(book.id, place.stretch.passages.length > 0 ? { offset, juan: locus.juan } : null);
  return (
    <View className="flex-row gap-3 px-5 py-1.5">
      <Text variant="caption" ink="secondary" numberOfLines={1} className="flex-1">
        {selecting.span ? t('select.adjust') : citing.place(locus)}
      </Text>
      <Text variant="caption" ink="secondary" numeric>
        {percentOf(offset, book)}
      </Text>
    </View>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookFacts } from '@/src/components/classics/BookFacts';
import { NoteSheet } from '@/src/components/classics/NoteSheet';
import { Page } from '@/src/components/classics/Page';
import { TypeSheet } from '@/src/components/classics/TypeSheet';
import { RetryBanner } from '@/src/components/ui/RetryBanner';
import { Text } from '@/src/components/ui/Text';
import { passagesIn } from '@/src/domain/classics/passages';
import type { ShelfBook } from '@/src/hooks/classics/useCatalogue';
import type { PlacedNote } from '@/src/hooks/classics/useNotes';
import { useReader } from '@/src/hooks/classics/useReader';
import { BookSheets } from './BookSheets';
import { hitOf, type Opening } from './openings';
import { ReaderDock, type ReaderSheet } from './ReaderDock';
import { RunningLine } from './RunningLine';

const SAMPLE_LENGTH = 80;

interface ReaderProps {
  book: ShelfBook;
  notes: PlacedNote[];
  opening?: Opening;
}

export function Reader({ book, notes, opening }: ReaderProps): ReactNode {
  const { t } = useTranslation('classics');
  const reader = useReader(book, notes, opening, hitOf(opening));
  const { place, marking, trail } = reader;
  const [sheet, setSheet] = useState<ReaderSheet>();
  const closeSheet = (): void => setSheet(undefined);
  const top = place.top();

  function jumpTo(picked: Opening): void {
    trail.follow(hitOf(picked));
    place.goTo(picked);
  }

  const colophon = (
    <View className="gap-4 px-[6%] pb-6 pt-10">
      <Text variant="small" ink="secondary" className="text-center">
        {t('book.end')}
      </Text>
      <BookFacts book={book} />
    </View>
  );

  return (
    <>
      {!!place.stretch.error && (
        <View className="px-4 pb-2">
          <RetryBanner query={place.stretch} />
        </View>
      )}
      <Page reader={reader} colophon={colophon} />
      <RunningLine book={book} reader={reader} />
      <ReaderDock reader={reader} onOpen={setSheet} />
      <BookSheets
        book={book}
        open={sheet === 'type' ? undefined : sheet}
        offset={top}
        phrase={trail.hit?.phrase}
        onPick={jumpTo}
        onClose={closeSheet}
      />
      {sheet === 'type' && (
        <TypeSheet
          passages={passagesIn(place.stretch.passages, { start: top, end: top + SAMPLE_LENGTH })}
          onClose={closeSheet}
        />
      )}
      {marking.draft && <NoteSheet draft={marking.draft} onClose={() => marking.edit()} />}
    </>
  );
}

import { useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { BookFacts } from '@/src/components/classics/BookFacts';
import { BookPills } from '@/src/components/classics/BookRow';
import { Cover } from '@/src/components/classics/Cover';
import { DownloadControl } from '@/src/components/classics/DownloadControl';
import { FavoriteButton } from '@/src/components/classics/FavoriteButton';
import { bookFace } from '@/src/components/classics/typeface';
import { ScrollBody } from '@/src/components/navigation/ScreenFrame';
import { Button } from '@/src/components/ui/Button';
import { ListRow } from '@/src/components/ui/ListRow';
import { Panel } from '@/src/components/ui/Panel';
import { Text } from '@/src/components/ui/Text';
import { percentOf } from '@/src/domain/classics/passages';
import { useBookmarks } from '@/src/hooks/classics/useBookmark';
import type { ShelfBook } from '@/src/hooks/classics/useCatalogue';
import { useDownload } from '@/src/hooks/classics/useDownload';
import { useNotes } from '@/src/hooks/classics/useNotes';
import { useGate } from '@/src/hooks/membership/useGate';
import { BookSheets, type BookSheet } from './BookSheets';
import { useOpenReader, type Opening } from './openings';

function TitleLeaf({ book }: { book: ShelfBook }): ReactNode {
  const { t } = useTranslation('classics');
  return (
    <View className="flex-row flex-wrap gap-4 pb-2">
      <Cover title={book.title} width={84} />
      <View className="min-w-[7.5rem] flex-1 justify-center gap-1">
        <View className="flex-row items-center">
          <Text role="heading" variant="page" className="flex-1" style={{ fontFamily: bookFace }}>
            {book.title}
          </Text>
          <FavoriteButton bookId={book.id} />
        </View>
        {!!book.author && <Text>{book.author}</Text>}
        <Text variant="small" ink="secondary">
          {t('book.characters', { count: book.length })}
        </Text>
        <BookPills book={book} />
      </View>
    </View>
  );
}

export function BookDetail({ book }: { book: ShelfBook }): ReactNode {
  const { t } = useTranslation('classics');
  const gate = useGate();
  const openReader = useOpenReader();
  const download = useDownload(book);
  const { notes } = useNotes(book);
  const bookmark = useBookmarks()[book.id];
  const [sheet, setSheet] = useState<BookSheet>();

  const admit = (): boolean => !book.memberOnly || gate.admit('memberBooks');
  const read = (opening?: Opening): void => void (admit() && openReader(book.id, opening));

  return (
    <>
      <ScrollBody>
        <Panel className="gap-2 p-4">
          <TitleLeaf book={book} />
          <Button
            icon={book.locked ? 'lock-closed' : 'book'}
            label={bookmark ? `${t('book.continue')} · ${percentOf(bookmark.offset, book)}` : t('book.read')}
            onPress={read}
          />
          <DownloadControl book={book} download={download} />
        </Panel>
        <ListRow icon="list" title={t('book.contents')} onPress={() => admit() && setSheet('contents')} />
        <ListRow icon="search" title={t('search.book')} onPress={() => admit() && setSheet('search')} />
        <ListRow
          icon="create"
          title={t('notes.title')}
          detail={t('notes.count', { count: notes.length })}
          onPress={() => setSheet('notes')}
        />
        <Panel className="px-4 py-1">
          <BookFacts book={book} />
        </Panel>
      </ScrollBody>
      <BookSheets
        book={book}
        open={sheet}
        offset={bookmark?.offset}
        onPick={read}
        onClose={() => setSheet(undefined)}
      />
    </>
  );
}

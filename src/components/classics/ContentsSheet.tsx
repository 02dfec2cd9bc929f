import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { percentOf } from '@/src/domain/classics/passages';
import { useContents } from '@/src/hooks/classics/useCatalogue';
import type { Edition } from '@/src/services/classics/slots';
import { List } from '../ui/List';
import { Loading } from '../ui/Progress';
import { RetryBanner } from '../ui/RetryBanner';
import { Sheet } from '../ui/Sheet';
import { Text } from '../ui/Text';
import { Touchable } from '../ui/Touchable';

interface ContentsSheetProps {
  book: Edition;
  /** Where the reader is. */
  offset?: number;
  onOpen(offset: number): void;
  onClose(): void;
}

export function ContentsSheet({ book, offset = -1, onOpen, onClose }: ContentsSheetProps): ReactNode {
  const { t } = useTranslation('classics');
  const query = useContents(book);
  const current = query.data?.findLastIndex(({ start }) => start <= offset) ?? -1;
  return (
    <Sheet fixed title={t('book.contents')} onClose={onClose}>
      <View className="px-4">
        <RetryBanner query={query} />
      </View>
      {query.loading && <Loading />}
      {query.data && (
        <List
          data={query.data}
          initialScrollIndex={Math.max(0, current - 3)}
          ItemSeparatorComponent={null}
          renderItem={({ item: { title, start, isJuan }, index }) => (
            <Touchable
              onPress={() => onOpen(start)}
              className={`min-h-12 flex-row items-center gap-3 rounded-lg py-2 pr-3 ${isJuan ? 'pl-3' : 'pl-8'} ${index === current ? 'bg-surface' : ''}`}
            >
              <Text
                ink={index === current ? 'primary' : 'text'}
                weight={isJuan || index === current ? 'semibold' : 'normal'}
                className="flex-1"
              >
                {title || t('book.beginning')}
              </Text>
              <Text variant="caption" ink="secondary" numeric>
                {percentOf(start, book)}
              </Text>
            </Touchable>
          )}
        />
      )}
    </Sheet>
  );
}

import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { blockSetter } from '@/src/domain/classics/blocks';
import type { TypeArea } from '@/src/domain/classics/lines';
import type { OpenReader } from '@/src/hooks/classics/useReader';
import { Loading } from '../ui/Progress';
import { BlockView } from './BlockView';
import { textGestures } from './gestures';
import { characterAt, type BlockListRef } from './scrolling';
import { TypeFrame } from './TypeFrame';
import { useFollowing } from './useFollowing';

interface PageProps {
  reader: OpenReader;
  /** After the last passage. */
  colophon: ReactElement;
}

/** Screens of text that are kept loaded beyond each edge. */
const LOAD_AHEAD = 2;

function BlockList({ area, reader, colophon }: PageProps & { area: TypeArea }): ReactNode {
  const { place, marks, selecting, tap } = reader;
  const { stretch } = place;
  const [setBlocks] = useState(() => blockSetter(area));
  const blocks = useMemo(() => setBlocks(stretch.passages), [setBlocks, stretch.passages]);
  const [list, setList] = useState<BlockListRef | null>(null);
  const { opened, ...following } = useFollowing(list, blocks, place);
  // The outer half of the right margin is the scroll bar's.
  const [gestureFor] = useState(() =>
    textGestures(selecting.selector, ({ x }) => x < area.width + 1.5 * area.margin),
  );
  const more = <View className="h-24">{!stretch.error && <Loading />}</View>;

  return (
    <GestureDetector
      touchAction="pan-y"
      gesture={gestureFor(
        ({ x, y }) => (list ? characterAt(list, blocks, x - area.margin, y) : undefined),
        tap,
      )}
    >
      <View collapsable={false} style={{ flex: 1, opacity: opened ? 1 : 0 }}>
        <FlashList
          {...following}
          ref={setList}
          testID="page"
          tabIndex={0}
          aria-busy={!opened}
          data={blocks}
          keyExtractor={({ start }) => String(start)}
          renderItem={({ item }) => (
            <BlockView block={item} blocks={blocks} marks={marks} selecting={selecting} />
          )}
          onStartReachedThreshold={LOAD_AHEAD}
          onEndReached={stretch.loadLater}
          onEndReachedThreshold={LOAD_AHEAD}
          ListFooterComponent={stretch.reachesEnd ? colophon : more}
        />
      </View>
    </GestureDetector>
  );
}

/** The text of a book, as one scroll. */
export function Page(props: PageProps): ReactNode {
  const { stretch, origin } = props.reader.place;
  return (
    <TypeFrame className="flex-1 border-y border-border bg-surface sm:mx-4 sm:rounded-lg sm:border">
      {(area) =>
        stretch.passages.length > 0 ? (
          <BlockList key={JSON.stringify([origin, area])} {...props} area={area} />
        ) : (
          stretch.loading && <Loading />
        )
      }
    </TypeFrame>
  );
}

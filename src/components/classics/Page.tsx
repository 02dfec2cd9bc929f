import { FlashList } from '@shopify/flash-list';
import { useSetAtom } from 'jotai';
import {
  useEffect,
  useEffectEvent,
  useMemo,
  useRef,
  useState,
  type ReactElement,
  type ReactNode,
} from 'react';
import { View } from 'react-native';
import { blockSetter, indexAt } from '@/src/domain/classics/blocks';
import type { TypeArea } from '@/src/domain/classics/lines';
import { pointAt, type ReadingPlace } from '@/src/hooks/classics/useReadingPlace';
import { Loading } from '../ui/Progress';
import { BlockView, type PageTouch } from './BlockView';
import { bringIntoView, isInView, topOffset, type BlockListRef } from './scrolling';
import { TypeFrame } from './TypeFrame';

interface PageProps extends PageTouch {
  place: ReadingPlace;
  /** After the last passage. */
  colophon: ReactElement;
}

/** Screens of text that are kept loaded beyond each edge. */
const LOAD_AHEAD = 2;

function BlockList({ area, place, colophon, ...touch }: PageProps & { area: TypeArea }): ReactNode {
  const { stretch, target } = place;
  const [setBlocks] = useState(() => blockSetter(area));
  const blocks = useMemo(() => setBlocks(stretch.passages), [setBlocks, stretch.passages]);
  // A change of type sets the page anew, at the line that was on top.
  const [opening] = useState(() => (place.top() === target.start ? target : pointAt(place.top())));
  const [openingIndex] = useState(() => indexAt(blocks, opening.start));
  const list = useRef<BlockListRef>(null);
  const opened = useRef(false);
  const setTop = useSetAtom(place.topAtom);

  async function open(): Promise<void> {
    if (list.current) await bringIntoView(list.current, blocks, opening, false);
    opened.current = true;
  }

  const follow = useEffectEvent(() => {
    if (!list.current || !opened.current || isInView(list.current, blocks, target)) return;
    void bringIntoView(list.current, blocks, target, true);
  });
  useEffect(() => follow(), [target]);

  return (
    <FlashList
      ref={list}
      testID="page"
      tabIndex={0}
      data={blocks}
      keyExtractor={({ start }) => String(start)}
      renderItem={({ item }) => <BlockView {...touch} block={item} blocks={blocks} />}
      initialScrollIndex={openingIndex}
      onLoad={open}
      onScroll={({ nativeEvent }) => {
        const top =
          list.current && opened.current
            ? topOffset(list.current, blocks, nativeEvent.contentOffset.y)
            : undefined;
        if (top !== undefined) setTop(top);
      }}
      onStartReached={stretch.loadEarlier}
      onStartReachedThreshold={LOAD_AHEAD}
      onEndReached={stretch.loadLater}
      onEndReachedThreshold={LOAD_AHEAD}
      ListFooterComponent={
        stretch.reachesEnd ? colophon : <View className="h-24">{!stretch.error && <Loading />}</View>
      }
    />
  );
}

/** The text of a book, as one scroll. */
export function Page(props: PageProps): ReactNode {
  const { stretch, origin } = props.place;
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

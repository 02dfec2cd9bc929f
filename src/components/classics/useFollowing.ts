import { useSetAtom } from 'jotai';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { indexAt, type Block } from '@/src/domain/classics/blocks';
import { pointAt, type ReadingPlace } from '@/src/hooks/classics/useReadingPlace';
import { bringIntoView, depthOfBlock, isInView, topOffset, type BlockListRef } from './scrolling';

const AT_REST_MS = 80;

interface Following {
  /** False until the page has reached the place where it opens. */
  opened: boolean;
  onLoad(): void;
  onScroll(): void;
  onStartReached?(): void;
}

/** Keeps the list and the reading place in step, both ways. */
export function useFollowing(
  list: BlockListRef | null,
  blocks: Block[],
  { stretch, target, top, topAtom }: ReadingPlace,
): Following {
  const [loaded, setLoaded] = useState(false);
  const [opened, setOpened] = useState(false);
  const lastScroll = useRef({ depth: 0, at: 0 });
  const moving = useRef(Promise.resolve());
  const setTop = useSetAtom(topAtom);

  const follow = useEffectEvent(() => {
    // A change of type sets the page anew, at the line that was on top.
    const wanted = opened || top() === target.start ? target : pointAt(top());
    if (!list || (opened && isInView(list, blocks, wanted))) return;
    moving.current = bringIntoView(list, blocks, wanted, opened).then(() => setOpened(true));
  });
  useEffect(() => void (loaded && follow()), [loaded, target]);

  // When rows are added above, FlashList keeps its place only to within a row, which shows on a page at rest.
  const holdStill = useEffectEvent(() => {
    const { depth, at } = lastScroll.current;
    if (at === 0 || Date.now() - at < AT_REST_MS) return;
    void list?.scrollToIndex({ index: indexAt(blocks, top()), viewOffset: -depth });
  });
  const beginning = blocks[0]?.start;
  useEffect(() => holdStill(), [beginning]);

  function onScroll(): void {
    if (!list || !opened) return;
    const offset = topOffset(list, blocks);
    lastScroll.current = { depth: depthOfBlock(list, indexAt(blocks, offset)), at: Date.now() };
    setTop(offset);
  }

  // While it scrolls to a row, FlashList does not keep its place at all.
  const loadEarlier = (): void => void moving.current.then(stretch.loadEarlier);

  return {
    opened,
    onLoad: () => setLoaded(true),
    onScroll,
    onStartReached: opened ? loadEarlier : undefined,
  };
}

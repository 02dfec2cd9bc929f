import type { FlashListRef } from '@shopify/flash-list';
import { boxAt, cellAt, indexAt, type Block } from '@/src/domain/classics/blocks';
import type { Span } from '@/src/domain/classics/passages';

export type BlockListRef = FlashListRef<Block>;

/** How far down the page a hit or a spoken sentence is brought. */
const READING_LINE = 0.25;
const TOP_MARGIN = 8;

/** A character's distance below the top of the page. */
function depthOf(list: BlockListRef, blocks: Block[], offset: number): number {
  const index = indexAt(blocks, offset);
  const block = blocks[index];
  const inBlock = (block && boxAt(block, offset)?.y) ?? 0;
  return (
    list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0) + inBlock - list.getAbsoluteLastScrollOffset()
  );
}

export function isInView(list: BlockListRef, blocks: Block[], { start, end }: Span): boolean {
  const { height } = list.getWindowSize();
  return end > start && depthOf(list, blocks, start) >= 0 && depthOf(list, blocks, end - 1) < 0.85 * height;
}

/** An empty span goes to the top of the page. Only a short way is animated. */
export async function bringIntoView(
  list: BlockListRef,
  blocks: Block[],
  { start, end }: Span,
  gently: boolean,
): Promise<void> {
  if (end === 0) return list.scrollToOffset({ offset: 0 });
  const { height } = list.getWindowSize();
  const index = indexAt(blocks, start);
  const block = blocks[index];
  await list.scrollToIndex({
    index,
    viewOffset: ((block && boxAt(block, start)?.y) ?? 0) - (end > start ? READING_LINE * height : TOP_MARGIN),
    animated: gently && Math.abs(depthOf(list, blocks, start)) < 1.2 * height,
  });
}

/** Where the first whole line on the page begins. */
export function topOffset(list: BlockListRef, blocks: Block[], scrolled: number): number | undefined {
  const index = Math.max(0, list.getFirstVisibleIndex());
  const y = scrolled - list.getFirstItemOffset() - (list.getLayout(index)?.y ?? 0);
  return cellAt(blocks, index, 0, y + 2 * TOP_MARGIN)?.start;
}

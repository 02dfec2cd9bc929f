import type { FlashListRef } from '@shopify/flash-list';
import { boxAt, cellAt, indexAt, type Block } from '@/src/domain/classics/blocks';
import type { Span } from '@/src/domain/classics/passages';

export type BlockListRef = FlashListRef<Block>;

/** How far down the page a hit or a spoken sentence is brought. */
const READING_LINE = 0.25;
const TOP_MARGIN = 8;

/** Depths are distances below the top of the page. */
export function depthOfBlock(list: BlockListRef, index: number): number {
  return list.getFirstItemOffset() + (list.getLayout(index)?.y ?? 0) - list.getAbsoluteLastScrollOffset();
}

const depthWithin = (block: Block | undefined, offset: number): number =>
  (block && boxAt(block, offset)?.y) ?? 0;

function depthOf(list: BlockListRef, blocks: Block[], offset: number): number {
  const index = indexAt(blocks, offset);
  return depthOfBlock(list, index) + depthWithin(blocks[index], offset);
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
  await list.scrollToIndex({
    index,
    viewOffset: depthWithin(blocks[index], start) - (end > start ? READING_LINE * height : TOP_MARGIN),
    animated: gently && Math.abs(depthOf(list, blocks, start)) < 1.2 * height,
  });
}

/** The character nearest to a point, measured from the text's left edge and the top of the page. */
export function characterAt(list: BlockListRef, blocks: Block[], x: number, y: number): Span | undefined {
  const index = Math.max(0, list.getFirstVisibleIndex());
  return cellAt(blocks, index, x, y - depthOfBlock(list, index));
}

/** Where the first whole line on the page begins. */
export const topOffset = (list: BlockListRef, blocks: Block[]): number =>
  characterAt(list, blocks, 0, 2 * TOP_MARGIN)?.start ?? 0;

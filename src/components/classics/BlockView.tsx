import { useCallback, useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { cellAt, type Block } from '@/src/domain/classics/blocks';
import type { Span } from '@/src/domain/classics/passages';
import type { Mark } from '@/src/hooks/classics/useReader';
import type { Selecting } from '@/src/hooks/classics/useSelection';
import { textGesture, type Pick } from './gestures';
import { Glyphs } from './Glyphs';
import { Handle } from './Handle';
import { Marks } from './Marks';

/** What is marked on the page, and what touching it does. */
export interface PageTouch {
  marks: Mark[];
  selecting: Selecting;
  onTap(character: Span): void;
}

interface BlockViewProps extends PageTouch {
  block: Block;
  /** A drag that starts in one block goes on into its neighbours. */
  blocks: Block[];
}

export function BlockView({ block, blocks, marks, selecting, onTap }: BlockViewProps): ReactNode {
  const { t } = useTranslation('classics');
  const { selector } = selecting;
  const { passage, start, end } = block;
  const pick = useCallback<Pick>(
    ({ x, y }, apply) => {
      const cell = cellAt(blocks, blocks.indexOf(block), x, y);
      if (cell) apply(cell);
    },
    [blocks, block],
  );
  const gesture = useMemo(() => textGesture(start, pick, selector, onTap), [start, pick, selector, onTap]);

  function selectAll(): void {
    selector.begin({ start, end });
    selector.release();
  }

  return (
    <View className="self-center" style={{ width: block.area.width }}>
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <View
          accessible
          collapsable={false}
          role={passage.kind === 'heading' ? 'heading' : undefined}
          accessibilityActions={[{ name: 'select', label: t('select.lines') }]}
          onAccessibilityAction={selectAll}
        >
          <Marks block={block} marks={marks} />
          <Glyphs block={block} />
        </View>
      </GestureDetector>
      <Handle end="start" block={block} selecting={selecting} pick={pick} />
      <Handle end="end" block={block} selecting={selecting} pick={pick} />
    </View>
  );
}

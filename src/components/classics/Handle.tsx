import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { boxAt, cellAt, type Block, type Box } from '@/src/domain/classics/blocks';
import type { Span } from '@/src/domain/classics/passages';
import type { Selecting } from '@/src/hooks/classics/useSelection';
import { gripGesture, type CharacterAt } from './gestures';

const GRIP = { size: 48, inside: 10 };

interface HandleProps {
  block: Block;
  end: keyof Span;
  selecting: Selecting;
  /** A drag that starts in one block goes on into its neighbours. */
  blocks: Block[];
}

function boxOfEnd(block: Block, span: Span | undefined, end: keyof Span): Box | undefined {
  return span && boxAt(block, end === 'start' ? span.start : span.end - 1);
}

/** One end of the selection, if it lies in this block: the pin that is seen, and the wider grip that is dragged. */
export function Handle({
  block,
  end,
  selecting: { span, settled, selector },
  blocks,
}: HandleProps): ReactNode {
  const isStart = end === 'start';
  const pin = boxOfEnd(block, span, end);
  const grip = useMemo(() => {
    const box = boxOfEnd(block, settled, end);
    if (!box) return undefined;
    const centre = { x: box.x + box.width / 2, y: box.y + box.height / 2 };
    const left = end === 'start' ? box.x + GRIP.inside - GRIP.size : box.x + box.width - GRIP.inside;
    const characterAt: CharacterAt = ({ x, y }) => cellAt(blocks, blocks.indexOf(block), x, y);
    return {
      gesture: gripGesture(end, centre, characterAt, selector),
      frame: { left, top: centre.y - GRIP.size / 2, width: GRIP.size, height: GRIP.size },
    };
  }, [block, settled, end, blocks, selector]);

  return (
    <>
      {pin && (
        <View
          pointerEvents="none"
          className="absolute w-0.5 items-center bg-position"
          style={{ left: pin.x - 1 + (isStart ? 0 : pin.width), top: pin.y, height: pin.height }}
        >
          <View
            className={`absolute h-3 w-3 rounded-full bg-position ${isStart ? '-top-2.5' : '-bottom-2.5'}`}
          />
        </View>
      )}
      {grip && (
        <GestureDetector gesture={grip.gesture}>
          <View testID={`grip-${end}`} collapsable={false} style={{ position: 'absolute', ...grip.frame }} />
        </GestureDetector>
      )}
    </>
  );
}

import type { ReactNode } from 'react';
import { View } from 'react-native';
import { boxesOf, type Block } from '@/src/domain/classics/blocks';
import type { Mark } from '@/src/hooks/classics/useReader';

const washes: Record<Mark['kind'], string> = {
  highlight: 'bg-warningTint',
  note: 'border-b-2 border-warning bg-warningTint',
  spoken: 'bg-primary/15',
  hit: 'border border-primary bg-primary/20',
  selection: 'bg-position/25',
};

/** The colour under marked characters. */
export function Marks({ block, marks }: { block: Block; marks: Mark[] }): ReactNode {
  return marks.flatMap((mark, at) =>
    boxesOf(block, mark).map(({ x, y, width, height }) => (
      <View
        key={`${at} ${y}`}
        testID={`mark-${mark.kind}`}
        pointerEvents="none"
        className={`absolute rounded-sm ${washes[mark.kind]}`}
        style={{ left: x, top: y, width, height }}
      />
    )),
  );
}

import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Block } from '@/src/domain/classics/blocks';
import type { Mark } from '@/src/hooks/classics/useReader';
import type { Selecting } from '@/src/hooks/classics/useSelection';
import { Glyphs } from './Glyphs';
import { Handle } from './Handle';
import { Marks } from './Marks';

interface BlockViewProps {
  block: Block;
  blocks: Block[];
  marks: Mark[];
  selecting: Selecting;
}

export function BlockView({ marks, ...placed }: BlockViewProps): ReactNode {
  const { t } = useTranslation('classics');
  const { block, selecting } = placed;

  function selectAll(): void {
    selecting.selector.begin(block);
    selecting.selector.release();
  }

  return (
    <View style={{ width: block.area.width, marginLeft: block.area.margin }}>
      <View
        accessible
        role={block.passage.kind === 'heading' ? 'heading' : undefined}
        accessibilityActions={[{ name: 'select', label: t('select.lines') }]}
        onAccessibilityAction={selectAll}
      >
        <Marks block={block} marks={marks} />
        <Glyphs block={block} />
      </View>
      <Handle end="start" {...placed} />
      <Handle end="end" {...placed} />
    </View>
  );
}

import { memo, type ReactNode } from 'react';
import Svg, { G, Path, Text } from 'react-native-svg';
import { glyphLists, type Mark } from '@/src/domain/compass/drawing';
import { useSerif } from '@/src/hooks/compass/useSerif';

const SANS = { fontFamily: 'sans-serif', fontWeight: 'bold' } as const;

function draw(marks: readonly Mark[], serif: string): ReactNode {
  return marks.map((mark, key) => {
    switch (mark.kind) {
      case 'path':
        return (
          <Path
            key={key}
            d={mark.d}
            fill={mark.fill ?? 'none'}
            stroke={mark.stroke}
            strokeWidth={mark.strokeWidth}
          />
        );
      case 'text':
        return (
          <Text
            key={key}
            y={mark.y}
            transform={`rotate(${mark.turnDeg})`}
            textAnchor="middle"
            fontSize={mark.size}
            fill={mark.fill}
            {...(mark.font === 'serif' ? { fontFamily: serif } : SANS)}
          >
            {mark.text}
          </Text>
        );
      case 'glyphs': {
        const { text, ...lists } = glyphLists(mark);
        return (
          <Text key={key} {...lists} fontFamily={serif} fontSize={mark.size} fill={mark.fill}>
            {text}
          </Text>
        );
      }
      case 'group':
        return (
          <G
            key={key}
            opacity={mark.opacity}
            transform={`translate(${mark.x} ${mark.y}) rotate(${mark.turnDeg}) scale(${mark.scale})`}
          >
            {draw(mark.marks, serif)}
          </G>
        );
    }
  });
}

interface DrawingProps {
  marks: readonly Mark[];
  viewBox: string;
}

/** Fills its parent. */
export const Drawing = memo(function Drawing({ marks, viewBox }: DrawingProps): ReactNode {
  const serif = useSerif();
  return (
    <Svg width="100%" height="100%" viewBox={viewBox}>
      {draw(marks, serif)}
    </Svg>
  );
});

import { useState, type ReactNode } from 'react';
import { View } from 'react-native';
import type { TypeArea } from '@/src/domain/classics/lines';
import { useSetting } from '@/src/hooks/useSaved';
import { typeSetting } from '@/src/services/classics/slots';
import { textScale } from './typeface';

/** Each side, as a share of the width. */
const MARGIN = 0.06;

interface TypeFrameProps {
  className: string;
  children(area: TypeArea): ReactNode;
}

/** Measures itself, and gives its content the area to set in the reader's chosen type. */
export function TypeFrame({ className, children }: TypeFrameProps): ReactNode {
  const [{ size, leading }] = useSetting(typeSetting);
  const [width, setWidth] = useState(0);
  const margin = Math.round(width * MARGIN);
  return (
    <View
      testID="type-frame"
      className={className}
      // On the web a covered screen has no width, and must keep its lines for the way back.
      onLayout={({ nativeEvent: { layout } }) => layout.width > 0 && setWidth(Math.round(layout.width))}
    >
      {width > 0 && children({ width: width - 2 * margin, margin, leading, size: size * textScale() })}
    </View>
  );
}

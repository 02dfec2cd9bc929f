import { memo, type ReactNode } from 'react';
import { PixelRatio, Text, View, type TextStyle } from 'react-native';
import { stripsOf, type Block, type Strip } from '@/src/domain/classics/blocks';
import { isNarrow } from '@/src/domain/classics/lines';
import { legible } from '@/src/domain/classics/rareForms';
import { useTheme } from '@/src/hooks/useTheme';
import { bookFace, narrowFace } from './typeface';

/** A monospaced letter is 0.6 of its size wide, so at this size it fills half a cell. */
const NARROW = { scale: 0.83, advance: 0.6 };

const inks = { heading: 'primary', text: 'text', commentary: 'secondary' } as const;

function typeOf({ first: { character, size, width } }: Strip): TextStyle {
  const narrow = isNarrow(character);
  // Android rounds a size up to a whole pixel, which would carry a line out of its cells.
  const fontSize = PixelRatio.roundToNearestPixel(narrow ? size * NARROW.scale : size) - 0.001;
  return {
    fontSize,
    fontFamily: narrow ? narrowFace : bookFace,
    letterSpacing: width - (narrow ? fontSize * NARROW.advance : fontSize),
  };
}

/** The characters of a block, each in its cell. */
export const Glyphs = memo(function Glyphs({ block }: { block: Block }): ReactNode {
  const { colours } = useTheme();
  const { passage, lineHeight, top } = block;
  return (
    <View pointerEvents="none" style={{ height: block.height }}>
      {passage.opensJuan && passage.start > 0 && top > 0 && (
        <View className="absolute inset-x-0 h-px bg-border" style={{ top: top / 2 }} />
      )}
      {passage.kind === 'commentary' && (
        <View className="absolute bottom-0 w-0.5 bg-primary/30" style={{ top }} />
      )}
      {stripsOf(block).map((strip, at) => (
        <Text
          key={at}
          allowFontScaling={false}
          numberOfLines={1}
          ellipsizeMode="clip"
          style={{
            ...typeOf(strip),
            lineHeight,
            position: 'absolute',
            left: strip.first.x,
            top: strip.y,
            width: strip.width + strip.first.width / 2,
            maxWidth: strip.width + strip.first.width / 2,
            color: colours[strip.first.gloss ? 'secondary' : inks[passage.kind]],
            fontWeight: passage.kind === 'heading' && !strip.first.gloss ? '600' : '400',
          }}
        >
          {legible(strip.text)}
        </Text>
      ))}
    </View>
  );
});

import { Platform } from 'react-native';
import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { Span } from '@/src/domain/classics/passages';
import type { Selector } from '@/src/hooks/classics/useSelection';

export interface Point {
  x: number;
  y: number;
}

export type CharacterAt = (point: Point) => Span | undefined;
type TextGesture = (characterAt: CharacterAt, onTap: (character: Span) => void) => ComposedGesture;

const HOLD_MS = 320;
const SLOP = 6;

function given(character: Span | undefined, act: (character: Span) => void): void {
  if (character) act(character);
}

/**
 * On the page, a hold or a mouse's drag starts a selection and draws it out, and anything else scrolls.
 * The gestures are made anew at each drawing, so the character on which a drag landed is kept out here.
 */
export function textGestures(selector: Selector, isOnText: (point: Point) => boolean): TextGesture {
  let landed: Span | undefined;

  return (characterAt, onTap) => {
    const selecting = (pan: PanGesture, accepts: (pointer: PointerType) => boolean): PanGesture =>
      pan
        .runOnJS(true)
        .onBegin((event) => (landed = isOnText(event) ? characterAt(event) : undefined))
        .onStart(({ pointerType }) => accepts(pointerType) && given(landed, selector.begin))
        .onUpdate((event) => landed && accepts(event.pointerType) && given(characterAt(event), selector.drag))
        .onEnd(() => selector.release());

    const touch = Gesture.Race(
      selecting(Gesture.Pan().activateAfterLongPress(HOLD_MS).withTestId('hold'), () => true),
      Gesture.Tap()
        .runOnJS(true)
        .maxDistance(SLOP)
        .onEnd((event, recognised) => recognised && isOnText(event) && given(characterAt(event), onTap)),
    );
    if (Platform.OS !== 'web') return touch;
    const mouse = selecting(Gesture.Pan().minDistance(SLOP), (pointer) => pointer === PointerType.MOUSE);
    return Gesture.Simultaneous(touch, mouse);
  };
}

/** On a grip, its end moves as far from `from` as the finger does, so the finger need not cover the text. */
export function gripGesture(
  end: keyof Span,
  from: Point,
  characterAt: CharacterAt,
  selector: Selector,
): PanGesture {
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onStart(() => selector.grab(end))
    .onUpdate(({ translationX, translationY }) =>
      given(characterAt({ x: from.x + translationX, y: from.y + translationY }), selector.drag),
    )
    .onEnd(() => selector.release());
}

import { Platform } from 'react-native';
import { Gesture, PointerType, type ComposedGesture, type PanGesture } from 'react-native-gesture-handler';
import type { Span } from '@/src/domain/classics/passages';
import type { Selector } from '@/src/hooks/classics/useSelection';

interface Point {
  x: number;
  y: number;
}

/** Hands the character at a point of a block to `use`. */
export type Pick = (point: Point, use: (character: Span) => void) => void;

const HOLD_MS = 320;
const SLOP = 6;

/** On the text: a hold, or a mouse's drag, starts a selection and draws it out. Anything else scrolls. */
export function textGesture(
  id: number,
  pick: Pick,
  selector: Selector,
  onTap: (character: Span) => void,
): ComposedGesture {
  function selecting(pan: PanGesture, accepts: (pointer: PointerType) => boolean): PanGesture {
    let landed: Point | undefined;
    return pan
      .runOnJS(true)
      .onBegin((event) => (landed = accepts(event.pointerType) ? event : undefined))
      .onStart(() => landed && pick(landed, selector.begin))
      .onUpdate((event) => landed && pick(event, selector.drag))
      .onEnd(() => landed && selector.release());
  }

  const hold = selecting(Gesture.Pan().activateAfterLongPress(HOLD_MS).withTestId(`hold-${id}`), () => true);
  const tap = Gesture.Tap()
    .runOnJS(true)
    .maxDistance(SLOP)
    .onEnd((event, recognised) => recognised && pick(event, onTap));
  const touch = Gesture.Race(hold, tap);
  if (Platform.OS !== 'web') return touch;
  return Gesture.Simultaneous(
    touch,
    selecting(Gesture.Pan().minDistance(SLOP), (pointer) => pointer === PointerType.MOUSE),
  );
}

/** On a grip: its end moves as far from `from` as the finger does, so the finger need not cover the text. */
export function gripGesture(end: keyof Span, from: Point, pick: Pick, selector: Selector): PanGesture {
  let landed: Point = from;
  return Gesture.Pan()
    .runOnJS(true)
    .minDistance(0)
    .onBegin((event) => {
      landed = event;
      selector.grab(end);
    })
    .onUpdate(({ x, y }) => pick({ x: from.x + x - landed.x, y: from.y + y - landed.y }, selector.drag))
    .onFinalize(() => selector.release());
}

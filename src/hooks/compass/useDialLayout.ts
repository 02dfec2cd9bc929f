import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

const WIDE_FROM = 900;
/** A shorter window scrolls, since a smaller dial is hard to read. */
const LEAST_HEIGHT = 320;

/** What the rest of the screen takes, with the readouts above and below the dial or beside it. */
const around = { stacked: { width: 32, height: 484 }, beside: { width: 520, height: 120 } };

/** The largest dial that leaves room for the readouts and controls. */
export function useDialLayout(): { wide: boolean; dialSize: number } {
  const { width, height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const wide = width >= WIDE_FROM;
  const taken = around[wide ? 'beside' : 'stacked'];
  const spareHeight = Math.max(LEAST_HEIGHT, height - top - bottom - taken.height);
  return { wide, dialSize: Math.min(width - taken.width, spareHeight) };
}

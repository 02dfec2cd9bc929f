import { useEffect, useEffectEvent, useRef } from 'react';
import { Easing, useSharedValue, withTiming, type SharedValue } from 'react-native-reanimated';
import { turnBetween } from '@/src/domain/bearings/angles';
import type { Sight } from '@/src/domain/compass/heading';
import { unit } from '@/src/domain/compass/vectors';
import type { Frame } from '@/src/services/compass/track';
import { useInView } from '../useInView';
import { useAccount } from '../useServices';

/** Samples that come less often than this leave frames between them, across which the dial glides. */
const GLIDE_FROM_MS = 25;
const LONGEST_GLIDE_MS = 200;

/** Values that change with every sample, and so move views without rendering them. */
export interface Motion {
  /** The direction at the top of the dial. It runs on past 360, so that the dial takes the short way. */
  heading: SharedValue<number>;
  /** The sines of the angles by which the right edge and the top edge are raised. */
  raisedRight: SharedValue<number>;
  raisedTop: SharedValue<number>;
}

/**
 * Runs the sensors while the screen is in view. `offsetDeg` turns a magnetic heading into the north
 * on show, and `heldDeg` keeps the dial still at a heading.
 */
export function useMotion(sight: Sight, offsetDeg: number, heldDeg: number | undefined): Motion {
  const { compass } = useAccount();
  const inView = useInView();
  const heading = useSharedValue(0);
  const raisedRight = useSharedValue(0);
  const raisedTop = useSharedValue(0);
  const target = useRef(0);

  const turnTo = useEffectEvent((degrees: number, overMs: number) => {
    const turn = turnBetween(target.current, degrees);
    if (Math.abs(turn) < 0.01) return;
    target.current += turn;
    const glide = { duration: Math.min(overMs, LONGEST_GLIDE_MS), easing: Easing.linear };
    heading.set(overMs < GLIDE_FROM_MS ? target.current : withTiming(target.current, glide));
  });

  const follow = useEffectEvent(({ degrees, elapsedMs, down }: Frame) => {
    const { x, y } = unit(down);
    raisedRight.set(-x);
    raisedTop.set(-y);
    if (heldDeg === undefined) turnTo(degrees + offsetDeg, elapsedMs);
  });

  useEffect(
    () => (inView ? compass.watch(sight, (frame) => follow(frame)) : undefined),
    [compass, sight, inView],
  );
  useEffect(() => {
    if (heldDeg !== undefined) turnTo(heldDeg, LONGEST_GLIDE_MS);
  }, [heldDeg]);

  return { heading, raisedRight, raisedTop };
}

import { useEffect, useMemo, useState } from 'react';
import { useDerivedValue, useSharedValue, type SharedValue } from 'react-native-reanimated';
import { projectionOf } from '@/src/domain/floorplan/handling';
import type { Projection } from '@/src/domain/floorplan/placement';
import { fitted, type Size } from '@/src/domain/images/sizes';
import { heldInFrame, WHOLE, zoomedAbout, type Offset, type Zoom } from '@/src/domain/images/zoom';

/** How an image is seen in a frame. None of it is saved. */
export interface PlanZoom {
  image: Size;
  frame: Size;
  /** The image's size when all of it is in view. */
  picture: Size;
  zoom: SharedValue<Zoom>;
  view: Readonly<SharedValue<Projection>>;
  /** The zoom when it last came to rest. */
  settled: Zoom;
  settle(zoom: Zoom): void;
  zoomedBy(zoom: Zoom, factor: number, fromMiddle: Offset): Zoom;
}

export function usePlanZoom(image: Size, frame: Size): PlanZoom {
  const zoom = useSharedValue(WHOLE);
  const [settled, settle] = useState(WHOLE);
  const picture = useMemo(() => fitted(image, frame), [image, frame]);
  const view = useDerivedValue(() => projectionOf(zoom.get(), image, picture, frame));
  const zoomedBy = useMemo(
    (): PlanZoom['zoomedBy'] => (from, factor, fromMiddle) => {
      'worklet';
      return heldInFrame(zoomedAbout(from, fromMiddle, factor), picture, frame);
    },
    [picture, frame],
  );

  useEffect(() => zoom.set(heldInFrame(zoom.get(), picture, frame)), [zoom, picture, frame]);

  return { image, frame, picture, zoom, view, settled, settle, zoomedBy };
}

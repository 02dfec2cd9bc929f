import { useEffect, useRef, type RefObject } from 'react';
import { Platform, type View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';
import type { Spot } from '@/src/domain/shapes/viewport';

const REST_MS = 120;

/** In a browser, the wheel or a touchpad's pinch zooms about the pointer. The result is the ref for the view. */
export function useWheelZoom<Camera>(
  live: SharedValue<Camera>,
  zoomed: (camera: Camera, factor: number, fromMiddle: Spot) => Camera,
  onRest: (camera: Camera) => void,
): RefObject<View | null> {
  const frame = useRef<View>(null);

  useEffect(() => {
    const element: unknown = frame.current;
    if (Platform.OS !== 'web' || !(element instanceof HTMLElement)) return;
    let timer: ReturnType<typeof setTimeout>;
    const onWheel = (event: WheelEvent): void => {
      event.preventDefault();
      const { left, top, width, height } = element.getBoundingClientRect();
      const pivot = { x: event.clientX - left - width / 2, y: event.clientY - top - height / 2 };
      const pixelsPerDoubling = event.ctrlKey ? 70 : 240;
      live.set(zoomed(live.get(), 2 ** (-event.deltaY / pixelsPerDoubling), pivot));
      clearTimeout(timer);
      timer = setTimeout(() => onRest(live.get()), REST_MS);
    };
    element.addEventListener('wheel', onWheel, { passive: false });
    return () => {
      clearTimeout(timer);
      element.removeEventListener('wheel', onWheel);
    };
  }, [live, zoomed, onRest]);

  return frame;
}

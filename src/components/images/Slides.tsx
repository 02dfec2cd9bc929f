import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withTiming,
  type SharedValue,
} from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import type { ImageRef } from '@/src/contract/images';
import { fitted, type Size } from '@/src/domain/images/sizes';
import { heldInFrame, swipeMeaning, WHOLE, zoomedAbout, type Zoom } from '@/src/domain/images/zoom';
import { Picture } from './Picture';

const CLOSER = 2.5;
const GLIDE = { duration: 220 };

interface SlideProps {
  image: ImageRef;
  place: number;
  frame: Size;
  /** Only the picture on show has one. */
  label: string | undefined;
  zoom: SharedValue<Zoom>;
}

function Slide({ image, place, frame, label, zoom }: SlideProps): ReactNode {
  const onShow = label !== undefined;
  const zoomed = useAnimatedStyle(() => {
    const { x, y, scale } = onShow ? zoom.get() : WHOLE;
    return { transform: [{ translateX: x }, { translateY: y }, { scale }] };
  });
  return (
    <View
      aria-hidden={!onShow}
      className="absolute items-center justify-center overflow-hidden"
      style={{ ...frame, left: place * frame.width }}
    >
      <Animated.View style={zoomed}>
        <Picture image={image} size="full" label={label} style={fitted(image, frame)} />
      </Animated.View>
    </View>
  );
}

export interface SlidesProps {
  images: readonly ImageRef[];
  index: number;
  label: string;
  frame: Size;
  enlarged: boolean;
  onEnlarged(enlarged: boolean): void;
  onIndex(index: number): void;
  onClose(): void;
}

/** Pictures side by side. A swipe turns to the next or, downwards, closes; a pinch or a double tap enlarges. */
export function Slides({
  images,
  index,
  label,
  frame,
  enlarged,
  onEnlarged,
  onIndex,
  onClose,
}: SlidesProps): ReactNode {
  const picture = fitted(images[index] ?? frame, frame);
  const last = images.length - 1;
  const zoom = useSharedValue(WHOLE);
  const position = useSharedValue(index);
  const swiping = useSharedValue(false);

  useEffect(() => {
    zoom.set(WHOLE);
    position.set(withTiming(index, GLIDE));
  }, [index, position, zoom]);

  useEffect(() => {
    const isEnlarged = zoom.get().scale > 1;
    if (enlarged !== isEnlarged) zoom.set(withTiming({ ...WHOLE, scale: enlarged ? CLOSER : 1 }, GLIDE));
  }, [enlarged, zoom]);

  function scaledAt(x: number, y: number, factor: number): Zoom {
    'worklet';
    const point = { x: x - frame.width / 2, y: y - frame.height / 2 };
    return heldInFrame(zoomedAbout(zoom.get(), point, factor), picture, frame);
  }

  function reportZoom(): void {
    'worklet';
    scheduleOnRN(onEnlarged, zoom.get().scale > 1);
  }

  const pinch = Gesture.Pinch()
    .onStart(() => swiping.set(false))
    .onChange(({ focalX, focalY, scaleChange }) => zoom.set(scaledAt(focalX, focalY, scaleChange)))
    .onEnd(() => reportZoom());

  const doubleTap = Gesture.Tap()
    .numberOfTaps(2)
    .maxDistance(24)
    .onStart(({ x, y }) => {
      const target = zoom.get().scale > 1 ? WHOLE : scaledAt(x, y, CLOSER);
      zoom.set(withTiming({ ...target }, GLIDE, reportZoom));
    });

  const pan = Gesture.Pan()
    .averageTouches(true)
    .onStart(({ numberOfPointers }) => swiping.set(numberOfPointers === 1 && zoom.get().scale === 1))
    .onChange(({ changeX, changeY, translationX, translationY }) => {
      const { scale, x, y } = zoom.get();
      if (!swiping.get())
        return zoom.set(heldInFrame({ scale, x: x + changeX, y: y + changeY }, picture, frame));
      const sideways = Math.abs(translationX) >= Math.abs(translationY);
      position.set(sideways ? index - translationX / frame.width : index);
      zoom.set({ ...WHOLE, y: sideways ? 0 : Math.max(0, translationY) });
    })
    .onEnd(({ translationX, translationY, velocityX, velocityY }) => {
      const moved = { x: translationX, y: translationY };
      const meaning = swiping.get() && swipeMeaning(moved, { x: velocityX, y: velocityY });
      if (meaning === 'close') return scheduleOnRN(onClose);
      if (meaning === 'next' && index < last) return scheduleOnRN(onIndex, index + 1);
      if (meaning === 'previous' && index > 0) return scheduleOnRN(onIndex, index - 1);
      position.set(withTiming(index, GLIDE));
      if (swiping.get()) zoom.set(withTiming({ ...WHOLE }, GLIDE));
    });

  const row = useAnimatedStyle(() => ({ transform: [{ translateX: -position.get() * frame.width }] }));

  return (
    <GestureDetector gesture={Gesture.Simultaneous(pinch, pan, doubleTap)}>
      <View collapsable={false} style={[frame, { overflow: 'hidden' }]}>
        <Animated.View style={[frame, row]}>
          {images.map(
            (image, place) =>
              Math.abs(place - index) <= 1 && (
                <Slide
                  key={place}
                  image={image}
                  place={place}
                  frame={frame}
                  label={place === index ? label : undefined}
                  zoom={zoom}
                />
              ),
          )}
        </Animated.View>
      </View>
    </GestureDetector>
  );
}

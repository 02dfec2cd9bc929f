import { useEffect, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import Animated, { useAnimatedStyle, useSharedValue } from 'react-native-reanimated';
import type { Bearing } from '@/src/contract/common';
import type { Guides } from '@/src/domain/floorplan/guides';
import { pointerOf, type Marking } from '@/src/domain/floorplan/marking';
import { guidesOf } from '@/src/domain/floorplan/marks';
import type { Overlay } from '@/src/domain/floorplan/placement';
import type { Size } from '@/src/domain/images/sizes';
import { MAX_SCALE } from '@/src/domain/images/zoom';
import { usePlanZoom, type PlanZoom } from '@/src/hooks/floorplan/usePlanZoom';
import { useStageGesture, type StageListeners } from '@/src/hooks/floorplan/useStageGesture';
import { useSize } from '@/src/hooks/useSize';
import { useWheelZoom } from '@/src/hooks/useWheelZoom';
import { Picture } from '../images/Picture';
import { IconButton } from '../ui/Button';
import { Panel } from '../ui/Panel';
import { LiveGuides } from './LiveGuides';
import { PlacedDial } from './PlacedDial';

interface PlanStageProps extends StageListeners {
  overlay: Overlay;
  facing: Bearing | null;
  marking: Marking | null;
}

function ZoomButtons({ plan: { zoom, zoomedBy, settled, settle } }: { plan: PlanZoom }): ReactNode {
  const { t } = useTranslation('images');
  function zoomBy(factor: number): void {
    const next = zoomedBy(zoom.get(), factor, { x: 0, y: 0 });
    zoom.set(next);
    settle(next);
  }
  return (
    <Panel className="absolute bottom-1 right-1 flex-row">
      {settled.scale > 1 && (
        <IconButton
          icon="remove"
          label={t('zoom_out')}
          onPress={() => zoomBy(0.5)}
          className="border-r border-border"
        />
      )}
      <IconButton
        icon="add"
        label={t('zoom_in')}
        disabled={settled.scale >= MAX_SCALE}
        onPress={() => zoomBy(2)}
      />
    </Panel>
  );
}

function Surface({
  overlay,
  facing,
  marking,
  frame,
  ...listeners
}: PlanStageProps & { frame: Size }): ReactNode {
  const { t } = useTranslation('floorplan');
  const { image, rotationDeg, scale, offsetX, offsetY } = overlay;
  const placement = useSharedValue({ rotationDeg, scale, offsetX, offsetY });
  const plan = usePlanZoom(image, frame);
  const { zoom } = plan;
  const gesture = useStageGesture(placement, plan, !!marking, listeners);
  const wheelFrame = useWheelZoom(zoom, plan.zoomedBy, plan.settle);

  useEffect(
    () => placement.set({ rotationDeg, scale, offsetX, offsetY }),
    [placement, rotationDeg, scale, offsetX, offsetY],
  );

  const zoomed = useAnimatedStyle(() => ({
    transform: [{ translateX: zoom.get().x }, { translateY: zoom.get().y }, { scale: zoom.get().scale }],
  }));
  const guides: Guides = marking
    ? { image, sectors: 0, facingDeg: null, outline: marking.spots, pointer: pointerOf(marking, overlay) }
    : guidesOf(overlay, facing);

  return (
    <View ref={wheelFrame} className="absolute inset-0">
      <GestureDetector gesture={gesture}>
        <View accessible role="img" aria-label={t('stage')} collapsable={false} style={{ flex: 1 }}>
          <View pointerEvents="none" className="flex-1 items-center justify-center overflow-hidden">
            <Animated.View testID="plan-picture" style={zoomed}>
              <Picture image={image} size="full" style={plan.picture} />
            </Animated.View>
            <LiveGuides guides={guides} resting={overlay} placement={placement} plan={plan} />
            {!marking && (
              <PlacedDial overlay={overlay} facingDeg={guides.facingDeg} placement={placement} plan={plan} />
            )}
          </View>
        </View>
      </GestureDetector>
      <ZoomButtons plan={plan} />
    </View>
  );
}

/** The plan with the dial on it, or with what is being marked. It fills its parent. */
export function PlanStage(props: PlanStageProps): ReactNode {
  const [frame, measure] = useSize();
  return (
    <View className="flex-1 bg-border/60" onLayout={measure} testID="plan-frame">
      {frame && <Surface {...props} frame={frame} />}
    </View>
  );
}

import { useMemo, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Position } from '@/src/contract/common';
import type { Measurement } from '@/src/contract/survey';
import { tangentPlaneAt } from '@/src/domain/geodesy/enu';
import { unfiledShapes } from '@/src/domain/shapes/recordShapes';
import type { Viewport } from '@/src/domain/shapes/viewport';
import { originFor } from '@/src/domain/survey/origin';
import { useLivePosition } from '@/src/hooks/rtk/useLive';
import { useIsWide } from '@/src/hooks/useTheme';
import { Sketch } from '../shapes/Sketch';
import { Text } from '../ui/Text';

const RING = 30;

/** The pole, as a ring that leaves a marker under it readable. Off the sketch, it waits at the edge. */
function PoleRing({ view, origin }: { view: Viewport; origin: Position }): ReactNode {
  const live = useLivePosition();
  if (!live) return null;
  const { x, y } = view.toSpot(tangentPlaneAt(origin).toEnu({ ...live, h: live.h ?? origin.h }));
  const within = (at: number, size: number): number => Math.min(size, Math.max(0, at)) - RING / 2;
  return (
    <View
      className={`absolute left-0 top-0 rounded-full border-2 ${live.fixed ? 'border-position bg-position/10' : 'border-dashed border-secondary'}`}
      style={{
        width: RING,
        height: RING,
        transform: [{ translateX: within(x, view.width) }, { translateY: within(y, view.height) }],
      }}
    />
  );
}

function withOriginMarked(measurement: Measurement): Measurement {
  const { axis, points } = measurement;
  return axis
    ? { ...measurement, points: [{ ...axis.origin, name: '•', referenceOnly: true }, ...points] }
    : measurement;
}

interface MeasurementSketchProps {
  measurement: Measurement;
  projectOrigin: Position | null;
  /** Also shows where the pole is now. */
  live?: boolean;
}

export function MeasurementSketch({ measurement, projectOrigin, live }: MeasurementSketchProps): ReactNode {
  const { t } = useTranslation('survey');
  const height = useIsWide() ? 320 : 200;
  const origin = originFor(measurement, projectOrigin);
  const shapes = useMemo(
    () => unfiledShapes(withOriginMarked(measurement), projectOrigin),
    [measurement, projectOrigin],
  );
  const count = measurement.points.length;

  return (
    <Sketch dimensioned label={t('sketch', { count })} height={height} shapes={shapes}>
      {(view) =>
        count === 0 ? (
          <View className="absolute inset-0 items-center justify-center px-10">
            <Text variant="small" ink="secondary" className="rounded-lg bg-surface p-2 text-center">
              {t('measure.start')}
            </Text>
          </View>
        ) : (
          live && origin && <PoleRing view={view} origin={origin} />
        )
      }
    </Sketch>
  );
}

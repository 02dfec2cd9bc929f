import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Position } from '@/src/contract/common';
import type { SurveyPoint } from '@/src/contract/survey';
import { tangentPlaneAt } from '@/src/domain/geodesy/enu';
import { fromOffsets, PLANE_ORIGIN, planarAzimuth, type Planar } from '@/src/domain/geodesy/plane';
import { unfiledShapes } from '@/src/domain/shapes/recordShapes';
import type { Viewport } from '@/src/domain/shapes/viewport';
import { sideTurns, type Side } from '@/src/domain/survey/facing';
import { Sketch } from '../shapes/Sketch';
import { Field } from '../ui/Field';
import { Icon } from '../ui/Icon';
import { Touchable } from '../ui/Touchable';

const BUTTON = 44;
/** From the line to the middle of a button, in px. */
const STAND_OFF = 38;
const fractionAlong: Record<Side, number> = { behind: 0, left: 0.5, right: 0.5, ahead: 1 };

interface SideSketchProps<Offered extends Side> {
  label: string;
  from: SurveyPoint;
  to: SurveyPoint;
  /** Points to draw in grey, which help to tell one side from the other. */
  around: readonly SurveyPoint[];
  sides: readonly Offered[];
  /** Where a side leads, once that is known. Its arrow then stands beyond that place. */
  placeOn?(side: Offered): Position | null;
  value: Offered | null;
  onChange(side: Offered): void;
}

/** The line between two points, with an arrow to tap on each side of it. */
export function SideSketch<Offered extends Side>({
  label,
  from,
  to,
  around,
  sides,
  placeOn,
  value,
  onChange,
}: SideSketchProps<Offered>): ReactNode {
  const { t } = useTranslation('survey');
  const others = around.filter(({ id }) => id !== from.id && id !== to.id);
  const points = [...others, from, to].map((point, at) => ({ ...point, referenceOnly: at < others.length }));
  const shapes = unfiledShapes({ type: 'line', points, checks: [], axis: null }, from);
  const plane = tangentPlaneAt(from);
  const end = plane.toEnu(to);

  function anchorOf(side: Offered): Planar {
    const place = placeOn?.(side);
    return place ? plane.toEnu(place) : { e: end.e * fractionAlong[side], n: end.n * fractionAlong[side] };
  }

  function drawSide(view: Viewport, side: Offered): ReactNode {
    const azimuthDeg = planarAzimuth(PLANE_ORIGIN, end) + sideTurns[side];
    const { x, y } = view.toSpot(anchorOf(side));
    const step = fromOffsets({ alongM: STAND_OFF, rightM: 0 }, azimuthDeg);
    const chosen = side === value;
    return (
      <Touchable
        key={side}
        role="radio"
        aria-checked={chosen}
        aria-label={t(`sides.${side as Side}`, { from: from.name, to: to.name })}
        onPress={() => onChange(side)}
        className={`absolute h-11 w-11 items-center justify-center rounded-full border border-primary ${chosen ? 'bg-primary' : 'bg-surface/80'}`}
        style={{ left: x + step.e - BUTTON / 2, top: y - step.n - BUTTON / 2 }}
      >
        <View style={{ transform: [{ rotate: `${azimuthDeg}deg` }] }}>
          <Icon name="arrow-up" size={24} ink={chosen ? 'onPrimary' : 'primary'} />
        </View>
      </Touchable>
    );
  }

  return (
    <Field label={label}>
      <Sketch
        label={t('sketch', { count: points.length })}
        height={260}
        margin={STAND_OFF + BUTTON / 2 + 4}
        shapes={shapes}
        focus={
          sides.some((side) => placeOn?.(side)) ? [PLANE_ORIGIN, end, ...sides.map(anchorOf)] : undefined
        }
      >
        {(view) => (
          <View role="radiogroup" aria-label={label} className="absolute inset-0">
            {sides.map((side) => drawSide(view, side))}
          </View>
        )}
      </Sketch>
    </Field>
  );
}

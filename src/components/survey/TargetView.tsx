import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { RING_COUNT, type Target } from '@/src/domain/survey/guidance';
import type { LiveGuidance } from '@/src/hooks/survey/useGuidance';
import { useLiveValue } from '@/src/hooks/useLiveValue';
import { useTheme } from '@/src/hooks/useTheme';
import { SketchText } from '../shapes/SketchText';
import { Panel } from '../ui/Panel';
import { PoleMarker } from './PoleMarker';

const RESTING_RING_M = 0.1;
const MARGIN = 22;
const rings = Array.from({ length: RING_COUNT }, (_, at) => at + 1);

interface Frame {
  width: number;
  height: number;
  /** The gap between rings, in px and on the ground. */
  gap: number;
  ringM: number;
}

interface Aim {
  kind: Target['kind'];
  toleranceM: number;
}

function ringLabel(ring: number, ringM: number): string {
  const [perMetre, unit] = ringM < 1 ? [100, 'cm'] : ringM < 1000 ? [1, 'm'] : [0.001, 'km'];
  return `${Math.round(ring * ringM * perMetre)}${ring === RING_COUNT ? ` ${unit}` : ''}`;
}

/** What stays still between two changes of scale. */
const Backdrop = memo(function Backdrop({
  width,
  height,
  gap,
  ringM,
  kind,
  toleranceM,
}: Frame & Aim): ReactNode {
  const { t } = useTranslation('survey');
  const { colours } = useTheme();
  const tolerance = (toleranceM / ringM) * gap;
  const top = -height / 2;
  const [left, right] = kind === 'point' ? (['west', 'east'] as const) : (['left', 'right'] as const);
  return (
    <Svg width={width} height={height} viewBox={`${-width / 2} ${top} ${width} ${height}`}>
      <G fill={colours.primary} fillOpacity={0.14}>
        {kind === 'axis' ? (
          <Rect x={-tolerance} y={top} width={2 * tolerance} height={height} />
        ) : (
          <Circle r={tolerance} />
        )}
      </G>
      {rings.map((ring) => (
        <G key={ring}>
          <Circle r={ring * gap} fill="none" stroke={colours.outline} strokeOpacity={0.4} />
          <SketchText x={-ring * gap * Math.SQRT1_2} y={ring * gap * Math.SQRT1_2} fill={colours.secondary}>
            {ringLabel(ring, ringM)}
          </SketchText>
        </G>
      ))}
      <Path
        d={`M0 ${-top}V${top + 24}${kind === 'axis' ? '' : 'M-12 0H12'}`}
        stroke={colours.primary}
        strokeWidth={2}
      />
      <Path d={`M0 ${top + 8}l8 18h-16Z`} fill={colours.primary} />
      <SketchText x={12 - width / 2} y={top + 18} textAnchor="start" fill={colours.secondary}>
        {`← ${t(`ways.${left}`)}`}
      </SketchText>
      <SketchText x={width / 2 - 12} y={top + 18} textAnchor="end" fill={colours.secondary}>
        {`${t(`ways.${right}`)} →`}
      </SketchText>
    </Svg>
  );
});

/** The target from above, with its direction up the screen. */
export function TargetView({ live, ...aim }: Aim & { live: LiveGuidance }): ReactNode {
  const { t } = useTranslation('survey');
  const [width, setWidth] = useState(0);
  const height = Math.round(Math.min(420, Math.max(170, useWindowDimensions().height - 510)));
  const gap = (Math.min(width, height) / 2 - MARGIN) / RING_COUNT;
  const ringM = useLiveValue(live, (guidance) => guidance.ringM) ?? RESTING_RING_M;
  return (
    <Panel>
      <View
        accessible
        role="img"
        aria-label={t('guide.view')}
        style={{ height }}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        {gap > 0 && (
          <View className="absolute inset-0 items-center justify-center">
            <Backdrop width={width} height={height} gap={gap} ringM={ringM} {...aim} />
            <PoleMarker live={live} gap={gap} />
          </View>
        )}
      </View>
    </Panel>
  );
}

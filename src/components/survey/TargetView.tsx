import { memo, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import Svg, { Circle, G, Path, Rect } from 'react-native-svg';
import { toDegrees } from '@/src/domain/geodesy/angles';
import { RING_COUNT, type Guidance, type Target } from '@/src/domain/survey/guidance';
import { useTheme } from '@/src/hooks/useTheme';
import { SketchText } from '../shapes/SketchText';
import { Panel } from '../ui/Panel';

const RESTING_RING_M = 0.1;
const MARGIN = 22;
const HALO = 14;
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

function Canvas({
  width,
  height,
  children,
}: Pick<Frame, 'width' | 'height'> & { children: ReactNode }): ReactNode {
  return (
    <View className="absolute inset-0">
      <Svg width={width} height={height} viewBox={`${-width / 2} ${-height / 2} ${width} ${height}`}>
        {children}
      </Svg>
    </View>
  );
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
    <Canvas width={width} height={height}>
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
    </Canvas>
  );
});

/** The pole, hollow unless it is fixed, and an arrow from it to the target. */
function Pole({
  guidance: { miss, trust, onTarget },
  gap,
  ringM,
  ...size
}: Frame & { guidance: Guidance }): ReactNode {
  const { colours } = useTheme();
  const away = (Math.hypot(miss.alongM, miss.rightM) / ringM) * gap;
  const fixed = trust === 'fixed';
  const ink = onTarget ? colours.success : fixed ? colours.position : colours.secondary;
  return (
    <Canvas {...size}>
      <G transform={`rotate(${toDegrees(Math.atan2(-miss.alongM, miss.rightM)).toFixed(2)})`}>
        {fixed && !onTarget && away > 2.5 * HALO && (
          <Path
            d={`M${away - HALO} 0H8m10 -7l-10 7l10 7`}
            fill="none"
            stroke={colours.warning}
            strokeWidth={3}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
        )}
        <Circle cx={away} r={HALO} fill={ink} fillOpacity={0.22} />
        <Circle
          cx={away}
          r={7}
          fill={fixed ? ink : colours.surface}
          stroke={fixed ? colours.surface : ink}
          strokeWidth={2}
        />
      </G>
    </Canvas>
  );
}

/** The target from above, with its direction up the screen. */
export function TargetView({ guidance, ...aim }: Aim & { guidance: Guidance | null }): ReactNode {
  const [width, setWidth] = useState(0);
  const height = Math.round(Math.min(420, Math.max(170, useWindowDimensions().height - 510)));
  const gap = (Math.min(width, height) / 2 - MARGIN) / RING_COUNT;
  const frame = { width, height, gap, ringM: guidance?.ringM ?? RESTING_RING_M };
  return (
    <Panel aria-hidden>
      <View style={{ height }} onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        {gap > 0 && <Backdrop {...frame} {...aim} />}
        {gap > 0 && guidance && <Pole {...frame} guidance={guidance} />}
      </View>
    </Panel>
  );
}

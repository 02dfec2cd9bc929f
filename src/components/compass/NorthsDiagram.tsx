import type { ReactNode } from 'react';
import Svg, { Circle, G, Path } from 'react-native-svg';
import { sectorPath } from '@/src/domain/compass/drawing';
import { useTheme } from '@/src/hooks/useTheme';

/** The needle beside the true meridian, at their real angle. */
export function NorthsDiagram({ declinationDeg }: { declinationDeg: number | null }): ReactNode {
  const { tint, primary, danger, secondary, surface } = useTheme().colours;
  return (
    <Svg aria-hidden width={96} height={96} viewBox="-50 -50 100 100">
      <Circle r={50} fill={tint} />
      <Path d="M0 44V-44M-4 -39L0 -45L4 -39" fill="none" stroke={primary} strokeWidth={1.5} />
      {declinationDeg !== null && (
        <>
          <Path
            d={sectorPath({ inner: 0, outer: 38 }, Math.min(0, declinationDeg), Math.max(0, declinationDeg))}
            fill={danger}
            opacity={0.2}
          />
          <G transform={`rotate(${declinationDeg})`}>
            <Path d="M0 -38L4.5 0H-4.5Z" fill={danger} />
            <Path d="M0 38L4.5 0H-4.5Z" fill={secondary} />
          </G>
          <Circle r={2} fill={surface} />
        </>
      )}
    </Svg>
  );
}

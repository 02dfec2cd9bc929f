import type { ReactNode } from 'react';
import { View } from 'react-native';
import { toDegrees } from '@/src/domain/geodesy/angles';
import type { Guidance } from '@/src/domain/survey/guidance';
import type { LiveGuidance } from '@/src/hooks/survey/useGuidance';
import { useLiveValue } from '@/src/hooks/useLiveValue';

const HALO_RADIUS = 14;
const ARROW_TIP = 8;
const SHAFT_LENGTH = 100;

const looks = {
  onTarget: { halo: 'bg-success/20', dot: 'border-surface bg-success' },
  fixed: { halo: 'bg-position/20', dot: 'border-surface bg-position' },
  notFixed: { halo: 'bg-secondary/20', dot: 'border-secondary bg-surface' },
};

interface MovedProps {
  live: LiveGuidance;
  by(guidance: Guidance): string;
  children: ReactNode;
}

/** A point that an epoch transforms, with its children centred on it. They are neither laid out nor painted again. */
function Moved({ live, by, children }: MovedProps): ReactNode {
  const transform = useLiveValue(live, by) ?? undefined;
  return (
    <View
      className="absolute h-px w-px items-center justify-center web:will-change-transform"
      style={{ transform }}
    >
      {children}
    </View>
  );
}

/** The pole, hollow unless it is fixed, and an arrow from it to the target. `gap` is the px between two rings. */
export function PoleMarker({ live, gap }: { live: LiveGuidance; gap: number }): ReactNode {
  const away = ({ miss, ringM }: Guidance): number => (Math.hypot(miss.alongM, miss.rightM) / ringM) * gap;
  const look = useLiveValue(live, ({ onTarget, trust }) =>
    onTarget ? 'onTarget' : trust === 'fixed' ? 'fixed' : 'notFixed',
  );
  const clear = useLiveValue(live, (guidance) => away(guidance) > 2.5 * HALO_RADIUS);
  if (!look) return null;

  function stretchShaft(guidance: Guidance): string {
    const length = away(guidance) - HALO_RADIUS - ARROW_TIP;
    return `translateX(${(ARROW_TIP + length / 2).toFixed(1)}px) scaleX(${(length / SHAFT_LENGTH).toFixed(3)})`;
  }

  return (
    <Moved
      live={live}
      by={({ miss }) => `rotate(${toDegrees(Math.atan2(-miss.alongM, miss.rightM)).toFixed(1)}deg)`}
    >
      {look === 'fixed' && clear && (
        <>
          <Moved live={live} by={stretchShaft}>
            <View className="h-[3px] bg-warning" style={{ width: SHAFT_LENGTH }} />
          </Moved>
          <View className="absolute left-2 h-3.5 w-3.5 rotate-45 border-b-[3px] border-l-[3px] border-warning" />
        </>
      )}
      <Moved live={live} by={(guidance) => `translateX(${away(guidance).toFixed(1)}px)`}>
        <View className={`h-7 w-7 items-center justify-center rounded-full ${looks[look].halo}`}>
          <View className={`h-4 w-4 rounded-full border-2 ${looks[look].dot}`} />
        </View>
      </Moved>
    </Moved>
  );
}

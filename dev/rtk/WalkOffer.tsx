import { useAtomValue } from 'jotai';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Pill } from '@/src/components/ui/Pill';
import { Touchable } from '@/src/components/ui/Touchable';
import type { Enu } from '@/src/domain/geodesy/enu';
import type { RtkService } from '@/src/services/rtk';
import { simulatedDevice } from './adapters';
import { useSettings } from './settings';
import type { SimulatedReceiver } from './simulatedReceiver';

const SIDE_M = 10;

/** Anticlockwise round a square whose south-west corner is the site. */
function nextCorner({ e, n, u }: Enu): Enu {
  return { e: n < SIDE_M / 2 ? SIDE_M : 0, n: e < SIDE_M / 2 ? 0 : SIDE_M, u };
}

/** After each capture, one tap carries the simulated pole on, so that an area needs no trip to the panel. */
export function WalkOffer({ rtk, receiver }: { rtk: RtkService; receiver: SimulatedReceiver }): ReactNode {
  const { guided, recording, offset } = useSettings(receiver);
  const { phase } = useAtomValue(rtk.capturer.stateAtom);
  const device = useAtomValue(rtk.live.device);
  if (phase !== 'passed' || !guided || recording || device?.id !== simulatedDevice.id) return null;

  function walk(): void {
    receiver.set({ offset: nextCorner(offset) });
    rtk.capturer.cancel();
  }

  return (
    <View className="absolute right-7 top-[22%]">
      <Touchable onPress={walk} className="min-h-16 justify-center">
        <Pill tone="warning" icon="walk" label="Walk to the next corner" className="border border-warning" />
      </Touchable>
    </View>
  );
}

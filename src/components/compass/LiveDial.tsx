import { atom, useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { DialDesign } from '@/src/domain/compass/dial';
import type { LiveFacing } from '@/src/hooks/compass/useLiveFacing';
import { Dial, DialFacing } from './Dial';
import { Live } from './Live';

interface LiveDialProps {
  live: LiveFacing;
  design: DialDesign;
  size: number;
}

/** With no reading, the dial fades and loses its needle and pointer, so that it cannot be read by mistake. */
export function LiveDial({
  live: { facingAtom, heading, needleDeg },
  design,
  size,
}: LiveDialProps): ReactNode {
  const reads = useAtomValue(useMemo(() => atom((get) => get(facingAtom) !== null), [facingAtom]));
  return (
    <View style={{ opacity: reads ? 1 : 0.3 }}>
      <Dial
        size={size}
        design={design}
        heading={heading}
        needleDeg={reads ? needleDeg : null}
        crossHair={reads}
      >
        <Live of={facingAtom}>
          {(facing) => facing && <DialFacing design={design} degrees={facing.degrees} />}
        </Live>
      </Dial>
    </View>
  );
}

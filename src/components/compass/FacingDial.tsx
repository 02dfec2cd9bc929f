import { atom, useAtomValue } from 'jotai';
import { useMemo, type ReactNode } from 'react';
import { View } from 'react-native';
import type { ShownFacing } from '@/src/hooks/compass/useShownFacing';
import { DialBody, DialFacing, type DialBodyProps } from './DialBody';
import { Live } from './Live';

interface FacingDialProps extends Pick<DialBodyProps, 'design' | 'size' | 'turn'> {
  shown: ShownFacing;
}

/** With no reading, the dial fades and loses its needle and pointer, so that it cannot be read by mistake. */
export function FacingDial({ shown: { facingAtom, needleDeg }, ...body }: FacingDialProps): ReactNode {
  const reads = useAtomValue(useMemo(() => atom((get) => get(facingAtom) !== null), [facingAtom]));
  return (
    <View style={{ opacity: reads ? 1 : 0.3 }}>
      <DialBody {...body} needleDeg={reads ? needleDeg : null} crossHair={reads}>
        <Live of={facingAtom} turn={1}>
          {(facing) => facing && <DialFacing design={body.design} degrees={facing.degrees} />}
        </Live>
      </DialBody>
    </View>
  );
}

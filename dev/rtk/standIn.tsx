import { useContext, type ReactNode } from 'react';
import { AccountContext } from '@/src/hooks/useServices';
import type { Adapters } from '@/src/services/features';
import type { StandIn } from '../standIn';
import { simulatedDevice, withSimulators } from './adapters';
import { CasterControls, ReceiverControls } from './RtkControls';
import { createSimulatedCaster } from './simulatedCaster';
import { createSimulatedReceiver } from './simulatedReceiver';
import { WalkOffer } from './WalkOffer';

export function rtkStandIn(real: Adapters): StandIn {
  const receiver = createSimulatedReceiver();
  const caster = createSimulatedCaster();

  function Controls(): ReactNode {
    const account = useContext(AccountContext);
    return (
      account && (
        <>
          <ReceiverControls rtk={account.rtk} receiver={receiver} />
          <CasterControls rtk={account.rtk} caster={caster} />
        </>
      )
    );
  }

  function Shortcut(): ReactNode {
    const account = useContext(AccountContext);
    return account && <WalkOffer rtk={account.rtk} receiver={receiver} />;
  }

  return {
    adapters: { rtk: withSimulators(real.rtk, receiver, caster) },
    Controls,
    Shortcut,
    handles: { receiver: { ...receiver, device: simulatedDevice }, caster },
  };
}

import type { ReactNode } from 'react';
import { createApp } from '@/app/createApp';
import { createServices, type Services } from '@/src/services/createServices';
import type { Adapters } from '@/src/services/features';
import { compassStandIn } from './compass/standIn';
import { membershipStandIn } from './membership/standIn';
import { rtkStandIn } from './rtk/standIn';
import { SimulatorPanel } from './SimulatorPanel';

export interface DevApp {
  App(): ReactNode;
  simulator: { services: Services } & Record<string, object>;
}

/** The real app, with stand-ins handed in at its outermost edge. */
export function createDevApp(real: Adapters): DevApp {
  const standIns = [rtkStandIn(real), compassStandIn(real), membershipStandIn(real)];
  const services = createServices(Object.assign({}, real, ...standIns.map(({ adapters }) => adapters)));
  return {
    App: createApp(services, <SimulatorPanel standIns={standIns} />),
    simulator: Object.assign({ services }, ...standIns.map(({ handles }) => handles)),
  };
}

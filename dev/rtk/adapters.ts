import { CodedError } from '@/src/domain/errors';
import type { RtkAdapters } from '@/src/services/rtk';
import { newDevice } from '@/src/services/rtk/devices';
import type { SecretStore } from '@/src/services/storage/secretStore';
import type { SimulatedCaster } from './simulatedCaster';
import type { SimulatedReceiver } from './simulatedReceiver';
import { SIMULATED_CASTER, SIMULATED_RECEIVER } from './site';

export const simulatedDevice = newDevice('ble', SIMULATED_RECEIVER);

const needsPhone = (): Promise<never> => Promise.reject(new CodedError('rtk.needs_phone'));

/** A browser keeps no caster's password, so there it lasts until the page is loaded again. */
function passwordsInMemory(): SecretStore {
  const passwords = new Map<string, string>();
  return {
    get: async (key) => passwords.get(key) ?? null,
    set: async (key, password) => void passwords.set(key, password),
    remove: async (key) => void passwords.delete(key),
  };
}

/** Puts the simulated receiver and caster beside whatever the platform can really reach. */
export function withSimulators(
  { receivers, casters }: RtkAdapters,
  receiver: SimulatedReceiver,
  caster: SimulatedCaster,
): RtkAdapters {
  const { ble } = receivers;
  const isSimulated = (address: string): boolean => address === SIMULATED_RECEIVER.address;
  return {
    receivers: {
      ...receivers,
      ble: {
        async prepare(address) {
          if (!isSimulated(address)) await ble?.prepare?.(address);
        },
        async scan(onFound, signal) {
          onFound(SIMULATED_RECEIVER);
          await ble?.scan?.(onFound, signal);
        },
        open: (address, user) =>
          isSimulated(address) ? receiver.open(user) : (ble?.open ?? needsPhone)(address, user),
      },
    },
    casters: {
      passwords: casters?.passwords ?? passwordsInMemory(),
      openSocket: (endpoint, user) =>
        endpoint.host === SIMULATED_CASTER.host
          ? caster.open(user)
          : (casters?.openSocket ?? needsPhone)(endpoint, user),
    },
  };
}

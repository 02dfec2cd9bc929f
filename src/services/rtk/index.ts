import type { AccountCore } from '../core';
import { createCapturer, type Capturer } from './capture';
import type { RtkAdapters } from './context';
import { createDevices, type Devices } from './devices';
import { createLiveAtoms, type LiveAtoms } from './live';
import { createProfiles, type Profiles } from './profiles';

export type { RtkAdapters };

export interface RtkService extends Pick<RtkAdapters, 'receivers'> {
  live: LiveAtoms;
  devices: Devices;
  profiles: Profiles;
  capturer: Capturer;
}

export function createRtkService(account: AccountCore, adapters: RtkAdapters): RtkService {
  const context = { ...account, ...adapters, live: createLiveAtoms(account.saved) };
  return {
    receivers: adapters.receivers,
    live: context.live,
    devices: createDevices(context),
    profiles: createProfiles(context),
    capturer: createCapturer(context),
  };
}

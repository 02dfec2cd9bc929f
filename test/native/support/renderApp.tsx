import { randomUUID } from 'node:crypto';
import { afterEach, jest } from '@jest/globals';
import { act, configure, render, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { Linking } from 'react-native';
import { createDevApp } from '@/dev/createDevApp';
import { deviceAdapters } from '@/src/services/deviceAdapters';
import { openShelf } from '@/src/services/storage/shelf';
import { memoryAdapters } from '@/test/support/coreAdapters';

configure({ asyncUtilTimeout: 60_000 });
axios.defaults.adapter = () => Promise.reject(new Error('These tests have no network'));

let running;
afterEach(() => act(async () => running?.session.signOut()));

/** The whole app with its stand-ins, signed in and offline. `open('compass')` follows a link. */
export async function renderApp({ signedIn = true, staff = false } = {}) {
  const core = memoryAdapters('http://127.0.0.1');
  if (signedIn) {
    const user = {
      id: randomUUID(),
      phone: '+8613700000000',
      nickname: 'Ziwu BCDF',
      avatar: null,
      staff,
      createdAt: new Date().toISOString(),
    };
    await openShelf(core.storage, 'device/').write(['auth.user', user]);
    await core.secrets.set(`token.${user.id}`, 'token');
  }

  let follow;
  jest.spyOn(Linking, 'addEventListener').mockImplementation((_type, listener) => {
    follow = listener;
    return { remove: () => undefined };
  });

  const { App, simulator } = createDevApp({ ...deviceAdapters(), core });
  running = simulator.services;
  render(<App />);
  await waitFor(() => {
    if (!follow) throw new Error('The app has not opened');
  });
  await act(async () => undefined);

  return {
    simulator,
    core,
    account: running.state.get(running.session.accountAtom),
    open: (path) => act(async () => follow({ url: `ziwu://${path}` })),
  };
}

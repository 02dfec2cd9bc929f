import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { createInterface } from 'node:readline';
import { afterAll, expect, jest, test } from '@jest/globals';
import { findFocusedRoute, getStateFromPath } from '@react-navigation/native';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import axios from 'axios';
import { screens, tabs } from '@/app/navigation/features';
import { linking } from '@/app/navigation/linking';
import { testLogins } from '@/dev/auth/logins';
import { stopsOf } from '../support/tour/stops';
import { renderApp } from './support/renderApp';

jest.mock('expo-camera', () => {
  const allow = async () => ({ granted: true, status: 'granted' });
  return {
    CameraView: 'CameraView',
    Camera: { requestCameraPermissionsAsync: allow, getCameraPermissionsAsync: allow },
  };
});
jest.mock('expo-image', () => {
  const { useEffect, useEffectEvent } = jest.requireActual('react');
  function Image({ onLoad }) {
    const arrive = useEffectEvent(() => onLoad?.());
    useEffect(() => void arrive(), []);
    return null;
  }
  return { Image };
});

const routeOf = (path) => findFocusedRoute(getStateFromPath(path, linking.config)).name;

test('the tour stops at every registered screen', () => {
  const visited = stopsOf({}).map(([path]) => routeOf(path));
  const registered = [...tabs.map(({ name }) => name), ...screens.map(([name]) => name)];
  expect(registered.filter((name) => !visited.includes(name))).toEqual([]);
});

let server;
afterAll(() => (server?.kill() ? once(server, 'exit') : undefined));

/** The presets replace globals that the server needs, so it has a process of its own. Resolves to the tour's ids. */
async function serveSamples() {
  server = spawn(process.execPath, ['--import', 'tsx', 'test/e2e/support/serve.ts', '--api-only'], {
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  for await (const line of createInterface(server.stdout)) {
    const [, origin, ids] = line.match(/^Serving (\S+) with (.+)/) ?? [];
    if (!origin) continue;
    const overHttp = jest.requireActual('axios/dist/node/axios.cjs').getAdapter('http');
    axios.defaults.adapter = (request) => overHttp({ ...request, baseURL: `${origin}/api`, proxy: false });
    return JSON.parse(ids);
  }
  throw new Error('The server did not start');
}

async function signIn({ state, session }) {
  const { phone } = testLogins.member;
  const { challengeId } = await session.requestCode({ phone });
  const { data } = await axios.get('/dev/last-code', { params: { phone } });
  await act(() => session.signIn({ challengeId, code: data.code }));
  const account = state.get(session.accountAtom);
  await act(() => account.sync.now());
  return account;
}

/** A browser draws a string wherever it stands. A phone refuses one outside a `Text`. */
const strayStringsIn = ({ type, children }) =>
  (children ?? []).flatMap((child) =>
    typeof child !== 'string' ? strayStringsIn(child) : /Text/.test(type) ? [] : [child],
  );

test('every screen mounts with a full account, and logs no error', async () => {
  const ids = await serveSamples();
  const { open, simulator } = await renderApp({ signedIn: false });
  const { queries } = await signIn(simulator.services);
  const faults = [];
  let place;
  jest.spyOn(console, 'error').mockImplementation((...said) => {
    // Replies and sensors come when they will.
    if (!/act\(/.test(said[0])) faults.push(`/${place}: ${said.join(' ').slice(0, 500)}`);
  });

  const settle = () =>
    waitFor(() => {
      expect(queries.isFetching()).toBe(0);
      expect(screen.queryAllByLabelText('Loading').length).toBe(0);
    });
  const pressLast = (buttons) => act(async () => buttons.slice(-1).forEach((last) => fireEvent.press(last)));

  for (const [path, ...labels] of stopsOf(ids)) {
    place = path;
    await open(path);
    await settle();
    for (const label of labels) {
      await pressLast(await screen.findAllByRole('button', { name: label }));
      await settle();
    }
    const dead = screen.queryAllByText(/^(Nothing here|This could not be opened|The server .*)$/);
    if (dead.length > 0 !== (routeOf(path) === 'Missing'))
      faults.push(`/${path}: ${dead[0]?.props.children}`);
    faults.push(
      ...[screen.toJSON()]
        .flat()
        .flatMap(strayStringsIn)
        .map((text) => `/${path}: stray “${text}”`),
    );
    await pressLast(screen.queryAllByText('Cancel'));
    await pressLast(screen.queryAllByLabelText('Close'));
    await pressLast(screen.queryAllByLabelText('Back'));
  }
  expect(faults).toEqual([]);
});

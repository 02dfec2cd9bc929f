import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { useKeepAwake } from 'expo-keep-awake';
import { SITE } from '@/dev/rtk/site';
import { areaInMuSetting } from '@/src/services/settings';
import { aBuilding, aProject } from '@/test/support/rows';
import { anAxis, aRecord, somePoints, SQUARE } from '@/test/support/survey';
import { makeMember } from './support/membership';
import { renderApp } from './support/renderApp';

jest.mock('expo-keep-awake', () => ({ ...jest.requireActual('expo-keep-awake'), useKeepAwake: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => undefined),
}));

const press = async (name, role = 'button') =>
  fireEvent.press(await screen.findByRole(role, { name, disabled: false }));
const layOut = async (name) =>
  fireEvent(await screen.findByLabelText(name), 'layout', { nativeEvent: { layout: { width: 358 } } });

async function onSite() {
  const app = await renderApp();
  const { account, simulator } = app;
  const moveTo = (e, n) => act(async () => simulator.receiver.set({ offset: { e, n, u: 0 } }));
  const connect = () =>
    act(async () => {
      simulator.receiver.set({ speed: 4, guided: false });
      await account.rtk.devices.connect({ ...simulator.receiver.device, poleHeightM: 1.8 });
    });
  const projectId = await act(() => account.store.create('project', aProject({ origin: SITE })));
  const buildingId = await act(() => account.store.create('building', aBuilding({ projectId })));
  const addRecord = (fields) =>
    act(() => account.store.create('record', aRecord({ buildingId, ...fields }, SITE)));
  return { ...app, buildingId, connect, moveTo, addRecord };
}

test('Measure keeps the display on, and captures and saves a point', async () => {
  const { open, connect, moveTo, account, buildingId } = await onSite();
  await open('measure');
  await layOut(/^Sketch/);
  expect(useKeepAwake).toHaveBeenCalled();

  await moveTo(3, 4);
  await connect();
  await press('Capture');
  await press('Save');
  expect(await screen.findByText('Saved as Area 1')).toBeOnTheScreen();
  expect(account.store.rows.list('record', buildingId)).toMatchObject([
    { points: [{ e: expect.closeTo(3), n: expect.closeTo(4) }] },
  ]);
});

test('Stake-out leads to a saved axis, and pulses once on arrival', async () => {
  const { open, connect, moveTo, addRecord } = await onSite();
  const [origin, ...points] = somePoints(SQUARE, SITE);
  await open(`records/${await addRecord({ type: 'stakeout', points, axis: anAxis(0, origin) })}`);
  await press('Stake this axis again');
  await layOut('The pole and the target, from above');
  await moveTo(0.124, 5);
  await connect();
  expect(await screen.findByText('Move left 12.4 cm')).toBeOnTheScreen();
  jest.mocked(notificationAsync).mockClear();

  await moveTo(0.01, 5);
  await screen.findByText('On the axis');
  await moveTo(-0.01, 5);
  await screen.findByText('1.0 cm left');
  expect(notificationAsync).toHaveBeenCalledTimes(1);
});

test('a record shows its area in mu once Settings asks for it', async () => {
  const { open, account, addRecord } = await onSite();
  await open(`records/${await addRecord()}`);
  await screen.findByText('100.0 m²');
  expect(screen.queryByText('0.150 mu')).toBeNull();
  await act(() => account.settings.set(areaInMuSetting, true));
  expect(screen.getByText('0.150 mu')).toBeOnTheScreen();
});

test('a facing from two points is saved with its source and uncertainty', async () => {
  const { open, account, buildingId, addRecord } = await onSite();
  await makeMember(account);
  await addRecord();
  await open(`buildings/${buildingId}/facing`);
  await layOut(/^Sketch/);
  await press('Right of P1 to P2', 'radio');
  await press('Save as the building’s facing');
  await waitFor(() =>
    expect(account.store.rows.get('building', buildingId).facing).toMatchObject({
      degrees: expect.closeTo(180),
      north: 'true',
      source: 'rtk',
      uncertaintyDeg: expect.closeTo(0.08),
    }),
  );
});

import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import gcoord from 'gcoord';
import { Modal, Platform } from 'react-native';
import { aBuilding, aProject } from '../support/rows';
import { aPoint, aRecord, ORIGIN } from '../support/survey';
import { renderApp } from './support/renderApp';

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { extra: { hasGoogleMapsKey: true } } },
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

function shifted({ lat, lon }) {
  const [longitude, latitude] = gcoord.transform([lon, lat], gcoord.WGS84, gcoord.GCJ02);
  return { latitude, longitude };
}

test('a project and a building are made with their suggested names', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Projects' }));
  await press('New project');
  await press('Create');
  await press('New building');
  await press('Create');
  expect(await screen.findByRole('heading', { name: 'Building 1' })).toBeOnTheScreen();
  expect(await screen.findByText('In Project 1')).toBeOnTheScreen();
});

test("the plan shows until the phone's map has loaded, which draws in GCJ-02 and opens a tapped area", async () => {
  const { open, account } = await renderApp();
  await act(async () => {
    const projectId = await account.store.create('project', aProject({ origin: ORIGIN }));
    const buildingId = await account.store.create('building', aBuilding({ projectId }));
    await account.store.create('record', aRecord({ buildingId, name: 'Yard' }));
  });
  await open('map');
  fireEvent(await screen.findByTestId('map-frame'), 'layout', {
    nativeEvent: { layout: { width: 360, height: 600 } },
  });
  expect(await screen.findByLabelText('Site plan')).toBeOnTheScreen();

  const map = screen.UNSAFE_getByType('MapView');
  fireEvent(map, Platform.OS === 'ios' ? 'mapReady' : 'mapLoaded');
  expect(await screen.findByLabelText('Street map')).toBeOnTheScreen();
  const [corner] = screen.UNSAFE_getByType('Polygon').props.coordinates;
  expect(corner.longitude).toBeCloseTo(shifted(ORIGIN).longitude, 7);

  fireEvent.press(map, { nativeEvent: { coordinate: shifted(aPoint([5, 5])) } });
  expect(await screen.findByRole('heading', { name: 'Yard' })).toBeOnTheScreen();
});

test('a sheet and the question over it close together, and on iOS neither is a modal', async () => {
  const { open } = await renderApp();
  await open('projects');
  await press('New project');
  fireEvent.changeText(await screen.findByLabelText('Project name'), 'North courtyard');
  // `press` would wait for the handler, which waits for the answer.
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  const discard = await screen.findByRole('button', { name: 'Discard' });
  expect(screen.UNSAFE_queryAllByType(Modal).length).toBe(Platform.OS === 'ios' ? 0 : 2);

  fireEvent.press(discard);
  await waitFor(() =>
    expect(screen.queryAllByLabelText('Project name', { includeHiddenElements: true }).length).toBe(0),
  );
});

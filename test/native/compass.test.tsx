import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Camera } from 'expo-camera';
import { Linking, PixelRatio } from 'react-native';
import { captureRef } from 'react-native-view-shot';
import { aBuilding, aProject } from '../support/rows';
import { standInForManipulator } from './support/manipulator';
import { renderApp } from './support/renderApp';

jest.mock('expo-camera', () => {
  const { useEffect, useEffectEvent, useImperativeHandle } = jest.requireActual('react');
  function CameraView({ ref, onCameraReady }) {
    const start = useEffectEvent(onCameraReady);
    useImperativeHandle(ref, () => ({ takePictureAsync: async () => ({ uri: 'file:///cache/shot.jpg' }) }));
    useEffect(() => start(), []);
    return null;
  }
  return {
    CameraView,
    Camera: { requestCameraPermissionsAsync: jest.fn(), getCameraPermissionsAsync: jest.fn() },
  };
});
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: async () => new ArrayBuffer(32),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));

const press = async (name, role = 'button') =>
  fireEvent.press((await screen.findAllByRole(role, { name })).at(-1));

async function withBuilding() {
  const app = await renderApp();
  const { store } = app.account;
  const projectId = await act(() => store.create('project', aProject()));
  const buildingId = await act(() => store.create('building', aBuilding({ projectId })));
  return { ...app, readings: () => store.rows.list('reading', buildingId) };
}

test('a reading from true north is locked, saved and opened', async () => {
  const { open, readings } = await withBuilding();
  await open('compass');
  expect(await screen.findByText('Leaning toward Zi · slight, 2.4°')).toBeOnTheScreen();
  await press('Lock');
  await press('True', 'radio');
  fireEvent.changeText(await screen.findByLabelText('Declination'), '7°W');
  await press('Back');
  expect(await screen.findByText('5.6° true')).toBeOnTheScreen();

  await press('Save');
  await screen.findByText('Save reading');
  fireEvent.press(screen.getAllByRole('button', { name: 'Save' })[0]);
  await waitFor(() => expect(readings()).toHaveLength(1));
  await open(`readings/${readings()[0].id}`);
  expect(await screen.findByText('12.6° magnetic')).toBeOnTheScreen();
});

test('a refused camera leads to the settings, and on return takes a photo at full size', async () => {
  const { account, open, readings } = await withBuilding();
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  standInForManipulator();
  Camera.requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  Camera.getCameraPermissionsAsync.mockResolvedValue({ granted: true });
  await open('compass/camera');
  await press('Open settings');
  expect(openSettings).toHaveBeenCalled();
  await act(async () => account.state.set(account.foregroundAtom, false));
  await act(async () => account.state.set(account.foregroundAtom, true));

  let capturedWidth;
  captureRef.mockImplementation(async ({ current }) => {
    capturedWidth = current.props.style.width * PixelRatio.get();
    return '/cache/burned.jpg';
  });
  await press('Looking at the front', 'radio');
  await press('Take photo');
  fireEvent(await screen.findByTestId('unburned-photo', { includeHiddenElements: true }), 'load');
  await waitFor(() => expect(readings()).toHaveLength(1));
  expect(capturedWidth).toBe(2560);
  expect(readings()[0]).toMatchObject({ facing: { mountain: '丁' }, image: { width: 2560, height: 1920 } });
});

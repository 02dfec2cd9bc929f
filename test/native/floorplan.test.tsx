import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getDocumentAsync } from 'expo-document-picker';
import { File, Paths } from 'expo-file-system';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { captureRef } from 'react-native-view-shot';
import PdfPage from '@/src/components/floorplan/PdfPage';
import { aBuilding, aProject } from '../support/rows';
import { standInForManipulator } from './support/manipulator';
import { renderApp } from './support/renderApp';

jest.mock('expo-document-picker', () => ({ getDocumentAsync: jest.fn() }));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));
jest.mock('expo-crypto', () => ({
  ...jest.requireActual('expo-crypto'),
  digest: async () => new ArrayBuffer(32),
}));
jest.mock('react-native-view-shot', () => ({ captureRef: jest.fn() }));
// Jest has no web view. The browser flows run what is inside it.
jest.mock('@/src/components/floorplan/PdfPage', () => ({ __esModule: true, default: jest.fn(() => null) }));

async function press(name) {
  const buttons = await screen.findAllByRole('button', { name });
  await act(async () => fireEvent.press(buttons.at(-1)));
}

const webView = () => PdfPage.mock.lastCall[0];

test('a page of a PDF is turned by its front wall, saved and shared', async () => {
  const { account, open } = await renderApp();
  const { store, images, floorplan } = account;
  const facing = { degrees: 170, north: 'true', declinationDeg: -5, source: 'typed', uncertaintyDeg: null };
  const projectId = await act(() => store.create('project', aProject()));
  const buildingId = await act(() => store.create('building', aBuilding({ projectId, facing })));
  const file = new File(Paths.cache, 'plan.pdf');
  file.write('%PDF');
  getDocumentAsync.mockResolvedValue({ assets: [{ uri: file.uri, name: 'plan.pdf' }] });
  standInForManipulator();

  await open('floor-plans');
  await press('Choose a file');
  await waitFor(() => expect(PdfPage).toHaveBeenCalled());
  expect(await webView().locate()).toBe('data:application/pdf;base64,JVBERg==');
  await act(() => webView().onShown(1, 1));
  await press('Use this page');
  expect(webView().chosen).toBe(true);
  await act(() => webView().onPicture('data:image/jpeg;base64,AAAA'));

  const layout = { width: 400, height: 300 };
  fireEvent(await screen.findByTestId('plan-frame'), 'layout', { nativeEvent: { layout } });
  await press('Front wall');
  for (const x of [50, 350])
    await act(async () =>
      fireGestureHandler(
        getByGestureTestId('plan-tap'),
        [State.BEGAN, State.ACTIVE, State.END].map((state) => ({ state, x, y: 250 })),
      ),
    );
  expect(await screen.findByText('Magnetic north at 5.0° · Decl. −5.0°')).toBeOnTheScreen();
  await press('Apply');
  await press('Save');
  await screen.findByText('Saved');
  expect(store.rows.list('overlay', buildingId)).toMatchObject([
    { rotationDeg: 5, north: 'magnetic', offsetX: 2000, offsetY: 1500, image: { width: 4000 } },
  ]);

  jest.spyOn(images, 'read').mockResolvedValue({ mimeType: 'image/jpeg' });
  const share = jest.spyOn(floorplan, 'sharePicture').mockResolvedValue();
  captureRef.mockResolvedValue('/cache/burned.jpg');
  await press('Share');
  fireEvent(await screen.findByTestId('unburned-photo', { includeHiddenElements: true }), 'load');
  await waitFor(() =>
    expect(share).toHaveBeenCalledWith(
      'North courtyard · Main hall · Floor plan 1',
      'file:///cache/burned.jpg',
    ),
  );
});

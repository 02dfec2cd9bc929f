import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { launchImageLibraryAsync, requestCameraPermissionsAsync } from 'expo-image-picker';
import { useState } from 'react';
import { Linking } from 'react-native';
import { AttachmentStrip } from '@/src/components/images/AttachmentStrip';
import { Gallery } from '@/src/components/images/Gallery';
import { ImageViewer } from '@/src/components/images/ImageViewer';
import { PickSheet } from '@/src/components/images/PickSheet';
import { standInForManipulator } from './support/manipulator';
import { renderApp } from './support/renderApp';

jest.mock('expo-image-picker', () => ({
  launchImageLibraryAsync: jest.fn(),
  requestCameraPermissionsAsync: jest.fn(),
}));
jest.mock('expo-image-manipulator', () => ({
  ...jest.requireActual('expo-image-manipulator'),
  ImageManipulator: { manipulate: jest.fn() },
}));
// The image components have no screen of their own, so the test adds one to the app.
jest.mock('@/app/home', () => {
  const { home } = jest.requireActual('@/app/home');
  return { home: { ...home, screens: { ...home.screens, Album: { path: 'album', component: MockAlbum } } } };
});

function MockAlbum() {
  const [images, setImages] = useState([]);
  const [picking, setPicking] = useState(true);
  const [index, setIndex] = useState(null);
  return (
    <>
      <Gallery images={images} onOpen={setIndex} />
      <AttachmentStrip
        images={images}
        onRemove={(image) => setImages(images.filter((other) => other !== image))}
      />
      {picking && <PickSheet title="Add" limit={9} onPicked={setImages} onClose={() => setPicking(false)} />}
      {index !== null && (
        <ImageViewer images={images} index={index} onIndex={setIndex} onClose={() => setIndex(null)} />
      )}
    </>
  );
}

async function renderAlbum() {
  const { account, open } = await renderApp();
  await open('album');
  return account;
}

async function press(name) {
  const button = await screen.findByRole('button', { name });
  await act(async () => void fireEvent.press(button));
}

test('pictures from the library are shrunk, kept offline, viewed and removed', async () => {
  const saved = standInForManipulator();
  launchImageLibraryAsync.mockResolvedValue({
    assets: [
      { uri: 'file:///door.heic', mimeType: 'image/heic' },
      { uri: 'file:///plan.png', mimeType: 'image/png' },
    ],
  });
  const account = await renderAlbum();
  await press('Choose from photos');
  await press('Picture 1 of 2');
  expect(saved).toEqual([
    { format: 'jpeg', width: 2560, height: 1920 },
    { format: 'webp', width: 2560, height: 1920 },
  ]);
  expect(account.state.get(account.images.backlogAtom).unsent).toBe(2);

  await press('Zoom in');
  await press('Next picture');
  expect(screen.getByText('2 / 2')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Zoom in' })).toBeOnTheScreen();
  await press('Close');
  await press('Remove picture 1');
  expect(screen.getByRole('button', { name: 'Picture 1 of 1' })).toBeOnTheScreen();
});

test('a denied camera is explained, with the way to the settings', async () => {
  requestCameraPermissionsAsync.mockResolvedValue({ granted: false });
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  await renderAlbum();
  await press('Take a photo');
  expect(await screen.findByText('Camera access is off')).toBeOnTheScreen();
  await press('Open settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

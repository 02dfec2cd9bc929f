import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { renderApp } from './support/renderApp';

jest.mock('react-native-ble-plx', () => ({
  BleManager: class {
    onStateChange(listener) {
      void Promise.resolve('Unauthorized').then(listener);
      return { remove: () => undefined };
    }
  },
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('RTK Connect explains a refused Bluetooth permission, connects, and takes the receiver’s own tip', async () => {
  jest.spyOn(PermissionsAndroid, 'requestMultiple').mockResolvedValue({ BLUETOOTH_SCAN: 'never_ask_again' });
  const { open, account, simulator } = await renderApp();
  await open('rtk');
  await press('I understand');
  expect(await screen.findByRole('button', { name: 'Open settings' })).toBeOnTheScreen();
  expect(screen.queryAllByText(/Bluetooth Classic receiver/)).toHaveLength(Platform.OS === 'android' ? 1 : 0);

  await press('Add a network receiver');
  fireEvent.changeText(await screen.findByLabelText('Host'), 'rover.test:2948');
  expect(await screen.findByDisplayValue('2948')).toBeOnTheScreen();
  await press('Cancel');

  await act(() => account.rtk.devices.connect(simulator.receiver.device));
  expect(await screen.findByText('RTK fixed')).toBeOnTheScreen();
  await press(/Pole height/);
  fireEvent.press(await screen.findByRole('switch'));
  await press('Save');
  await waitFor(() => expect(account.state.get(account.rtk.live.device).poleHeightM).toBe(0));
});

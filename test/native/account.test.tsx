import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { unzipSync } from 'fflate';
import { aProject } from '@/test/support/rows';
import { renderApp } from './support/renderApp';

const press = async (name, role = 'button') => fireEvent.press(await screen.findByRole(role, { name }));

test('a nickname that cannot be sent stays in its field', async () => {
  const { open } = await renderApp();
  await open('me');
  await press(/Ziwu BCDF/);
  await press(/Nickname/);
  fireEvent.changeText(await screen.findByLabelText('Nickname'), '罗盘匠');
  await press('Save');
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('罗盘匠')).toBeOnTheScreen();
});

test('Settings, Change phone and the licences open offline', async () => {
  const { open } = await renderApp();
  await open('settings');
  await press('Cinnabar', 'radio');
  expect(await screen.findByRole('radio', { name: 'Cinnabar', checked: true })).toBeOnTheScreen();
  expect(await screen.findByText('Clear cache')).toBeOnTheScreen();
  await open('profile/phone');
  expect(await screen.findByText(/send a code to \+86 137 0000 0000/)).toBeOnTheScreen();
  await open('about');
  await press(/Licences/);
  await press(/World Magnetic Model/);
  expect(await screen.findByText(/^Permission is hereby granted/)).toBeOnTheScreen();
});

test('unsent work can be downloaded, and removing it takes a second answer', async () => {
  const { open, account, core } = await renderApp();
  await act(() => account.store.create('project', aProject()));
  jest.spyOn(account.api, 'send').mockResolvedValueOnce({ images: [] });
  await open('my-data');
  await press('Download');
  await waitFor(() => expect(core.shared).toHaveLength(1));
  expect(Object.keys(unzipSync(core.shared[0].content))).toContain('device.json');

  await press('Remove from this device');
  await press('Remove anyway');
  await waitFor(() => expect([...core.storage.items].join()).not.toContain(account.userId));
});

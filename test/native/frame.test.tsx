import { expect, test } from '@jest/globals';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { renderApp } from './support/renderApp';

test('Sign-in says when the server cannot be reached, and keeps the number', async () => {
  await renderApp({ signedIn: false });
  fireEvent.press(await screen.findByRole('button', { name: 'Skip' }));
  fireEvent.changeText(await screen.findByLabelText('Phone number'), '138 0013 8000');
  fireEvent.press(screen.getByRole('button', { name: 'Send code' }));
  expect(await screen.findByText(/cannot be reached/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('138 0013 8000')).toBeOnTheScreen();
});

test('a signed-in app opens on Home with no network, and follows links', async () => {
  const { open } = await renderApp();
  expect(await screen.findByText('Tools')).toBeOnTheScreen();
  await open('no/such/page');
  expect(await screen.findByText('Nothing here')).toBeOnTheScreen();
});

test('closing a sheet asks before typed text is lost', async () => {
  await renderApp();
  fireEvent.press(await screen.findByRole('tab', { name: 'Projects' }));
  fireEvent.press(await screen.findByRole('button', { name: 'New project' }));
  fireEvent.changeText(await screen.findByLabelText('Project name'), 'Pine ridge');
  fireEvent.press(screen.getByRole('button', { name: 'Close' }));
  fireEvent.press(await screen.findByRole('button', { name: 'Discard' }));
  await waitFor(() => expect(screen.queryByLabelText('Project name')).not.toBeOnTheScreen());
});

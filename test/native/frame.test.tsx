import { expect, test } from '@jest/globals';
import { fireEvent, screen } from '@testing-library/react-native';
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

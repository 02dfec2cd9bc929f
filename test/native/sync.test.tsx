import { expect, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aProject } from '@/test/support/rows';
import { renderApp } from './support/renderApp';

test('Sync lists unsent work while offline, and exports a refused edit', async () => {
  const { open, account, core } = await renderApp();
  const { state, store } = account;
  await act(() => store.create('project', aProject({ name: 'Pine ridge' })));
  await open('sync');
  expect(await screen.findByText('Working offline')).toBeOnTheScreen();
  expect(await screen.findByText('Waiting to be sent')).toBeOnTheScreen();

  const [edit] = state.get(store.ledger.queueAtom);
  await act(() => store.ledger.setRefusal(edit.id, 'sync.full'));
  fireEvent.press(await screen.findByRole('button', { name: 'Export' }));
  await waitFor(() => expect(core.shared).toMatchObject([{ title: 'Pine ridge', extension: 'json' }]));
});

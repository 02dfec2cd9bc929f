import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { speak } from 'expo-speech';
import { Platform } from 'react-native';
import { State } from 'react-native-gesture-handler';
import { fireGestureHandler, getByGestureTestId } from 'react-native-gesture-handler/jest-utils';
import { paragraph } from '@/server/classics/import/manuscript';
import { typeset } from '@/server/classics/import/typeset';
import { openLibrary } from '@/src/services/classics/library';
import { serveBook } from '@/test/support/library';
import { renderApp } from './support/renderApp';

jest.mock('expo-speech', () => ({
  getAvailableVoicesAsync: async () => [{ identifier: 'mandarin', language: 'zh-CN' }],
  speak: jest.fn(),
  stop: async () => undefined,
}));

const press = async (name) => fireEvent.press(await screen.findByRole('button', { name }));

test('a downloaded book is highlighted by holding and dragging, and read aloud', async () => {
  const { account, open } = await renderApp();
  const api = serveBook({
    ...typeset([{ title: '内篇', paragraphs: [paragraph('text', '葬者乘生氣也')] }]),
    id: '00000000-0000-8000-8000-000000000000',
    details: { title: '葬書', category: 'landform', edition: '' },
  });
  const library = openLibrary({ ...account, api });
  await act(() => library.refreshCatalogue().then(() => library.download(api.listed, () => undefined)));

  await open(`classics/books/${api.listed.id}`);
  await press('Read');
  fireEvent(await screen.findByTestId('type-frame'), 'layout', { nativeEvent: { layout: { width: 400 } } });
  const { fontSize, letterSpacing } = (await screen.findByText('葬者乘生氣也')).props.style;
  const on = (character) => ({ x: 24 + (character + 0.5) * (fontSize + letterSpacing), y: 40 });
  await act(async () =>
    fireGestureHandler(getByGestureTestId('hold'), [
      { state: State.BEGAN, ...on(2) },
      { state: State.ACTIVE, ...on(2) },
      on(4),
      { state: State.END, ...on(4) },
    ]),
  );
  await press('Highlight');
  await waitFor(() =>
    expect(account.store.rows.list('annotation')).toMatchObject([
      { quote: '乘生氣', citation: '《葬書》, 内篇' },
    ]),
  );

  await press('Listen');
  const language = Platform.OS === 'android' ? 'zh' : 'zh-CN';
  await waitFor(() =>
    expect(speak).toHaveBeenCalledWith(
      '葬者乘生氣也',
      expect.objectContaining({ language, voice: 'mandarin', rate: 1 }),
    ),
  );
  await press('Pause');
  expect(await screen.findByRole('button', { name: 'Play' })).toBeOnTheScreen();
});

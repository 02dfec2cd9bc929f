import { expect, jest, test } from '@jest/globals';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { printToFileAsync } from 'expo-print';
import { aBuilding, aProject } from '../support/rows';
import { aRecord, ORIGIN } from '../support/survey';
import { makeMember } from './support/membership';
import { renderApp } from './support/renderApp';

jest.mock('expo-print', () => ({ printToFileAsync: jest.fn(async () => ({ uri: 'file:///Print/1.pdf' })) }));
jest.mock('expo-file-system', () => ({
  ...jest.requireActual('expo-file-system'),
  File: class {
    bytes = async () => Uint8Array.from(Buffer.from('%PDF'));
    base64 = async () => 'T1RUTw==';
    delete() {}
  },
}));

test('each format reaches the share sheet, and the report is printed on A4', async () => {
  const { open, account, core } = await renderApp();
  await makeMember(account, 'svip');
  await act(async () => {
    const projectId = await account.store.create('project', aProject({ origin: ORIGIN }));
    const buildingId = await account.store.create('building', aBuilding({ projectId }));
    await account.store.create('record', aRecord({ buildingId }));
  });
  await open('export');
  fireEvent.press(await screen.findByRole('radio', { name: 'UTM' }));

  for (const [format, start] of Object.entries({
    PDF: '%PDF',
    XLSX: 'PK',
    KML: '<?xml',
    DXF: '0\r\nSECTION',
  })) {
    fireEvent.press(screen.getByRole('radio', { name: new RegExp(format) }));
    fireEvent.press(await screen.findByRole('button', { name: `Export ${format}`, disabled: false }));
    await waitFor(() => expect(core.shared.at(-1)?.extension).toBe(format.toLowerCase()));
    expect(Buffer.from(core.shared.at(-1).content).toString('utf8', 0, start.length)).toBe(start);
  }
  expect(printToFileAsync).toHaveBeenCalledWith(
    expect.objectContaining({ width: 595, height: 842, html: expect.stringContaining('zone 50N') }),
  );
});

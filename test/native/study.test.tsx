import { expect, test } from '@jest/globals';
import DateTimePicker from '@react-native-community/datetimepicker';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { aBuilding, aProject } from '@/test/support/rows';
import { magnetic } from '@/test/support/study';
import { makeMember } from './support/membership';
import { renderApp } from './support/renderApp';

const press = async (text) => fireEvent.press(await screen.findByText(text));

async function openForBuilding(path) {
  const { open, account } = await renderApp();
  const { store } = account;
  await makeMember(account);
  const facing = { ...magnetic(180), source: 'typed', uncertaintyDeg: null };
  const projectId = await act(() => store.create('project', aProject()));
  const buildingId = await act(() =>
    store.create('building', aBuilding({ projectId, facing, completedOn: '2010-05-01' })),
  );
  await open(`${path}?buildingId=${buildingId}`);
  return (kind) => store.rows.list(kind, projectId);
}

test('Quick reference draws both charts for a building, and saves one', async () => {
  const saved = await openForBuilding('reference/baZhai');
  expect(await screen.findByText('坎 Kan 1')).toBeOnTheScreen();
  await press('Xuan Kong');
  expect(await screen.findByLabelText(/ S: mountain star 8, facing star 8/)).toBeOnTheScreen();
  await press('Save to project');
  await press('Save');
  await waitFor(() => expect(saved('chart')).toMatchObject([{ title: 'Main hall', payload: { period: 8 } }]));
});

test('Date selection saves the day that the phone’s picker shows', async () => {
  const saved = await openForBuilding('dates');
  fireEvent.press(await screen.findByLabelText('Go to a day'));
  fireEvent(screen.UNSAFE_getByType(DateTimePicker), 'valueChange', {}, new Date(2024, 1, 4, 23, 59));
  expect(await screen.findByText('立春 Li Chun · 16:27:07 UTC+8')).toBeOnTheScreen();
  await press('Save to project');
  await press('Save');
  await waitFor(() => expect(saved('chosenDate')).toMatchObject([{ date: '2024-02-04' }]));
});

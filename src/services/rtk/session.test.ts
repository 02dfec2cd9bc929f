import { expect, test, vi } from 'vitest';
import { CodedError } from '@/src/domain/errors';
import { epochsIn, openRtk, outputAt } from '@/test/support/rtk';
import { connectedInTheField, inTheField, ROVER, wait, withFakeClock } from '@/test/support/rtkField';
import { newDevice } from './devices';
import { devicesSlot } from './slots';

withFakeClock();

const SPARE = newDevice('network', { name: '', address: 'spare.test:2948' });

test('the status follows the receiver', async () => {
  const field = await inTheField();
  expect(field.now('status')).toBe('disconnected');
  await field.connect();
  for (const [output, status] of [
    [{ fix: 'none' }, 'connecting'],
    [{ fix: 'single' }, 'float'],
    [{ fix: 'fixed' }, 'fixed'],
    [{ fix: 'fixed', correctionAgeS: 31 }, 'float'],
  ]) {
    await field.report(1, output);
    expect(field.now('status')).toBe(status);
  }
  await field.devices.disconnect();
  expect([field.now('status'), field.now('solution'), field.receiver().destroyed]).toEqual([
    'disconnected',
    null,
    true,
  ]);
});

test('the position goes after three silent seconds, and the link after ten, with no socket error', async () => {
  const field = await connectedInTheField();
  await field.report(1);
  await wait(1.9);
  expect(field.now('status')).toBe('fixed');
  await wait(0.1);
  expect([field.now('status'), field.now('solution')]).toEqual(['connecting', null]);
  await wait(7);
  expect(field.now('link')).toMatchObject({ phase: 'retrying', error: { code: 'rtk.receiver_silent' } });
});

test('a receiver that repeats one frozen sentence counts as silent', async () => {
  const field = await connectedInTheField();
  for (let second = 0; second < 4; second++) {
    field.receiver().say(outputAt(5));
    await wait(1);
  }
  expect(field.now('status')).toBe('connecting');
});

test.each([
  ['rtk.receiver_timeout', () => wait(10)],
  ['rtk.receiver_unreachable', (socket) => socket.emit('error', new Error('refused'))],
])('a connection that fails with %s can be retried', async (code, fail) => {
  const field = await inTheField();
  await field.devices.connect(ROVER);
  await wait();
  await fail(field.receiver());
  await wait();
  expect(field.now('link')).toMatchObject({ phase: 'failed', error: { code } });
  expect([field.now('status'), field.receiver().destroyed]).toEqual(['disconnected', true]);

  field.devices.reconnect();
  await wait();
  field.receiver().accept();
  await field.report(1);
  expect(field.now('status')).toBe('fixed');
});

test('a dropped link reconnects unaided, after a countdown that grows', async () => {
  const field = await connectedInTheField();
  await field.report(1);
  field.receiver().hangUp();
  expect(field.now('solution')).toBeNull();
  for (const seconds of [2, 4, 8, 15]) {
    expect(field.now('link')).toMatchObject({ phase: 'retrying', retryAt: Date.now() + seconds * 1000 });
    await wait(seconds);
    if (seconds < 15) field.receiver().emit('error', new Error('refused'));
    await wait();
  }
  field.receiver().accept();
  await field.report(1);
  expect(field.now('status')).toBe('fixed');
});

test('a link lost in the background is given up in the end, and comes back with the app', async () => {
  const field = await connectedInTheField();
  field.setForeground(false);
  await wait(3600);
  expect(field.now('link').phase).toBe('failed');
  field.setForeground(true);
  expect(field.now('link').phase).toBe('connecting');
});

test('a permission prompt is not timed, and a refusal is not asked again on its own', async () => {
  const refusal = () =>
    new Promise((_, reject) => setTimeout(reject, 60_000, new CodedError('rtk.bluetooth_denied')));
  const prepare = vi.fn(refusal);
  const rtk = await openRtk({ receivers: { ble: { prepare } } });
  await rtk.devices.connect(newDevice('ble', { name: 'Rover', address: 'AA' }));
  await wait(600);
  rtk.setForeground(false);
  rtk.setForeground(true);
  expect(rtk.now('link')).toMatchObject({ phase: 'failed', error: { code: 'rtk.bluetooth_denied' } });
  expect(prepare).toHaveBeenCalledOnce();
});

test('the last used receiver is first, and each keeps its name and pole height', async () => {
  const field = await connectedInTheField();
  const first = field.receiver();
  await field.devices.change(ROVER.id, { name: 'Tall pole', poleHeightM: 2 });
  await field.connect(SPARE);
  expect(first.destroyed).toBe(true);
  await field.connect(ROVER);
  expect(field.saved.get(devicesSlot)).toMatchObject([
    { name: 'Tall pole', poleHeightM: 2 },
    { name: 'spare.test:2948', poleHeightM: null },
  ]);
  await field.devices.forget(ROVER.id);
  expect([field.saved.get(devicesSlot).length, field.now('status')]).toEqual([1, 'disconnected']);
});

test('the next start connects to the same receiver, unless it was disconnected', async () => {
  const field = await connectedInTheField();
  field.signOut();
  const restarted = await inTheField(field.core);
  await vi.waitFor(() =>
    expect(restarted.receiver().options).toMatchObject({ host: 'rover.test', port: 9001 }),
  );
  await restarted.devices.disconnect();
  expect((await inTheField(field.core)).now('status')).toBe('disconnected');
});

test('signing out closes every link and leaves no timer', async () => {
  const field = await connectedInTheField();
  const call = await field.callCaster();
  call.say('ICY 200 OK\r\n');
  const point = field.capture();
  field.signOut();
  expect([field.receiver().destroyed, call.destroyed, vi.getTimerCount(), await point]).toEqual([
    true,
    true,
    0,
    null,
  ]);
});

test('the raw output can be shared after the link has dropped', async () => {
  const field = await connectedInTheField();
  await expect(field.devices.shareLog()).rejects.toMatchObject({ code: 'rtk.empty_log' });
  await field.report(5);
  field.receiver().hangUp();
  await field.devices.shareLog();
  expect(epochsIn(field.core.shared[0].content)).toHaveLength(5);
});

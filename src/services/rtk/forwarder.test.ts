import { expect, test, vi } from 'vitest';
import { rtcmFrame } from '@/dev/rtk/rtcmOutput';
import { createRtcmReader, messageTypeOf } from '@/src/domain/gnss/rtcm';
import { bytesOf } from '@/test/support/rtk';
import { wait, withFakeClock } from '@/test/support/rtkField';
import { createForwarder } from './forwarder';
import { NO_TRAFFIC } from './live';

withFakeClock();

function forwarderOver(write) {
  const attempt = { signal: new AbortController().signal, fail: vi.fn() };
  const traffic = { ...NO_TRAFFIC };
  return { attempt, traffic, forward: createForwarder({ writeBytes: 20, write }, attempt, traffic) };
}

test('a slow link gets sized writes one at a time, in order, and loses only whole old frames', async () => {
  const writes = [];
  let busyUntil = 0;
  const { forward, traffic } = forwarderOver((bytes) => {
    writes.push({ bytes, overlaps: Date.now() < busyUntil });
    busyUntil = Date.now() + 100;
    return new Promise((resolve) => setTimeout(resolve, 100));
  });

  for (let second = 0; second < 40; second++) {
    forward(rtcmFrame(400, [second, 12]));
    await wait(1);
  }
  expect(traffic.dropping).toBe(true);
  await wait(7);

  const sent = bytesOf(...writes.map(({ bytes }) => bytes));
  const order = createRtcmReader()(sent).map(messageTypeOf);
  expect(writes.filter(({ bytes, overlaps }) => overlaps || bytes.length > 20)).toEqual([]);
  expect(order).toEqual(order.toSorted((a, b) => a - b));
  expect(order.length).toBeLessThan(25);
  expect(traffic).toMatchObject({ forwardedBytes: sent.length, dropping: false });
  expect(sent.length).toBe(order.length * 406);
});

test.each([
  ['fails', () => Promise.reject(new Error('GATT error'))],
  ['never ends', () => new Promise(() => undefined)],
])('a write that %s drops the link', async (_name, write) => {
  const { forward, attempt } = forwarderOver(write);
  forward(rtcmFrame(10));
  await wait(10);
  expect(attempt.fail.mock.calls[0][0].code).toBe('rtk.link_lost');
});

test('a flood keeps only its newest frames', async () => {
  const write = vi.fn(async () => undefined);
  const { forward } = forwarderOver(write);
  for (let count = 1; count <= 3000; count++) forward(rtcmFrame(2, [count, 12]));
  await wait();
  expect(write).toHaveBeenCalledTimes(1001);
  expect(messageTypeOf(write.mock.lastCall[0])).toBe(3000);
});

import { expect, test, vi } from 'vitest';
import { correctionsFrom } from '@/dev/rtk/rtcmOutput';
import { SIMULATED_CASTER, SITE } from '@/dev/rtk/site';
import { bytesOf, epochsIn, outputAt } from '@/test/support/rtk';
import { connectedInTheField, inTheField, wait, withFakeClock } from '@/test/support/rtkField';

withFakeClock();

const ICY = 'ICY 200 OK\r\n';
const RTCM = correctionsFrom(SITE);
const uploadsTo = (call) => call.written.slice(1);

async function onACall() {
  const field = await connectedInTheField();
  return { field, call: await field.callCaster() };
}

test('frames reach the receiver unchanged, and the bytes each way are counted', async () => {
  const { field, call } = await onACall();
  call.say(ICY, 'junk', RTCM, RTCM.slice(0, 10));
  await field.report(2);
  expect(bytesOf(...field.receiver().written)).toEqual(RTCM);
  expect(field.now('traffic')).toMatchObject({ casterBytes: RTCM.length + 26, forwardedBytes: RTCM.length });
  expect(field.now('base').lat).toBeCloseTo(SITE.lat, 8);
});

test.each([ICY, 'HTTP/1.1 200 OK\r\nContent-Type: gnss/data\r\n\r\n'])(
  'GGA goes up at once and then every 10 s after %j',
  async (reply) => {
    const { field, call } = await onACall();
    call.say(reply);
    expect(uploadsTo(call)).toEqual([expect.stringMatching(/^\$GPGGA,.*\r\n$/)]);
    await field.report(25);
    expect(epochsIn(bytesOf(...uploadsTo(call))).map(({ timeMs }) => timeMs)).toEqual([0, 10_000, 20_000]);
  },
);

test('a fast receiver does not make the uploads more frequent', async () => {
  const { field, call } = await onACall();
  call.say(ICY);
  for (let epoch = 1; epoch <= 300; epoch++) {
    field.receiver().say(outputAt(epoch / 20));
    await wait(0.05);
  }
  expect(uploadsTo(call)).toHaveLength(2);
});

test('an empty GGA is never uploaded: the call waits for a position, and then holds the last', async () => {
  const field = await connectedInTheField();
  await field.profiles.save(SIMULATED_CASTER);
  await field.report(20, { fix: 'none' });
  expect([field.calls(), field.now('caster').phase]).toEqual([[], 'off']);

  const call = await field.callCaster();
  call.say(ICY);
  await field.report(11, { fix: 'none' });
  expect(uploadsTo(call).map((gga) => epochsIn(bytesOf(gga))[0].quality)).toEqual([4, 4]);
});

test('30 s without corrections gives Float, whatever the receiver claims', async () => {
  const { field, call } = await onACall();
  expect(field.now('status')).toBe('float');
  call.say(ICY, RTCM);
  await field.report(30, { correctionAgeS: 1 }, () => call.say('\r\n'));
  expect(field.now('status')).toBe('fixed');
  await field.report(1, { correctionAgeS: 1 });
  expect([field.now('status'), field.now('solution').stale]).toEqual(['float', true]);
});

test.each([
  ['wrong_login', 'failed', 0, 'HTTP/1.0 401 Unauthorized\r\n'],
  ['unknown_mountpoint', 'failed', 0, 'SOURCETABLE 200 OK\r\n'],
  ['caster_silent', 'retrying', 30, ICY],
  ['caster_timeout', 'retrying', 9, ''],
])('%s is told apart from the other failures, and ends as %s', async (name, phase, seconds, reply) => {
  const { field, call } = await onACall();
  call.say(reply);
  await field.report(seconds);
  expect(field.now('caster')).toMatchObject({ phase, error: { code: `rtk.${name}` } });
  expect(call.destroyed).toBe(true);
  await field.report(11);
  expect(field.calls()).toHaveLength(phase === 'failed' ? 1 : 2);
});

test('a caster that cannot be reached says so', async () => {
  const field = await connectedInTheField();
  await field.profiles.save(SIMULATED_CASTER);
  await field.report(1);
  field.calls()[0].emit('error', new Error('Unable to resolve host'));
  await wait();
  expect(field.now('caster')).toMatchObject({ phase: 'retrying', error: { code: 'rtk.caster_unreachable' } });
});

test('retries back off from 10 s, and start over only after sustained corrections', async () => {
  const { field } = await onACall();
  async function streamThenHangUp(seconds) {
    const call = field.calls().at(-1);
    call.say(ICY, RTCM);
    await field.report(seconds, {}, () => call.say(RTCM));
    call.hangUp();
    const hungUpAt = Date.now();
    while (field.calls().at(-1) === call) await field.report(1);
    field.calls().at(-1).accept();
    await wait();
    return (field.calls().at(-1).openedAt - hungUpAt) / 1000;
  }

  const pauses = [];
  for (const seconds of [0, 1, 0, 2, 0, 35]) pauses.push(await streamThenHangUp(seconds));
  expect(pauses).toEqual([10, 20, 40, 80, 80, 10]);
  expect(field.crashes).toEqual([]);
});

test('a mountpoint that goes off the air is tried again', async () => {
  const { field, call } = await onACall();
  call.say(ICY, RTCM);
  call.hangUp();
  await field.report(10);
  field.calls()[1].accept();
  field.calls()[1].say('SOURCETABLE 200 OK\r\n');
  expect(field.now('caster')).toMatchObject({ phase: 'retrying', error: { code: 'rtk.unknown_mountpoint' } });
});

test('the stream outlasts a short drop of the receiver, and stops after a long one', async () => {
  const { field, call } = await onACall();
  call.say(ICY, RTCM);
  field.receiver().hangUp();
  await wait(2);
  field.receiver().accept();
  await field.report(1);
  call.say(RTCM);
  await wait();
  expect([bytesOf(...field.receiver().written), call.destroyed]).toEqual([RTCM, false]);
  await wait(15);
  expect([call.destroyed, field.calls().length, field.crashes]).toEqual([true, 1, []]);
});

test('correcting a refused password calls again at once', async () => {
  const { field, call } = await onACall();
  call.say('HTTP/1.0 401 Unauthorized\r\n');
  await field.profiles.save({ ...SIMULATED_CASTER, password: 'right' }, field.now('profile').id);
  await field.report(1);
  field.calls()[1].accept();
  await wait();
  expect(field.calls()[1].written[0]).toContain(btoa('ziwu:right'));
});

test('the password is only in secure storage, and is asked for again if that loses it', async () => {
  const { field } = await onACall();
  expect([...field.passwords.items.values()]).toEqual([SIMULATED_CASTER.password]);
  expect([...field.core.storage.items].join()).not.toContain(SIMULATED_CASTER.password);

  await field.profiles.remove(field.now('profile'));
  expect([field.passwords.items.size, field.calls()[0].destroyed]).toEqual([0, true]);

  await field.profiles.save(SIMULATED_CASTER);
  field.passwords.items.clear();
  await field.report(1);
  expect(field.now('caster').error.code).toBe('rtk.password_missing');
});

test('a password that cannot be read while the phone is locked is read later', async () => {
  const field = await connectedInTheField();
  await field.profiles.save(SIMULATED_CASTER);
  vi.spyOn(field.passwords, 'get').mockRejectedValueOnce(new Error('User interaction is not allowed'));
  await field.report(11);
  expect(field.calls()).toHaveLength(1);
});

test('the request for the source table carries the login', async () => {
  const field = await inTheField();
  const table = field.profiles.mountpointsOf(SIMULATED_CASTER, new AbortController().signal);
  const call = await vi.waitUntil(() => field.calls()[0]);
  call.accept();
  await wait();
  call.say('SOURCETABLE 200 OK\r\n\r\nSTR;BASE;\r\nENDSOURCETABLE\r\n');
  expect(await table).toMatchObject([{ name: 'BASE' }]);
  expect(call.written).toEqual([expect.stringMatching(/^GET \/ HTTP.*Authorization: Basic /s)]);
  expect(call.destroyed).toBe(true);
});

import { expect, test } from 'vitest';
import { correctionsFrom } from '@/dev/rtk/rtcmOutput';
import { SIMULATED_CASTER, SITE } from '@/dev/rtk/site';
import { pointSchema } from '@/src/contract/survey';
import { connectedInTheField, inTheField, wait, withFakeClock } from '@/test/support/rtkField';

withFakeClock();

async function captured(field, request, output) {
  const point = field.capture(request);
  await field.report(4, output);
  return point;
}

test('the pole height comes off the height, and is kept with the point', async () => {
  const point = await captured(
    await connectedInTheField(),
    { poleHeightM: 1.4 },
    { u: 1.4, correctionAgeS: 2 },
  );
  expect(pointSchema.omit({ id: true, name: true, e: true, n: true, u: true }).parse(point)).toEqual(point);
  expect(point).toMatchObject({
    lat: expect.closeTo(SITE.lat, 9),
    h: expect.closeTo(SITE.h, 4),
    poleHeightM: 1.4,
    sampleCount: 4,
    satellites: 31,
    correctionAgeS: 2,
    geoidSeparationM: 4.25,
    corrections: null,
  });
});

test('nothing comes off for a receiver that reports the tip', async () => {
  expect((await captured(await connectedInTheField(), { poleHeightM: 0 })).h).toBeCloseTo(SITE.h, 4);
});

test('with no receiver there is no point, whatever the phone knows of its place', async () => {
  const field = await inTheField();
  const point = field.capture();
  await wait(3);
  expect([await point, field.captureState().failure.reason]).toEqual([null, 'no data']);
});

test('a point keeps its caster, mountpoint and reference frame, and nothing of the login', async () => {
  const field = await connectedInTheField();
  (await field.callCaster({ port: 8003 })).say('ICY 200 OK\r\n', correctionsFrom(SITE));
  const { corrections, correctionAgeS } = await captured(field);
  expect(corrections).toEqual({ host: 'caster.test', port: 8003, mountpoint: 'NETWORK', frame: 'CGCS2000' });
  expect(correctionAgeS).toBe(3);
});

test('accuracy is the receiver’s own from during the check, or else the spread', async () => {
  const field = await connectedInTheField();
  expect(await captured(field)).toMatchObject({ accuracySource: 'spread', hAccM: 0 });
  await field.report(1, { fix: 'float', accuracyM: 0.5 });
  expect(await captured(field, {}, { accuracyM: 0.01 })).toMatchObject({
    accuracySource: 'gst',
    hAccM: expect.closeTo(0.01, 3),
  });
});

test('only epochs after the tap count, so the last position before a drop is never recorded', async () => {
  const field = await connectedInTheField();
  await field.report(10);
  const point = field.capture();
  await field.report(3);
  field.receiver().hangUp();
  await wait(2);
  expect([await point, field.captureState().failure.reason]).toEqual([null, 'no data']);
});

test('a failure gives its reason and spread, and Keep trying repeats the check until it passes', async () => {
  const field = await connectedInTheField();
  const failed = field.capture();
  await field.report(1, { e: 0.05 });
  await field.report(3);
  expect(await failed).toBeNull();
  expect(field.captureState()).toMatchObject({
    phase: 'failed',
    failure: { reason: 'unstable', spreadM: expect.closeTo(0.05, 3) },
  });

  const point = field.capture({ keepTrying: true });
  await field.report(9, { fix: 'float', e: 3 });
  expect(field.captureState()).toMatchObject({ phase: 'checking', failure: { reason: 'float solution' } });
  await field.report(7);
  expect((await point).lon).toBeCloseTo(SITE.lon, 9);
});

test.each([
  ['cancelling', (field) => field.capturer.cancel(), { phase: 'idle' }],
  ['choosing another caster', (field) => field.profiles.save(SIMULATED_CASTER), { phase: 'idle' }],
  ['going to the background', (field) => field.setForeground(false), { failure: { cause: 'background' } }],
])('%s ends a running capture', async (_name, interrupt, state) => {
  const field = await connectedInTheField();
  const point = field.capture({ keepTrying: true });
  await field.report(2);
  await interrupt(field);
  await field.report(8);
  expect(await point).toBeNull();
  expect(field.captureState()).toMatchObject(state);
});

import { randomUUID } from 'node:crypto';
import { tangentPlaneAt } from '@/src/domain/geodesy/enu';
import { settleRecord } from '@/src/domain/survey/results';

export const ORIGIN = { lat: 24.6586, lon: 117.0036, h: 612.25 };

export const SQUARE = [
  [0, 0],
  [10, 0],
  [10, 10],
  [0, 10],
];

/** A fixed point at `[e, n, u]` metres from the origin. */
export const aPoint = ([e, n, u = 0], fields = {}, origin = ORIGIN) => ({
  id: randomUUID(),
  name: 'P1',
  ...tangentPlaneAt(origin).toPosition({ e, n, u }),
  e,
  n,
  u,
  fix: 'fixed',
  hAccM: 0.01,
  accuracySource: 'gst',
  capturedAt: '2026-03-01T02:00:00.000Z',
  poleHeightM: 1.8,
  sampleCount: 4,
  spreadM: 0.004,
  satellites: 31,
  hdop: 0.6,
  correctionAgeS: 1,
  geoidSeparationM: 6.4,
  corrections: null,
  ...fields,
});

/** Points P1, P2, … at a list of `[e, n, u]`. */
export const somePoints = (offsets, origin = ORIGIN) =>
  offsets.map((offset, at) => aPoint(offset, { name: `P${at + 1}` }, origin));

export const anAxis = (azimuthDeg, origin = aPoint([0, 0])) => ({
  origin,
  azimuthDeg,
  facing: { degrees: azimuthDeg, north: 'true', declinationDeg: -4.6 },
});

/** A record's fields with its results filled in: a 10 m square unless `fields` say otherwise. */
export const aRecord = (fields = {}, origin = ORIGIN) =>
  settleRecord(
    { name: 'Area 1', type: 'area', points: somePoints(SQUARE, origin), checks: [], axis: null, ...fields },
    origin,
  );

/** E, N and U from the origin, to the millimetre. */
export function enuOf(position, origin = ORIGIN) {
  const { e, n, u } = tangentPlaneAt(origin).toEnu(position);
  return [e, n, u].map((metres) => Math.round(metres * 1000) / 1000 + 0);
}

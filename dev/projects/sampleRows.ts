import { randomUUID } from 'node:crypto';
import type { Bearing, Position } from '@/src/contract/common';
import type { Fields, RowKind } from '@/src/contract/rows';
import type { Axis, RecordType, SurveyPoint } from '@/src/contract/survey';
import { wrapDegrees } from '@/src/domain/bearings/angles';
import { modelFieldAt } from '@/src/domain/bearings/declination';
import { typedObservation } from '@/src/domain/compass/reading';
import { tangentPlaneAt } from '@/src/domain/geodesy/enu';
import { settleRecord } from '@/src/domain/survey/results';
import { positionAt, type Ray } from '@/src/domain/survey/stakeout';
import type { Intent } from '@/src/domain/sync/edits';
import { SITE } from '../rtk/site';

/** Metres in front of a ray's origin, to the right of its line, and up. */
type Peg = [along: number, right: number, up?: number];

export const created = <Kind extends RowKind>(kind: Kind, fields: Fields<Kind>): Intent =>
  ({ op: 'create', kind, id: randomUUID(), fields }) as Intent;

export const nearReceiver = (e: number, n: number, u: number): Position =>
  tangentPlaneAt(SITE).toPosition({ e, n, u });

/** Makes the rows of one day's work, laid out along the site's main axis. */
export interface Visit {
  project(name: string, address: string): Intent;
  building(project: Intent, fields: Pick<Fields<'building'>, 'name'> & Partial<Fields<'building'>>): Intent;
  record(building: Intent, name: string, type: RecordType, pegs: Peg[]): Intent;
  reading(building: Intent, trueDeg: number, at: Peg, note: string): Intent;
  magnetic(trueDeg: number): Bearing;
}

export function visitTo(ray: Ray, day: Date): Visit {
  const { declinationDeg } = modelFieldAt(ray.origin, day);
  let steps = 0;
  const nextMoment = (): string => new Date(day.getTime() + ++steps * 90_000).toISOString();
  const magnetic = (trueDeg: number): Bearing => ({
    degrees: wrapDegrees(trueDeg - declinationDeg),
    north: 'magnetic',
    declinationDeg,
  });

  function pointAt([along, right, up = 0]: Peg, name: string): SurveyPoint {
    const scatterM = (phase: number): number => 0.008 * Math.sin(steps * 2.4 + phase);
    const { lat, lon, h } = positionAt(ray, { alongM: along + scatterM(0), rightM: right + scatterM(2) });
    return {
      ...{ id: randomUUID(), name, lat, lon, h: h + up + scatterM(4), e: 0, n: 0, u: 0 },
      fix: 'fixed',
      hAccM: 0.011,
      accuracySource: 'gst',
      capturedAt: nextMoment(),
      poleHeightM: 1.8,
      sampleCount: 4,
      spreadM: 0.005,
      satellites: 27 + (steps % 5),
      hdop: 0.6,
      correctionAgeS: 1,
      geoidSeparationM: 4.25,
      corrections: null,
    };
  }

  const mainAxis = (): Axis => ({
    origin: { ...pointAt([0, 0], 'Gate'), ...ray.origin },
    azimuthDeg: ray.azimuthDeg,
    facing: magnetic(ray.azimuthDeg),
  });

  return {
    magnetic,
    project: (name, address) => created('project', { name, address, origin: ray.origin }),
    building: ({ id: projectId }, fields) =>
      created('building', {
        projectId,
        kind: 'yang',
        facing: null,
        notes: '',
        completedOn: null,
        pin: null,
        ...fields,
      }),
    record({ id: buildingId }, name, type, pegs) {
      const axis = type === 'stakeout' ? mainAxis() : null;
      const points = pegs.map((peg, at) => pointAt(peg, `${axis ? 'S' : 'P'}${at + 1}`));
      return created(
        'record',
        settleRecord({ buildingId, name, type, points, checks: [], axis }, ray.origin),
      );
    },
    reading({ id: buildingId }, trueDeg, [alongM, rightM], note) {
      const { lat, lon } = positionAt(ray, { alongM, rightM });
      const observation = typedObservation(magnetic(trueDeg), nextMoment());
      return created('reading', {
        ...observation,
        buildingId,
        source: 'dial',
        spreadDeg: 0.4,
        note,
        place: { lat, lon },
      });
    },
  };
}

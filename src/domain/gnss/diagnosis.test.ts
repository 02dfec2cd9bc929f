import { expect, test } from 'vitest';
import { bytesOf, epochsIn, outputAt } from '@/test/support/rtk';
import { diagnose } from './diagnosis';
import { toSolution } from './solution';

const [fixed] = epochsIn(bytesOf(outputAt(0)));
const healthy = { unreadable: false, caster: 'open', dropping: false, baseDistanceM: 2000 };

test.each([
  ['ready', {}, {}],
  ['silent', null, {}],
  ['no_gga', null, { unreadable: true }],
  ['no_position', { quality: 0, place: null }, { caster: 'down' }],
  ['no_height', { h: null }, {}],
  ['coarse', { minuteDecimals: 4 }, {}],
  ['marginal', { minuteDecimals: 5 }, {}],
  ['caster_down', { quality: 1 }, { caster: 'down' }],
  ['caster_silent', { correctionAgeS: 40 }, {}],
  ['own_link_stale', { correctionAgeS: 40 }, { caster: 'none' }],
  ['slow_link', { quality: 5 }, { dropping: true }],
  ['not_measured', { quality: 7 }, {}],
  ['no_corrections', { quality: 2 }, { caster: 'none' }],
  ['far_base', { quality: 5 }, { baseDistanceM: 92_000 }],
  ['poor_sky', { quality: 5, satellites: 7 }, {}],
  ['corrections_unused', { quality: 1 }, {}],
  ['converging', { quality: 5 }, { caster: 'none' }],
])('tells %s from its symptoms', (diagnosis, epoch, symptoms) => {
  expect(
    diagnose({ ...healthy, ...symptoms, solution: epoch && toSolution({ ...fixed, ...epoch }, null) }),
  ).toBe(diagnosis);
});

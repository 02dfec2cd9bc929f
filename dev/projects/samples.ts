import type { ServerContext } from '@/server/context';
import { applyIntents } from '@/server/sync/applyEdit';
import type { Intent } from '@/src/domain/sync/edits';
import type { SampleUsers } from '../server/sampleUsers';
import { nearReceiver, visitTo } from './sampleRows';

const MINUTE_MS = 60_000;

// prettier-ignore
function courtyard(day: Date): Intent[] {
  const { project, building, record, reading, magnetic } = visitTo({ origin: nearReceiver(-6, 12, 0.3), azimuthDeg: 175 }, day);
  const site = project('North courtyard', 'Hongkeng village, Yongding, Fujian');
  const hall = building(site, {
    name: 'Main hall',
    facing: { ...magnetic(175), source: 'rtk', uncertaintyDeg: 0.1 },
    completedOn: '1986-10-12',
    notes: 'Rammed earth on a stone plinth. The hill stands behind it and the half-moon pond in front.',
  });
  const wing = building(site, { name: 'East wing', facing: { ...magnetic(265.4), source: 'compass', uncertaintyDeg: null } });
  const shrine = building(site, { name: 'Earth shrine', notes: 'Under a camphor tree, where the receiver gets no fix.' });
  return [
    site, hall, wing, shrine,
    record(hall, 'Hall footprint', 'area', [[-12, 10.5, 0.45], [-12, -10.5, 0.44], [-22, -10.5, 0.62], [-22, 10.5, 0.6]]),
    record(hall, 'Half-moon pond', 'area', [
      [6, 8, -0.3], [6, -8, -0.32], [10, -6.9, -0.41], [12.9, -4, -0.48], [14, 0, -0.5], [12.9, 4, -0.47], [10, 6.9, -0.4],
    ]),
    record(hall, 'West drain', 'line', [[-21, 12.5, 0.52], [-9, 12.5, 0.21], [1, 12, -0.08], [5, 10, -0.27]]),
    record(hall, 'Axis for the new gate', 'stakeout', [[-8, 0, 0.3], [-4, 0, 0.15], [4, 0, -0.2]]),
    record(wing, 'Wing footprint', 'area', [[1, -13, 0.05], [1, -19, 0.04], [-16, -19, 0.4], [-16, -13, 0.42]]),
    record(wing, 'Well', 'point', [[-4, -9, 0.12]]),
    reading(hall, 175.8, [-12, 0], 'On the threshold, looking out'),
    reading(wing, 265.4, [-7, -13], 'At the middle door'),
    reading(shrine, 148.2, [14, 20], 'In front of the altar'),
  ];
}

// prettier-ignore
function hillside(day: Date): Intent[] {
  const { project, building, record, reading, magnetic } = visitTo({ origin: nearReceiver(-140, 210, 38), azimuthDeg: 131.5 }, day);
  const site = project('Pine ridge', 'Above the tea terraces, Hongkeng village');
  const grave = building(site, {
    name: 'Ancestral grave',
    kind: 'yin',
    facing: { ...magnetic(131.5), source: 'compass', uncertaintyDeg: null },
    completedOn: '1962-04-05',
    notes: 'The stream enters from the right and leaves to the east.',
  });
  return [
    site, grave,
    record(grave, 'Grave and forecourt', 'area', [
      [3.5, 2.6, -0.4], [3.5, -2.6, -0.42], [-1, -2.9, 0.2], [-3.2, -1.7, 0.8], [-3.9, 0, 0.95], [-3.2, 1.7, 0.78], [-1, 2.9, 0.22],
    ]),
    record(grave, 'Slope to the terrace', 'line', [[4.5, 4, -0.7], [9, 5, -2.1], [14, 4.2, -3.8]]),
    reading(grave, 131.5, [0, 0], 'From behind the headstone'),
  ];
}

/** Two sites within a walk of the simulated receiver. */
export async function addProjectsSamples(
  { pool }: ServerContext,
  { sample, member }: SampleUsers,
): Promise<void> {
  for (const { id } of [sample, member]) {
    for (const [rowsOf, daysAgo] of [
      [hillside, 9],
      [courtyard, 2],
    ] as const) {
      const start = new Date().setHours(9, 30, 0, 0) - daysAgo * 24 * 60 * MINUTE_MS;
      for (const [at, intent] of rowsOf(new Date(start)).entries()) {
        await applyIntents(pool, id, [intent], new Date(start + at * 5 * MINUTE_MS).toISOString());
      }
    }
  }
}

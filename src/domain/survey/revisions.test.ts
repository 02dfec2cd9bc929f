import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { anAxis, aPoint, aRecord, enuOf, ORIGIN, SQUARE } from '@/test/support/survey';
import { checkResultsOf } from './checks';
import { construct } from './construction';
import { POINTS_PER_RECORD } from './limits';
import { settleRecord } from './results';
import { addCheck, addPoint, changePoint, nextName, removePoint, undoPoint } from './revisions';

const revised = (record, ...revisions) =>
  revisions.reduce((last, revise) => settleRecord({ ...last, ...revise(last) }, ORIGIN), record);
const tape = ([from, to], method, lengthsM, side = 'left') =>
  construct([from, to], { method, lengthsM, side, fromIds: [from.id, to.id] }, '2026-03-01T03:00:00.000Z');
const edit = (point, changes) =>
  changePoint(point.id, {
    name: point.name,
    poleHeightM: point.poleHeightM,
    poleForAll: false,
    index: 0,
    ...changes,
  });
const names = ({ points }) => points.map(({ name }) => name);

const base = [aPoint([0, 0, 0], { name: 'P1' }), aPoint([10, 0, 1], { name: 'P2' })];

describe('a corner without a fix', () => {
  test('lies on the chosen side, at the height of its base', () => {
    expect(enuOf(tape(base, 'distances', [6, 8]).value)).toEqual([3.6, 4.8, 0.36]);
    expect(enuOf(tape(base, 'distances', [6, 8], 'right').value)).toEqual([3.6, -4.8, 0.36]);
    expect(enuOf(tape(base, 'offsets', [-2, 3]).value)).toEqual([-2, 3, 0]);
  });

  test('is found again from its own two distances, for a base in any direction', () => {
    const metres = fc.integer({ min: -30, max: 30 });
    fc.assert(
      fc.property(metres, metres, metres, metres, (baseE, baseN, e, n) => {
        const lengths = [Math.hypot(e, n), Math.hypot(e - baseE, n - baseN)];
        const turn = baseE * n - baseN * e;
        fc.pre(Math.abs(turn) > 0.2 * lengths[0] * lengths[1]);
        const corner = tape(
          [aPoint([0, 0]), aPoint([baseE, baseN])],
          'distances',
          lengths,
          turn > 0 ? 'left' : 'right',
        );
        expect(enuOf(corner.value)).toEqual([e, n, 0]);
      }),
      { seed: 3 },
    );
  });

  test('is less certain the flatter its tapes meet', () => {
    expect(tape(base, 'distances', [6, 8]).value.hAccM).toBeCloseTo(0.0158, 3);
    expect(tape(base, 'distances', [5.1, 5.1]).value.hAccM).toBeGreaterThan(0.04);
  });

  test.each([
    [[3, 4], 'tapes_apart'],
    [[2, 15], 'tapes_apart'],
    [[4, 6], 'tapes_in_line'],
    [[0, 10], 'tapes_in_line'],
  ])('is refused for tapes of %j', (lengths, problem) => {
    expect(tape(base, 'distances', lengths)).toEqual({ problem });
  });

  test('is refused on a base too short to give a direction', () => {
    expect(tape([base[0], aPoint([0.2, 0])], 'offsets', [1, 1]).problem).toBe('base_too_short');
  });

  test('gives a house its own area when the points taped from are left out', () => {
    const baseIds = base.map(({ id }) => id);
    const corners = SQUARE.map(([e, n]) =>
      addPoint(tape(base, 'offsets', [e, n + 3]).value, `${e}/${n}`, baseIds),
    );
    const house = revised(aRecord({ points: base }), ...corners);
    expect(house.areaM2).toBeCloseTo(100, 3);
    expect(names(house)).toEqual(['P1', 'P2', 'P3', 'P4', 'P5', 'P6']);
  });

  test('follows a corrected pole height, and stays when its base is removed', () => {
    const record = revised(
      aRecord({ points: base }),
      addPoint(tape(base, 'offsets', [5, 4]).value, 'corner'),
    );
    const corrected = revised(record, edit(base[0], { poleHeightM: 2 }));
    expect(enuOf(corrected.points[2])).toEqual([5, 4, 0.4]);
    const orphaned = revised(corrected, removePoint(base[0].id), edit(base[1], { poleHeightM: 1 }));
    expect(enuOf(orphaned.points[1])).toEqual([5, 4, 0.4]);
  });
});

test('a longer pole lowers one point, or all of them', () => {
  const record = aRecord({ type: 'line', points: base });
  expect(revised(record, edit(base[0], { poleHeightM: 2 })).heightDiffM).toBeCloseTo(1.2);
  const all = revised(record, edit(base[0], { poleHeightM: 2, poleForAll: true }));
  expect(all.points).toMatchObject([
    { poleHeightM: 2, u: expect.closeTo(-0.2) },
    { poleHeightM: 2, u: expect.closeTo(0.8) },
  ]);
});

test("the pole height of an axis's origin can be corrected, and its stakes keep their offsets", () => {
  const record = aRecord({ type: 'stakeout', axis: anAxis(90, base[0]), points: [base[1]] });
  expect(revised(record, edit(base[0], { poleHeightM: 2, index: -1 }))).toMatchObject({
    axis: { origin: { u: expect.closeTo(-0.2) } },
    points: [{ u: expect.closeTo(1), stake: { alongM: expect.closeTo(10), rightM: expect.closeTo(0) } }],
  });
});

test('reordering makes and mends a crossing', () => {
  const record = aRecord();
  const crossed = revised(record, edit(record.points[3], { index: 2 }));
  expect([names(crossed), crossed.areaM2]).toEqual([['P1', 'P2', 'P4', 'P3'], null]);
  expect(revised(crossed, edit(record.points[3], { index: 3 })).areaM2).toBeCloseTo(100);
});

test('a check stands beside its original, changes no result, and goes when the original does', () => {
  const record = aRecord();
  const original = record.points[1];
  const checked = revised(record, addCheck(aPoint([10.03, -0.04, 0.01]), 'check', original));
  expect(checked.areaM2).toBe(record.areaM2);
  expect(checkResultsOf(checked)).toMatchObject([
    { original, horizontalM: expect.closeTo(0.05, 4), shift: { n: expect.closeTo(-0.04, 4) } },
  ]);
  expect(revised(checked, removePoint(original.id)).checks).toEqual([]);
});

test('a new name never repeats one in use', () => {
  expect(nextName('P', [{ name: 'P7' }, { name: 'Porch' }, { name: 'P2' }, { name: 'S9' }])).toBe('P8');
  expect(nextName('面 ', [])).toBe('面 1');
});

test('a full record refuses another point', () => {
  const full = { ...aRecord(), points: Array(POINTS_PER_RECORD).fill(base[0]) };
  expect(() => addPoint(base[1], 'more')(full)).toThrow('survey.too_many_points');
});

test('undo takes back the newest point wherever it stands, and what adding it did to its base', () => {
  const baseIds = base.map(({ id }) => id);
  const record = revised(
    aRecord({ points: base }),
    addPoint(tape(base, 'offsets', [5, 4]).value, 'corner', baseIds),
  );
  const undone = revised(record, edit(record.points[2], { index: 0 }), undoPoint);
  expect([names(undone), undone.heightDiffM]).toEqual([['P1', 'P2'], expect.closeTo(1)]);
});

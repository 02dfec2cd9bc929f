import fc from 'fast-check';
import { expect, test } from 'vitest';
import { dayAt, daysAfter, paidTiers, tierOn, withTerm } from './entitlements';

test('the last day counts', () => {
  const held = [{ tier: 'vip', expiresAt: '2027-02-28' }];
  expect([tierOn(held, '2027-02-28'), tierOn(held, '2027-03-01')]).toEqual(['vip', 'none']);
});

test("a day turns over at the user's own midnight", () => {
  const instant = Date.parse('2027-02-28T16:00:00Z');
  expect([dayAt(instant - 1, 480), dayAt(instant, 480), dayAt(instant, -300)]).toEqual([
    '2027-02-28',
    '2027-03-01',
    '2027-02-28',
  ]);
});

test.each([
  ['a first purchase starts today', {}, 'vip', { vip: '2027-01-31' }],
  ['a renewal extends from the expiry', { vip: '2027-01-11' }, 'vip', { vip: '2027-02-10' }],
  ['a lapsed membership starts again today', { vip: '2026-05-01' }, 'vip', { vip: '2027-01-31' }],
  [
    'an upgrade starts now and keeps the days left',
    { vip: '2027-01-11' },
    'svip',
    { svip: '2027-01-31', vip: '2027-02-10' },
  ],
  ['a lower tier waits its turn', { svip: '2027-01-11' }, 'vip', { svip: '2027-01-11', vip: '2027-02-10' }],
])('%s', (_name, before, tier, after) => {
  const held = Object.entries(before).map(([heldTier, expiresAt]) => ({ tier: heldTier, expiresAt }));
  const result = withTerm(held, { tier, days: 30 }, '2027-01-01');
  expect(Object.fromEntries(result.map((each) => [each.tier, each.expiresAt]))).toEqual(after);
});

test('whatever is bought and whenever, each tier is served for exactly the days paid', () => {
  const purchase = fc.record({
    tier: fc.constantFrom(...paidTiers),
    days: fc.integer({ min: 1, max: 20 }),
    on: fc.nat(60),
  });
  const servesWhatIsPaid = (purchases) => {
    const owed = { none: 0, vip: 0, svip: 0 };
    let held = [];
    for (let at = 0; at < 200; at++) {
      const today = daysAfter('2028-02-01', at);
      owed[tierOn(held, today)] -= 1;
      for (const term of purchases.filter(({ on }) => on === at)) {
        held = withTerm(held, term, today);
        owed[term.tier] += term.days;
      }
    }
    expect(owed).toMatchObject({ vip: 0, svip: 0 });
  };
  fc.assert(fc.property(fc.array(purchase, { maxLength: 6 }), servesWhatIsPaid), { seed: 17 });
});

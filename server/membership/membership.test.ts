import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { makeMember } from '@/dev/membership/server';
import { serveApi } from '@/test/support/api';
import { actOn, makeOverdue, tally } from '@/test/support/shop';
import { buildServer } from '../app';
import { shop } from '../shop';
import { membershipAdapters } from './adapters';
import { storeEntitlements, tierOf } from './entitlements';
import { signReceipt, verifierFor } from './receipts';

const api = serveApi();
const A_MONTH = { tier: 'vip', entitlements: [{ tier: 'vip', expiresAt: '2030-03-31' }] };
const NOTHING = { tier: 'none', entitlements: [] };
let staff;
let plan;

const savePlan = async ({ id = randomUUID(), ...fields } = {}) => {
  const body = { tier: 'vip', days: 30, priceCents: 3000, onSale: true, ...fields };
  return (await staff.call('PUT /staff/plans/:id', { params: { id }, body })).body;
};
const order = (user, body = plan) => user.call('PUT /membership/order', { body });
const present = (user, ...receipts) => user.call('POST /membership/receipts', { body: { receipts } });
const standing = async ({ user }) =>
  (await staff.call('GET /staff/users/:id/membership', { params: user })).body;
const instantReceipt = async (user) =>
  (await user.call('POST /dev/purchases', { body: { planId: plan.id } })).body.receipt;

function setClock(instant = '2030-03-01T12:00:00Z') {
  vi.setSystemTime(instant);
  onTestFinished(() => vi.useRealTimers());
}

beforeAll(async () => {
  staff = await api.signIn({ staff: true });
  plan = await savePlan();
});

describe('membership orders', () => {
  test('two staff settling one membership grant it once, and its receipt adds nothing', async () => {
    setClock();
    const [user, colleague] = [await api.signIn(), await api.signIn({ staff: true })];
    const placed = (await order(user)).body;
    expect(await standing(user)).toEqual(NOTHING);
    expect((await user.call('GET /membership/receipts')).body.receipts).toEqual([]);

    const replies = await Promise.all([actOn(staff, placed, 'settle'), actOn(colleague, placed, 'settle')]);
    expect(tally(replies)).toEqual({ ok: 1, 'shop.moved_on': 1 });
    expect(await standing(user)).toEqual(A_MONTH);

    const { receipts } = (await user.call('GET /membership/receipts')).body;
    expect(receipts).toHaveLength(1);
    expect((await present(user, ...receipts)).body).toEqual(A_MONTH);
    expect(tally([await actOn(staff, placed, 'ship'), await actOn(staff, placed, 'cancel')])).toEqual({
      'shop.moved_on': 2,
    });
  });

  test('a double tap makes one order, and another plan waits until it is cancelled', async () => {
    const [user, other] = [await api.signIn(), await savePlan({ tier: 'svip' })];
    const [first, second] = await Promise.all([order(user), order(user)]);
    expect(second.body).toMatchObject({ id: first.body.id, status: 'pending', totalCents: 3000 });
    expect((await order(user, other)).body.code).toBe('membership.order_waiting');
    await user.call('POST /orders/:id/cancel', { params: first.body });
    expect((await order(user, other)).body.term).toEqual({ tier: 'svip', days: 30 });
  });

  test.each([{ priceCents: 3100 }, { days: 7 }, { onSale: false }])(
    'a plan changed to %o since it was shown is refused',
    async (change) => {
      const shown = await savePlan();
      await savePlan({ ...shown, ...change });
      expect((await order(await api.signIn(), shown)).body.code).toBe('membership.plan_changed');
    },
  );
});

describe('receipts', () => {
  test('one receipt sent many times counts once, and two sent at once both count', async () => {
    setClock();
    const user = await api.signIn();
    const [one, two] = [await instantReceipt(user), await instantReceipt(user)];
    await Promise.all([
      present(user, one, one),
      present(user, two),
      present(user, one),
      present(user, two, one),
    ]);
    expect((await standing(user)).entitlements).toEqual([{ tier: 'vip', expiresAt: '2030-04-30' }]);
  });

  test("a forged, altered or other user's receipt is refused and changes nothing", async () => {
    const user = await api.signIn();
    const own = await instantReceipt(user);
    const forged = signReceipt('a guess', {
      id: randomUUID(),
      userId: user.user.id,
      tier: 'svip',
      days: 999,
    });
    const altered = `${forged.split('.')[0]}.${own.split('.')[1]}`;
    for (const bad of [forged, altered, await instantReceipt(await api.signIn()), '', '.', '子.午']) {
      expect((await present(user, own, bad)).body.code).toBe('membership.bad_receipt');
    }
    expect(await standing(user)).toEqual(NOTHING);
  });

  test('changing any one character voids a receipt', async () => {
    const claim = { id: 'a', userId: 'b', tier: 'vip', days: 30 };
    const [receipt, verify] = [signReceipt('key', claim), verifierFor('key')];
    expect(await verify(receipt)).toEqual(claim);
    const isVoid = async (at, character) => {
      fc.pre(character !== receipt[at]);
      return (await verify(receipt.slice(0, at) + character + receipt.slice(at + 1))) === undefined;
    };
    await fc.assert(fc.asyncProperty(fc.nat(receipt.length - 1), fc.string({ maxLength: 1 }), isVoid), {
      seed: 18,
      numRuns: 500,
    });
  });

  test("production refuses the instant store's receipt", async () => {
    const production = await buildServer({ ...api.context, ...membershipAdapters(api.context.config) });
    onTestFinished(() => production.close());
    const user = await api.signIn();
    const reply = await production.inject({
      method: 'POST',
      url: '/api/membership/receipts',
      headers: { authorization: `Bearer ${user.token}` },
      payload: { receipts: [await instantReceipt(user)] },
    });
    expect(reply.json().code).toBe('membership.bad_receipt');
  });
});

test.each([
  ['2030-03-31T15:59:00Z', 480, 'vip'],
  ['2030-03-31T16:00:00Z', 480, 'none'],
  ['2030-04-01T06:59:00Z', -420, 'vip'],
  ['2030-04-01T07:00:00Z', -420, 'none'],
])('a membership through 31 March, at %s and %i min from UTC, is %s', async (instant, utcOffsetMin, tier) => {
  const { user, call } = await api.signIn();
  await storeEntitlements(api.pool, user.id, A_MONTH.entitlements);
  await call('POST /membership/standing', { body: { utcOffsetMin } });
  setClock(instant);
  expect(await tierOf(api.pool, user.id)).toBe(tier);
});

test('a membership order that lapsed before staff saw the payment still grants all its days', async () => {
  setClock();
  const buyer = await api.signIn();
  const placed = (await order(buyer)).body;
  await makeOverdue(api, [placed]);
  await shop.tidy(api.context);
  expect((await buyer.call('GET /membership/order')).body.order).toBeNull();
  await actOn(staff, placed, 'settle');
  expect(await standing(buyer)).toEqual(A_MONTH);
});

test.each([-720, 840])(
  'at UTC offset %i min, a user is counted as a member through their own last day',
  async (utcOffsetMin) => {
    const count = async () => (await staff.call('GET /staff/member-count')).body.count;
    const [before, member] = [await count(), await api.signIn()];
    await member.call('POST /membership/standing', { body: { utcOffsetMin } });
    await makeMember(api.pool, member.user.id, 'vip', 0);
    expect(await count()).toBe(before + 1);
    await makeMember(api.pool, member.user.id, 'vip', -1);
    expect(await count()).toBe(before);
  },
);

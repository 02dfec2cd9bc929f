import { expect, test, vi } from 'vitest';
import { mistyped, newNumberProof, ownProof } from '@/test/support/account';
import { serveApi } from '@/test/support/api';
import { freshPhone } from '@/test/support/phones';

const api = serveApi();

const start = (user, body) => user.call('POST /me/phone-change', { body });
const finish = (user, body) => user.call('PUT /me/phone', { body });
const askFor = (user, phone) => user.call('POST /me/phone-change/codes', { body: { phone } });
const moveTo = async (user, phone = freshPhone()) => finish(user, await newNumberProof(api, user, phone));
const codeOf = async (reply) => (await reply).body.code;

async function proved(user = undefined) {
  user ??= await api.signIn();
  await start(user, await ownProof(api, user, 'old_phone'));
  return user;
}

test('a change keeps the account, signs out the other devices and tells the old number', async () => {
  const [me, stranger] = [await proved(), await api.signIn()];
  const { id, phone: oldPhone } = me.user;
  const tablet = await api.signIn({ phone: oldPhone });
  const phone = freshPhone();

  expect((await moveTo(me, phone)).body).toMatchObject({ id, phone });
  expect((await me.call('GET /me')).body.phone).toBe(phone);
  expect(await codeOf(tablet.call('GET /me'))).toBe('common.signed_out');
  expect((await stranger.call('GET /me')).status).toBe(200);
  expect(api.sms.sent.at(-1)).toEqual({ phone: oldPhone, purpose: 'phone_changed' });
  expect((await api.signIn({ phone: oldPhone })).user.id).not.toBe(id);
  expect(await codeOf(askFor(me, freshPhone()))).toBe('account.old_phone_unproved');
});

test('a typo in the second code wastes nothing and signs no one out', async () => {
  const me = await proved();
  const tablet = await api.signIn({ phone: me.user.phone });
  const proof = await newNumberProof(api, me, freshPhone());

  expect(await finish(me, { ...proof, code: mistyped(proof.code) })).toMatchObject({
    status: 401,
    body: { code: 'auth.wrong_code' },
  });
  expect((await tablet.call('GET /me')).body.phone).toBe(me.user.phone);
  expect((await finish(me, proof)).status).toBe(200);
});

test('each proof belongs to the sign-in that asked for it', async () => {
  const me = await api.signIn();
  const tablet = await api.signIn({ phone: me.user.phone });
  const first = await ownProof(api, me, 'old_phone');
  expect(await codeOf(start(tablet, first))).toBe('auth.wrong_code');
  expect((await start(me, first)).status).toBe(200);
  expect(await codeOf(askFor(tablet, freshPhone()))).toBe('account.old_phone_unproved');

  const second = await newNumberProof(api, me, freshPhone());
  expect(await codeOf(finish(await proved(), second))).toBe('auth.wrong_code');
  expect(await codeOf(api.call('POST /auth/sessions', { body: second }))).toBe('auth.expired_code');
});

test('the first proof runs out', async () => {
  const me = await proved();
  const proof = await newNumberProof(api, me, freshPhone());
  await api.pool.query(`update phone_changes set proved_at = now() - interval '21 minutes'`);
  expect(await codeOf(finish(me, proof))).toBe('account.old_phone_unproved');
  expect((await moveTo(await proved(me))).status).toBe(200);
});

test('a taken number is refused only to whoever holds it, and another can be tried', async () => {
  const [me, other] = [await proved(), await api.signIn()];
  expect(await moveTo(me, other.user.phone)).toMatchObject({
    status: 409,
    body: { code: 'account.phone_taken' },
  });
  expect(await codeOf(askFor(me, me.user.phone.replace('+86', '')))).toBe('account.same_phone');
  expect(await codeOf(askFor(me, '12345'))).toBe('auth.invalid_phone');
  expect((await moveTo(me)).status).toBe(200);
});

test('of two devices that change the number at once, one wins', async () => {
  const me = await proved();
  const tablet = await proved(await api.signIn({ phone: me.user.phone }));
  const proofs = [
    await newNumberProof(api, me, freshPhone()),
    await newNumberProof(api, tablet, freshPhone()),
  ];
  const replies = await Promise.all([finish(me, proofs[0]), finish(tablet, proofs[1])]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, expect.toBeOneOf([401, 403])]);
});

test('a code sent to the old number is worth nothing after the change', async () => {
  const me = await proved();
  const body = await ownProof(api, me, 'delete_account');
  await moveTo(me);
  expect(await codeOf(me.call('POST /me/deletion', { body }))).toBe('auth.expired_code');
});

test('the change stands when the old number cannot be told', async () => {
  const me = await proved();
  const proof = await newNumberProof(api, me, freshPhone());
  vi.spyOn(api.sms, 'send').mockRejectedValueOnce(new Error('The gateway is down'));
  expect((await finish(me, proof)).status).toBe(200);
});

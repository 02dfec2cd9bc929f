import { describe, expect, test } from 'vitest';
import { mistyped } from '@/test/support/account';
import { freshPhone } from '@/test/support/phones';
import { serveApi } from '@/test/support/api';
import { readConfig } from '../config';
import { normalPhone } from './phones';

const api = serveApi({ SMS_HOURLY_PER_NUMBER: '8' });

async function challenge(phone = freshPhone()) {
  const { body } = await api.call('POST /auth/codes', { body: { phone } });
  const code = api.sms.lastCodeFor(body.phone);
  const wrong = mistyped(code);
  const attempt = (typed) =>
    api.call('POST /auth/sessions', { body: { challengeId: body.challengeId, code: typed } });
  return { phone: body.phone, code, wrong, attempt };
}

async function pass(interval) {
  await api.pool.query('update sms_codes set sent_at = sent_at - $1::interval', [interval]);
  await api.pool.query('update code_failures set locked_until = locked_until - $1::interval', [interval]);
}

describe('phone numbers', () => {
  test.each([
    '138 0013 8000',
    '+8613800138000',
    '１３８００１３８０００',
    '0086 138-0013-8000',
    '8613800138000',
    '(+86) 13800138000',
    '\u202d138 0013 8000\u202c',
  ])('%s is +8613800138000', (phone) =>
    expect(normalPhone({ countryCode: '+86', phone })).toBe('+8613800138000'),
  );

  test('a trunk prefix is dropped', () => {
    expect(normalPhone({ countryCode: '886', phone: '0912 345 678' })).toBe('+886912345678');
  });

  test.each(['1380013', 'hello', '010 6552 9988'])('%s is refused', async (phone) => {
    expect(await api.call('POST /auth/codes', { body: { phone } })).toMatchObject({
      status: 400,
      body: { code: 'auth.invalid_phone' },
    });
  });
});

describe('codes', () => {
  test('two spellings of a number reach one account', async () => {
    const first = await challenge('138 0013 8000');
    const { body } = await first.attempt(first.code);
    const second = await challenge('+8613800138000');
    expect((await second.attempt(second.code)).body.user.id).toBe(body.user.id);
  });

  test('a code works once, even when sent twice at the same time', async () => {
    const { code, attempt } = await challenge();
    const replies = await Promise.all([attempt(code), attempt(code)]);
    expect(replies.map((reply) => reply.status).sort()).toEqual([200, 401]);
  });

  test('a code expires after five minutes', async () => {
    const { code, attempt } = await challenge();
    await pass('301 seconds');
    expect(await attempt(code)).toMatchObject({ status: 401, body: { code: 'auth.expired_code' } });
  });

  test('five failures lock the number for ten minutes, however they race', async () => {
    const { phone, code, wrong, attempt } = await challenge();
    const replies = await Promise.all(Array.from({ length: 9 }, () => attempt(wrong)));
    expect(replies.filter((reply) => reply.body.code === 'auth.wrong_code')).toHaveLength(5);
    expect((await attempt(code)).body).toMatchObject({ code: 'auth.locked', values: { minutes: 10 } });
    await pass('601 seconds');
    const later = await challenge(phone);
    expect((await later.attempt(later.code)).status).toBe(200);
  });

  test('new codes do not reset the count, and the 25th failure locks for a day', async () => {
    const phone = freshPhone();
    let current;
    for (const guesses of [3, 2, 5, 5, 5, 5]) {
      await pass('601 seconds');
      current = await challenge(phone);
      for (let guess = 0; guess < guesses; guess++) await current.attempt(current.wrong);
    }
    expect((await current.attempt(current.code)).body).toMatchObject({
      code: 'auth.locked',
      values: { minutes: 1440 },
    });
  });

  test('sending waits a minute between codes and stops at the hourly limit', async () => {
    const body = { phone: freshPhone() };
    await api.call('POST /auth/codes', { body });
    expect((await api.call('POST /auth/codes', { body })).body.code).toBe('auth.resend_later');
    const statuses = [];
    for (let sent = 1; sent <= 8; sent++) {
      await pass('61 seconds');
      statuses.push((await api.call('POST /auth/codes', { body })).status);
    }
    expect(statuses).toEqual([...Array(7).fill(200), 429]);
  });
});

describe('sessions', () => {
  test('signing out revokes the token', async () => {
    const { call, user } = await api.signIn();
    expect((await call('GET /me')).body).toEqual(user);
    await call('DELETE /auth/session');
    expect(await call('GET /me')).toMatchObject({ status: 401, body: { code: 'common.signed_out' } });
  });

  test('a token left idle for thirty days is refused', async () => {
    const { call, user } = await api.signIn();
    await api.pool.query(`update sessions set used_at = now() - interval '31 days' where user_id = $1`, [
      user.id,
    ]);
    expect((await call('GET /me')).status).toBe(401);
  });
});

test('the OpenAPI document comes from the contract', async () => {
  const { body } = await api.call('GET /openapi.json');
  expect(body.paths['/api/me'].get.security).toEqual([{ bearer: [] }]);
  expect(body.paths['/api/auth/codes'].post.requestBody.content['application/json'].schema.required).toEqual([
    'phone',
  ]);
});

test('each missing setting is named', () => {
  expect(() => readConfig({ SERVER_SECRET: '' })).toThrow(
    /DATABASE_URL: is not set\nSERVER_SECRET: is not set/,
  );
});

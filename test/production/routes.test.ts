import { beforeAll, expect, test } from 'vitest';
import { endpoints } from '@/src/contract/api';
import { serveApi } from '../support/api';
import { brokenRequests, oddRequests } from './spoiledRequests';
import { PRIVATE, validRequests } from './validRequests';

const api = serveApi();
const keys = Object.keys(endpoints);
const signedInKeys = keys.filter((key) => key !== 'DELETE /auth/session');
const isForStaff = (key) => key.includes(' /staff/');
const PARTS = ['params', 'query', 'body'];
let owner, staff, requests;

beforeAll(async () => {
  [owner, staff] = [await api.signIn(), await api.signIn({ staff: true })];
  requests = await validRequests(owner, staff);
});

/** Every row in the database, but for the counts of attempts. */
async function everyRow() {
  const { rows: tables } = await api.pool.query(
    `select tablename as name from pg_tables where schemaname = 'public' and tablename <> 'rate_counters'`,
  );
  const selects = tables.map(
    ({ name }) => `select '${name} ' || left(t::text, 200) || md5(t::text) as line from ${name} t`,
  );
  return (await api.pool.query(`${selects.join(' union all ')} order by 1`)).rows.map(({ line }) => line);
}

async function walk(walked, callerFor, requestsFor = (key) => [requests[key]]) {
  const replies = [];
  for (const key of walked) {
    for (const request of requestsFor(key))
      replies.push({ key, ...(await callerFor(key).call(key, request)) });
  }
  return replies;
}

const keysWhere = (replies, holds) => [...new Set(replies.filter(holds).map(({ key }) => key))].sort();
const rightful = (key) => (isForStaff(key) ? staff : owner);
const isAllowed = (key, request) =>
  PARTS.every((part) => endpoints[key][part]?.safeParse(request[part]).success ?? true);

test('the walk covers the whole route table', () => {
  const served = Object.entries(api.server.swagger().paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.slice(4).replace(/{(\w+)}/g, ':$1')}`,
    ),
  );
  expect(served.filter((key) => !key.includes(' /dev/')).sort()).toEqual(keys.toSorted());
  expect(keys.filter((key) => PARTS.some((part) => endpoints[key][part] && !requests[key]?.[part]))).toEqual(
    [],
  );
});

test('a stranger can only sign in and ask after the server', async () => {
  const replies = await walk(keys, () => api);
  expect(keysWhere(replies, ({ body }) => body.code !== 'common.signed_out')).toEqual([
    'GET /health',
    'GET /ready',
    'POST /auth/codes',
    'POST /auth/sessions',
  ]);
});

test('a user who is not staff is turned away from the whole back office', async () => {
  const before = await everyRow();
  expect(keysWhere(await walk(keys.filter(isForStaff), () => owner), ({ status }) => status !== 403)).toEqual(
    [],
  );
  expect(await everyRow()).toEqual(before);
});

test("another user who sends the owner's ids reads and changes nothing of theirs", async () => {
  const shows =
    (secret) =>
    ({ body }) =>
      JSON.stringify(body).includes(secret);
  const reads = ['GET /me/data', 'GET /orders/:id', 'GET /support/messages', 'POST /sync/pull'];
  expect(keysWhere(await walk(reads, () => owner), shows(PRIVATE))).toEqual(reads);

  const before = await everyRow();
  const other = await api.signIn();
  // Reporting is the one way in which a user is meant to affect another's post.
  const replies = await walk(
    signedInKeys.filter((key) => key !== 'POST /reports'),
    () => other,
  );
  expect(keysWhere(replies, shows(PRIVATE))).toEqual([]);
  expect(keysWhere(replies, shows(owner.user.phone.slice(3)))).toEqual([]);
  expect(keysWhere(replies, ({ status, body }) => status >= 500 || Buffer.isBuffer(body))).toEqual([]);

  const after = await everyRow();
  expect(before.filter((line) => !after.includes(line))).toEqual([]);
  const imageId = requests['DELETE /images/:id'].params.id;
  expect(after.filter((line) => line.includes(imageId) && !before.includes(line))).toEqual([]);
});

test('malformed and oversized input is refused, and changes nothing', async () => {
  const before = await everyRow();
  const replies = await walk(Object.keys(requests), rightful, (key) => [
    ...brokenRequests(requests[key]),
    ...oddRequests(requests[key]).filter((request) => !isAllowed(key, request)),
  ]);
  expect(replies.length).toBeGreaterThan(2000);
  expect(keysWhere(replies, ({ status, body }) => status < 400 || status >= 500 || !body.code)).toEqual([]);
  expect(await everyRow()).toEqual(before);
});

test('odd values that a schema allows cause no fault', async () => {
  const replies = await walk(Object.keys(requests), rightful, (key) =>
    oddRequests(requests[key]).filter((request) => isAllowed(key, request)),
  );
  expect(replies.length).toBeGreaterThan(300);
  expect(keysWhere(replies, ({ status }) => status >= 500)).toEqual([]);
});

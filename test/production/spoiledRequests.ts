import { randomUUID } from 'node:crypto';

const ODD_TEXTS = [
  '',
  'a\u0000b',
  `%_\\'"<`,
  '-1',
  '0.5',
  '2147483648',
  '9'.repeat(20),
  randomUUID(),
  '山'.repeat(20_001),
];
const ODD_VALUES = [
  ...ODD_TEXTS,
  '\ud800',
  null,
  true,
  -1,
  0.5,
  2 ** 31,
  Number.MAX_SAFE_INTEGER,
  1e308,
  [],
  {},
];

/** Copies of a value, each with one part, at any depth, replaced by an odd one. */
function withOnePartOdd(value, odd) {
  if (value === null || typeof value !== 'object' || Buffer.isBuffer(value)) return [];
  return Object.keys(value).flatMap((key) =>
    [...odd, ...withOnePartOdd(value[key], odd)].map((part) =>
      Object.assign(structuredClone(value), { [key]: part }),
    ),
  );
}

/** Requests that differ from a valid one in one value. A schema may still allow some of them. */
export function oddRequests(request) {
  const vary = (part, odd) =>
    withOnePartOdd(request[part], odd).map((value) => ({ ...request, [part]: value }));
  return [...vary('params', ODD_TEXTS.slice(1)), ...vary('query', ODD_TEXTS), ...vary('body', ODD_VALUES)];
}

const BROKEN_BODIES = [
  ['application/json', '{"cut":'],
  ['application/json', '{"__proto__":{"staff":true}}'],
  ['application/json', '['.repeat(100_000) + ']'.repeat(100_000)],
  ['application/json', Buffer.alloc(20 * 2 ** 20, ' ')],
  ['application/octet-stream', Buffer.alloc(20 * 2 ** 20)],
  ['application/octet-stream', Buffer.from('no picture')],
  ['text/xml', '<a/>'],
];

/** Requests whose body is cut short, too deep, too large or of another type. */
export function brokenRequests(request) {
  if (!request.body) return [];
  return BROKEN_BODIES.map(([type, body]) => ({ ...request, body, headers: { 'content-type': type } }));
}

import { REQUEST_LIMITS } from '@visa-timeline/server/http/request-limits';
import { ROUTES } from '@visa-timeline/server/routes';
import { expect, test } from 'vitest';
import { listRouteFields, startRouteClient } from './support/route-client';

const MALFORMED_BODIES = [
  ['truncated JSON', 400, '{"a":'],
  ['invalid UTF-8', 400, Buffer.from([0xff, 0xfe, 0x00])],
  ['a __proto__ key', 400, '{"__proto__":{"isModerator":true}}'],
  ['nested arrays', 400, '['.repeat(100_000) + ']'.repeat(100_000)],
  ['nested objects', 400, `${'{"a":'.repeat(30_000)}1${'}'.repeat(30_000)}`],
  ['an oversized body', 413, JSON.stringify('x'.repeat(REQUEST_LIMITS.bodyLimit))],
  ['another media type', 415, '<a/>', { 'content-type': 'application/xml' }],
];

/** No field accepts any of these. */
const INVALID_VALUES = {
  'a NUL byte': 'a\0b',
  'a lone surrogate': 'a\ud800',
  'a long string': 'x'.repeat(10_000),
  'an object': { toString: 1 },
  'an array': [[]],
};

/** Some fields accept these, and they are at or past the limits of PostgreSQL's types. */
const BOUNDARY_VALUES = [
  ...[null, '', ' ', "'\\%", '\u200b', 'constructor', 'x'.repeat(280), '😀'.repeat(280)],
  ...['0000-01-01', '0001-01-01', '9999-12-31', '2025-02-30'],
  ...[-1, 0, 0.5, 1e-320, 2 ** 31, Number.MAX_SAFE_INTEGER, 1e308, '9'.repeat(15), true],
  `updated_${'9'.repeat(15)}_${'-'.repeat(36)}`,
  `lodged_-${'9'.repeat(15)}_${'-'.repeat(36)}`,
];

const ERROR_DETAIL = { code: expect.any(String), message: expect.any(String) };

const routesWithPayload = ROUTES.filter(({ method }) => method !== 'GET');
const routesWithFields = ROUTES.filter((route) => listRouteFields(route).length > 0);

/** An edit with an invalid value is refused inside a 200, so that it blocks no other edit. */
function getRefusal({ status, body }) {
  return status >= 400 && status < 500 ? body.error : body?.outcomes?.[0].error;
}

test.for(routesWithPayload)('$method $url refuses a malformed body', async (route) => {
  const client = await startRouteClient(route);
  for (const [name, status, payload, headers] of MALFORMED_BODIES) {
    const response = await client.sendPayload(payload, headers);
    expect.soft(response, name).toMatchObject({ status, body: { error: ERROR_DETAIL } });
  }
});

test.for(routesWithFields)('$method $url refuses an invalid value in any field', async (route) => {
  const client = await startRouteClient(route);
  for (const path of listRouteFields(route)) {
    for (const [name, value] of Object.entries(INVALID_VALUES)) {
      const refusal = getRefusal(await client.sendFieldValue(path, value));
      expect.soft(refusal, `${name} in ${path.join('.')}`).toMatchObject(ERROR_DETAIL);
    }
  }
  // Otherwise the refusals above could be caused by the other fields.
  expect(getRefusal(await client.sendValidInput())?.code).not.toBe('invalid_input');
});

test.for(routesWithFields)('$method $url has no 5xx for a boundary value', async (route) => {
  const client = await startRouteClient(route);
  for (const path of listRouteFields(route)) {
    for (const value of BOUNDARY_VALUES) {
      const { status } = await client.sendFieldValue(path, value);
      expect.soft(status, `${value} in ${path.join('.')}`).toBeLessThan(500);
    }
  }
});

import { beforeEach, expect, test } from 'vitest';
import { startTestServer } from '../support/test-server';

const PATH = '/v1/published-times/DE';
const TIMES = {
  p50Months: 2.5,
  p90Months: 7,
  publishedAt: '2026-01-05',
  url: 'https://immi.homeaffairs.gov.au/visas?page=1',
};
let api;
let moderator;

beforeEach(async () => {
  api = await startTestServer();
  moderator = await api.createUser('moderator@example.com', { isModerator: true });
});

function putTimes(fields = {}) {
  return api.sendRequest('PUT', PATH, { token: moderator.token, body: { ...TIMES, ...fields } });
}

async function listTimes() {
  return (await api.sendRequest('GET', '/v1/published-times')).body.items;
}

test('a new database has no published times', async () => {
  expect(await listTimes()).toEqual([]);
});

test("a second PUT replaces a stream's times", async () => {
  await putTimes({ p90Months: 9 });
  await putTimes();
  expect(await listTimes()).toEqual([{ ...TIMES, stream: 'DE' }]);
});

test("DELETE removes a stream's times", async () => {
  await putTimes();
  await api.sendRequest('DELETE', PATH, { token: moderator.token });
  expect(await listTimes()).toEqual([]);
});

test.each([
  ['DE', { ...TIMES, stream: 'DE' }],
  ['TRT', null],
])('Place In Line for %s has the times of that stream only', async (stream, expectedTimes) => {
  await putTimes();
  const { body } = await api.sendRequest('GET', `/v1/stats/place-in-line?stream=${stream}`);
  expect(body.publishedTimes).toEqual(expectedTimes);
});

test.each(['PUT', 'DELETE'])('%s needs a moderator', async (method) => {
  const { token } = await api.createUser('applicant@example.com');
  expect((await api.sendRequest(method, PATH, { body: TIMES })).status).toBe(401);
  expect((await api.sendRequest(method, PATH, { body: TIMES, token })).status).toBe(403);
});

test.each([
  ['url', 'http://immi.homeaffairs.gov.au/'],
  ['url', 'https://homeaffairs.gov.au.example.com/'],
  ['url', 'https://nothomeaffairs.gov.au/'],
  ['url', 'https://homeaffairs.gov.au@example.com/'],
  ['url', 'https://homeaffairs.gov.au/\u0000'],
  ['p50Months', 0],
  ['p90Months', 2],
  ['publishedAt', '0000-01-01'],
  ['publishedAt', '9999-01-01'],
])('%s of %j is a 400 that names the field', async (field, value) => {
  const { status, body } = await putTimes({ [field]: value });
  expect([status, body.error.field]).toEqual([400, field]);
});

test('a 90% time below the 50% time has its own message', async () => {
  const { body } = await putTimes({ p90Months: 2 });
  expect(body.error.message).toBe("The 90% time can't be shorter than the 50% time.");
});

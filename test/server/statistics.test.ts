import { randomUUID } from 'node:crypto';
import { formatQueryString } from '@visa-timeline/core/api/query-string';
import { buildCaseIndex } from '@visa-timeline/core/case-index/case-index';
import { computeOverview } from '@visa-timeline/core/statistics/overview';
import { beforeEach, expect, test } from 'vitest';
import { simulateCommunity } from '../../dev/sample-community/simulate-community';
import { seedCases } from '../../dev/seed-database';
import { collectCaseCounts } from '../support/case-counts';
import { buildGrant, buildGrants, getPastDate, TODAY } from '../support/queue-builders';
import { startTestServer } from '../support/test-server';

const OWN_QUERY = { stream: 'DE', occupation: '261313', visaLodgedAt: getPastDate(400) };
let api;

beforeEach(async () => {
  api = await startTestServer();
  api.setNow(`${TODAY}T12:00:00Z`);
});

async function getBody(path, query = {}) {
  const { status, body } = await api.sendRequest('GET', path + formatQueryString(query));
  expect(status).toBe(200);
  return body;
}

async function seedCommunity(caseCount) {
  const records = simulateCommunity({ caseCount, today: TODAY, seed: 1 });
  await seedCases(api.db, records);
  return records;
}

test("the server's Overview of several batches equals core's", async () => {
  const index = buildCaseIndex(await seedCommunity(2100));
  expect(await getBody('/v1/stats/all/all')).toEqual(
    computeOverview(index, { stream: 'all', occupation: 'all' }, TODAY),
  );
});

test("every count's filter is a list request with that total", async () => {
  await seedCommunity(500);
  const counts = collectCaseCounts([
    await getBody('/v1/stats/DE/all'),
    await getBody('/v1/stats/place-in-line', { ...OWN_QUERY, activeOnly: true }),
  ]);
  expect(counts.length).toBeGreaterThan(100);
  for (const { count, filter } of counts) {
    expect((await getBody('/v1/cases', filter)).total).toBe(count);
  }
});

test("Movement ends on the device's date", async () => {
  await seedCases(api.db, [buildGrant(100, 101)]);
  const countGrants = async (query) =>
    (await getBody('/v1/stats/all/all', query)).movement[0].grants.count;
  expect(await countGrants({})).toBe(0);
  expect(await countGrants({ today: getPastDate(-1) })).toBe(1);
});

test("a private case's id gets the same answer as an unused id", async () => {
  const privateCase = buildGrant(400, 100, { visibility: 'private' });
  await seedCases(api.db, [privateCase, ...buildGrants(6, 400, 200)]);
  const getAnswer = async (excludeId) => {
    const body = await getBody('/v1/stats/place-in-line', { ...OWN_QUERY, excludeId });
    return JSON.stringify(body).replaceAll(excludeId, '');
  };
  expect(await getAnswer(privateCase.id)).toBe(await getAnswer(randomUUID()));
});

test.each([
  '/v1/stats/XX/all',
  '/v1/stats/DE/000000',
  '/v1/stats/all/all?today=9999-12-31',
  '/v1/stats/all/all?today=0000-01-01',
  '/v1/stats/place-in-line?visaLodgedAt=2026-01-01',
  '/v1/stats/place-in-line?stream=DE&visaLodgedAt=1999-12-31',
  '/v1/stats/place-in-line?stream=DE&visaLodgedAt=2030-01-01',
])('%s is a 400', async (path) => {
  expect((await api.sendRequest('GET', path)).status).toBe(400);
});

test.each([
  { visaLodgedAt: '2000-01-01', today: '2099-12-31' },
  { visaLodgedAt: '2000-01-01', today: '2000-01-01' },
  { visaLodgedAt: '2099-12-31', today: '2099-12-31' },
])('the extreme dates %j get an empty cohort', async (dates) => {
  await seedCommunity(300);
  const { position } = await getBody('/v1/stats/place-in-line', { stream: 'DE', ...dates });
  expect(position.cohort.granted.count).toBe(0);
});

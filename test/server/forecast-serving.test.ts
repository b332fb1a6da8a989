import { isInStatisticsPool } from '@visa-timeline/core/access/case-access';
import { formatQueryString } from '@visa-timeline/core/api/query-string';
import { toForecastCase } from '@visa-timeline/core/forecast/forecast-case';
import { fitForecastModel } from '@visa-timeline/core/forecast/forecast-model';
import { predictGrant } from '@visa-timeline/core/forecast/predict-grant';
import { computeTrackRecord } from '@visa-timeline/core/forecast/track-record';
import { beforeEach, expect, test } from 'vitest';
import { simulateCommunity } from '../../dev/sample-community/simulate-community';
import { seedCases } from '../../dev/seed-database';
import { buildGrants, getPastDate, TODAY } from '../support/queue-builders';
import { startTestServer } from '../support/test-server';

const QUERY = {
  stream: 'DE',
  occupation: '261313',
  visaLodgedAt: getPastDate(100),
  regional: true,
};
const RECORDS = [
  ...simulateCommunity({ caseCount: 1500, today: TODAY, seed: 1 }),
  ...buildGrants(50, 30, 20, { source: 'imported' }),
].map((record, index) => ({ ...record, labelNumber: index }));
const POOL = RECORDS.filter(isInStatisticsPool).flatMap((record) => toForecastCase(record) ?? []);
let api;

beforeEach(async () => {
  api = await startTestServer();
  api.setNow(`${TODAY}T12:00:00Z`);
});

async function getForecast() {
  const path = `/v1/stats/place-in-line${formatQueryString(QUERY)}`;
  return (await api.sendRequest('GET', path)).body.forecast;
}

async function getTrackRecord() {
  return (await api.sendRequest('GET', '/v1/stats/track-record')).body;
}

test("the forecast equals core's on the statistics pool", async () => {
  await seedCases(api.db, RECORDS);
  const expectedForecast = predictGrant(fitForecastModel(POOL, TODAY), QUERY, TODAY);
  expect(expectedForecast).not.toBeNull();
  expect(await getForecast()).toEqual(expectedForecast);
});

test("the track record equals core's on the statistics pool", async () => {
  await seedCases(api.db, RECORDS);
  const expectedRecord = computeTrackRecord(POOL, TODAY);
  expect(expectedRecord).not.toBeNull();
  expect(await getTrackRecord()).toEqual(expectedRecord);
});

test('an empty community has no forecast and no track record', async () => {
  expect(await Promise.all([getForecast(), getTrackRecord()])).toEqual([null, null]);
});

test('new cases enter the forecast a minute later', async () => {
  await getForecast();
  await seedCases(api.db, RECORDS);
  expect(await getForecast()).toBeNull();
  api.setNow(`${TODAY}T12:01:00Z`);
  await expect.poll(getForecast, { timeout: 30_000 }).not.toBeNull();
});

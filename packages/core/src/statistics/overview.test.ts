import { expect, test } from 'vitest';
import { buildCase } from '../../../../test/support/case-builders';
import {
  buildGrant,
  buildGrants,
  buildOpenCases,
  getPastDate,
  TODAY,
} from '../../../../test/support/queue-builders';
import { buildCaseIndex } from '../case-index/case-index';
import { computeOverview } from './overview';

function getOverview(records, query = {}) {
  const index = buildCaseIndex(records);
  return computeOverview(index, { stream: 'all', occupation: 'all', ...query }, TODAY);
}

test('an empty community has no figures, rather than zeros', () => {
  expect(getOverview([])).toMatchObject({
    processingTimes: null,
    queue: { grantingMonth: null, months: [], recentGrants: [] },
  });
});

test('the median is the nearest rank, and the average is rounded', () => {
  const records = [100, 200, 300, 403].map((waitDays) => buildGrant(500, waitDays));
  expect(getOverview(records).processingTimes).toMatchObject({ medianDays: 200, averageDays: 251 });
});

test.each([
  [{ visibility: 'private' }, 1],
  [{ source: 'imported', verified: false }, 1],
  [{ source: 'imported', verified: true }, 2],
])('a second grant with %j makes the grant count %i', (fields, expectedCount) => {
  const { processingTimes } = getOverview([buildGrant(300, 100), buildGrant(300, 200, fields)]);
  expect(processingTimes.grants.count).toBe(expectedCount);
});

test('the recent period holds the grants of the last 90 days', () => {
  const records = [buildGrant(300, 300 - 89), buildGrant(300, 300 - 90)];
  expect(getOverview(records, { period: 'recent' }).processingTimes).toMatchObject({
    grants: { count: 1 },
    medianDays: 211,
  });
});

test('an outlier joins the last bin and does not widen the bins', () => {
  const records = [...buildGrants(100, 500, 440), buildGrant(9000, 8000)];
  const { histogram } = getOverview(records).processingTimes;
  expect(histogram).toHaveLength(15);
  expect(histogram.at(-1)).toMatchObject({ fromDays: 420, toDays: null, count: 101 });
});

test('3 grants in the last 7 days show as 3, and one 7 days ago needs the 14-day window', () => {
  const records = [0, 3, 6, 7].map((daysAgo) => buildGrant(200, 200 - daysAgo));
  expect(getOverview(records).movement).toMatchObject([
    { windowDays: 7, grants: { count: 3 }, openCaseChange: -3 },
    { windowDays: 14, grants: { count: 4 }, openCaseChange: -4 },
    { windowDays: 30, grants: { count: 4 }, openCaseChange: -4 },
  ]);
});

test('a nomination refused before visa lodgement does not change the open cases', () => {
  const refusal = buildCase({ dates: { nomination_lodged: getPastDate(50), refused: TODAY } });
  const [movement] = getOverview([refusal, ...buildOpenCases(2, 1)]).movement;
  expect(movement).toMatchObject({ grants: { count: 0 }, openCaseChange: 2 });
});

test.each([
  [5, 10, { month: '2025-08', windowDays: 30 }],
  [5, 60, { month: '2025-08', windowDays: 90 }],
  [4, 10, null],
  [5, 90, null],
])('%i grants made %i days ago give the granting month %j', (caseCount, daysAgo, grantingMonth) => {
  const { queue } = getOverview(buildGrants(caseCount, 300, 300 - daysAgo));
  expect(queue).toMatchObject({ grantingMonth });
});

test('each lodgement month has its share decided', () => {
  const records = [...buildGrants(2, 300, 100), ...buildOpenCases(1, 300), ...buildOpenCases(4, 0)];
  expect(getOverview(records).queue.months).toMatchObject([
    { month: '2025-08', count: 3, decidedCount: 2 },
    { month: '2026-06', count: 4, decidedCount: 0 },
  ]);
});

test('the five latest grants are listed, newest first', () => {
  const records = [100, 110, 120, 130, 140, 150].map((waitDays) => buildGrant(150, waitDays));
  const { recentGrants } = getOverview(records).queue;
  expect(recentGrants.map(({ waitDays }) => waitDays)).toEqual([150, 140, 130, 120, 110]);
  expect(recentGrants[0]).toMatchObject({
    caseId: records[5].id,
    occupationTitle: 'Software Engineer',
    grantedAt: TODAY,
  });
});

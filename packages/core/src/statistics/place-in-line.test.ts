import { range } from 'es-toolkit/math/range';
import { expect, test } from 'vitest';
import { buildCase } from '../../../../test/support/case-builders';
import {
  buildGrant,
  buildGrants,
  buildOpenCases,
  getPastDate,
  TODAY,
} from '../../../../test/support/queue-builders';
import { placeInLineQuerySchema } from '../api/statistics';
import { parseInput } from '../api/validation';
import { buildCaseIndex } from '../case-index/case-index';
import { selectCasePage } from '../case-index/select-case-page';
import { listStageCounts } from './count-filters';
import { buildOwnCaseQuery } from './own-case-query';
import { computePlaceInLine } from './place-in-line';

const CHEF = { occupationCode: '351311' };

function getPosition(records, lodgedDaysAgo, fields = {}) {
  const query = { stream: 'DE', occupation: '261313', visaLodgedAt: getPastDate(lodgedDaysAgo) };
  return computePlaceInLine(buildCaseIndex(records), { ...query, ...fields }, TODAY).position;
}

function getBacklog(records, query = {}) {
  return computePlaceInLine(buildCaseIndex(records), query, TODAY).backlog;
}

test('20 grants from 100 to 290 days give P50 190, P75 240 and P90 270', () => {
  const records = range(100, 300, 10).map((waitDays) => buildGrant(300, waitDays));
  expect(getPosition(records, 300).cohort.percentiles).toEqual({ p50: 190, p75: 240, p90: 270 });
});

test.each([
  [10, { isWidened: false, granted: { count: 10 } }],
  [9, { isWidened: true, granted: { count: 12 } }],
])('%i grants in the occupation give the cohort %j', (grantCount, expectedCohort) => {
  const records = [
    ...buildGrants(grantCount, 300, 100),
    ...buildGrants(3, 300, 100, CHEF),
    ...buildOpenCases(20, 300),
  ];
  expect(getPosition(records, 300).cohort).toMatchObject(expectedCohort);
});

test('the wider cohort keeps the stream and the 90 days on each side', () => {
  const records = [
    ...[209, 210, 390, 391].map((daysAgo) => buildGrant(daysAgo, 100, CHEF)),
    buildGrant(300, 100, { stream: 'TRT' }),
  ];
  expect(getPosition(records, 300).cohort.granted.count).toBe(2);
});

test('4 grants are not enough data', () => {
  const position = getPosition([...buildGrants(4, 200, 30), ...buildOpenCases(9, 200)], 200);
  expect(position).toMatchObject({ cohort: { percentiles: null }, casesLikeYours: null });
});

test('10 early grants among 40 cases read as 25%, not as most', () => {
  const grants = range(100, 120, 2).map((waitDays) => buildGrant(200, waitDays));
  expect(getPosition([...grants, ...buildOpenCases(30, 200)], 130).casesLikeYours).toMatchObject({
    day: 130,
    percent: 25,
    waiting: { count: 30 },
  });
});

test('10 early grants and 30 cases open at day 400 give no percentage on day 130', () => {
  const grants = range(100, 120, 2).map((waitDays) => buildGrant(400, waitDays));
  expect(getPosition([...grants, ...buildOpenCases(30, 400)], 130)).toMatchObject({
    casesLikeYours: null,
    ahead: { count: 30 },
  });
});

test('with fewer than 5 cases at my day, the day is the latest that 5 have reached', () => {
  const records = [210, 190, 180, 170, 160, 150].map((daysAgo) => buildGrant(daysAgo, 100));
  expect(getPosition(records, 200).casesLikeYours).toMatchObject({
    day: 160,
    reached: { count: 5 },
  });
});

test('a closed case is compared at the day of its outcome, without itself', () => {
  const ownCase = buildGrant(300, 150);
  const records = [ownCase, ...buildGrants(2, 300, 100), ...buildGrants(3, 300, 200)];
  const query = parseInput(placeInLineQuerySchema, buildOwnCaseQuery(ownCase));
  expect(getPosition(records, 300, query)).toMatchObject({
    daysWaited: 150,
    casesLikeYours: { day: 150, percent: 40 },
  });
});

test.each([
  [false, 5],
  [true, 0],
])('with activeOnly %s, 5 cases untouched for a year put %i ahead', (activeOnly, count) => {
  const records = [...buildOpenCases(5, 400, { updatedDaysAgo: 365 }), ...buildGrants(5, 400, 90)];
  expect(getPosition(records, 380, { activeOnly })).toMatchObject({
    ahead: { count },
    cohort: { waiting: { count } },
    casesLikeYours: { percent: 50, inactive: { count: 5 } },
  });
});

test.each([
  [90, 1],
  [91, 0],
  [120, 0],
])('a case updated %i days ago leaves %i in the active Backlog', (updatedDaysAgo, count) => {
  const records = buildOpenCases(1, 200, { updatedDaysAgo });
  expect(getBacklog(records).all.count).toBe(1);
  expect(getBacklog(records, { activeOnly: true }).all.count).toBe(count);
});

test('4 cases at biometrics in the Backlog lead to those 4 timelines', () => {
  const atBiometrics = buildOpenCases(4, 100, { stage: 'biometrics' });
  const unverified = buildOpenCases(1, 100, { stage: 'biometrics', source: 'imported' });
  const records = [...atBiometrics, ...unverified, ...buildOpenCases(2, 100)];
  const { stage, count, filter } = listStageCounts(getBacklog(records).all).at(-1);
  const { items } = selectCasePage(buildCaseIndex(records), filter, TODAY);
  expect([stage, count]).toEqual(['biometrics', 4]);
  expect(new Set(items)).toEqual(new Set(atBiometrics.map(({ id }) => id)));
});

test('a case without a visa lodgement is in the Backlog but in no month', () => {
  const records = [buildCase({ dates: { nomination_lodged: TODAY } }), buildCase({ dates: {} })];
  expect(getBacklog(records)).toMatchObject({ all: { count: 1 }, months: [] });
});

test('the Backlog merges the months before its last 23 into one bar', () => {
  const { months } = getBacklog([0, 900, 9000].flatMap((daysAgo) => buildOpenCases(1, daysAgo)));
  expect(months).toHaveLength(24);
  expect(months[0]).toMatchObject({ month: '2024-07', includesEarlier: true, count: 2 });
});

test('a lodgement dated tomorrow in another time zone is on day 0', () => {
  expect(getPosition([], -1).daysWaited).toBe(0);
});

test('a lodgement that no time zone has reached is refused', () => {
  expect(() => getPosition([], -3)).toThrow("That date can't be in the future.");
});

import { mean } from 'es-toolkit/math/mean';
import { sumBy } from 'es-toolkit/math/sumBy';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { collectCaseCounts } from '../../../../test/support/case-counts';
import { addProgress, listNaively } from '../../../../test/support/case-list-oracle';
import {
  communityArbitrary,
  overviewQueryArbitrary,
  placeInLineQueryArbitrary,
} from '../../../../test/support/community-arbitraries';
import { getPastDate, TODAY } from '../../../../test/support/queue-builders';
import { buildCaseIndex } from '../case-index/case-index';
import { countDaysBetween } from '../dates/calendar-date';
import { listStageCounts } from './count-filters';
import { computeOverview } from './overview';
import { computePlaceInLine } from './place-in-line';

const scenarioArbitrary = fc
  .tuple(communityArbitrary, overviewQueryArbitrary, placeInLineQueryArbitrary)
  .map(([records, overviewQuery, ownQuery]) => {
    const index = buildCaseIndex(records);
    const items = addProgress(records);
    const query = { ...ownQuery, excludeId: records[0]?.id };
    const { stream, occupation, period } = overviewQuery;
    const toFilterValue = (value) => (value === 'all' ? undefined : value);
    return {
      items,
      listPool: (filter) => listNaively(items, { ...filter, poolOnly: true }, TODAY),
      scope: { stream: toFilterValue(stream), occupation: toFilterValue(occupation) },
      period,
      query,
      overview: computeOverview(index, overviewQuery, TODAY),
      ...computePlaceInLine(index, query, TODAY),
    };
  });

function testProperty(name, checkScenario) {
  test(name, () =>
    fc.assert(fc.property(scenarioArbitrary, checkScenario), { seed: 3, numRuns: 60 }),
  );
}

function getNearestRank(grants, percent) {
  const waits = grants.map(({ waitDays }) => waitDays).sort((left, right) => left - right);
  return waits.find((_wait, index) => (index + 1) * 100 >= percent * waits.length);
}

const sumCounts = (counts) => sumBy(counts, ({ count }) => count);

testProperty('every count equals the length of its list', (scenario) => {
  const { items, overview, position, backlog } = scenario;
  for (const { count, filter } of collectCaseCounts([overview, position, backlog])) {
    expect(listNaively(items, filter, TODAY).length).toBe(count);
  }
});

testProperty('processing times match a scan', ({ listPool, scope, period, overview }) => {
  const bounds = period === 'recent' ? { grantedFrom: getPastDate(89), grantedTo: TODAY } : {};
  const grants = listPool({ ...scope, ...bounds, stage: 'visa_granted' });
  fc.pre(grants.length > 0);
  const { averageDays, medianDays, histogram } = overview.processingTimes;
  expect(averageDays).toBe(Math.round(mean(grants.map(({ waitDays }) => waitDays))));
  expect(medianDays).toBe(getNearestRank(grants, 50));
  expect(sumCounts(histogram)).toBe(grants.length);
  expect(histogram.length).toBeLessThanOrEqual(16);
});

testProperty(
  'Movement is the open cases today minus those then',
  ({ listPool, scope, overview }) => {
    const countOpenCases = (date) =>
      listPool({ ...scope, lodgedTo: date }).filter(({ closedAt }) => !closedAt || closedAt > date)
        .length;
    for (const { windowDays, openCaseChange } of overview.movement) {
      expect(openCaseChange).toBe(countOpenCases(TODAY) - countOpenCases(getPastDate(windowDays)));
    }
  },
);

testProperty('the Backlog bars hold every open case once', ({ listPool, query, backlog }) => {
  const openCases = listPool({
    stream: query.stream,
    activeOnly: query.activeOnly,
    status: 'open',
  });
  expect(sumCounts(listStageCounts(backlog.all))).toBe(openCases.length);
  expect(sumCounts(backlog.months.flatMap(listStageCounts))).toBe(
    openCases.filter(({ visaLodgedAt }) => visaLodgedAt).length,
  );
});

testProperty('the cohort and "Cases like yours" match a scan', ({ listPool, query, position }) => {
  const { stream, occupation, visaLodgedAt, excludeId } = query;
  const isNearby = (item) => Math.abs(countDaysBetween(item.visaLodgedAt, visaLodgedAt)) <= 90;
  const listGrants = (items) => items.filter(({ grantedAt }) => grantedAt);
  let cohort = listPool({ stream, occupation }).filter(isNearby);
  if (listGrants(cohort).length < 10) cohort = listPool({ stream }).filter(isNearby);

  const listReached = (day) =>
    cohort.filter((item) => item.id !== excludeId && item.visaLodgedAt <= getPastDate(day));
  fc.pre(listGrants(cohort).length >= 5 && listReached(0).length >= 5);
  let day = Math.max(0, countDaysBetween(visaLodgedAt, TODAY));
  while (listReached(day).length < 5) day--;
  const grantedByDay = listGrants(listReached(day)).filter(({ waitDays }) => waitDays <= day);

  expect(Object.values(position.cohort.percentiles)).toEqual(
    [50, 75, 90].map((percent) => getNearestRank(listGrants(cohort), percent)),
  );
  expect(position.casesLikeYours).toMatchObject({
    day,
    percent: Math.round((100 * grantedByDay.length) / listReached(day).length),
  });
});

testProperty('the counts of "Cases like yours" sum to its denominator', ({ position }) => {
  fc.pre(position.casesLikeYours !== null);
  const { day, percent, reached, ...counts } = position.casesLikeYours;
  expect(sumCounts(Object.values(counts))).toBe(reached.count);
});

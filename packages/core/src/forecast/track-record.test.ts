import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { simulateCommunity } from '../../../../dev/sample-community/simulate-community';
import { toEpochDay } from '../dates/calendar-date';
import { toForecastCase } from './forecast-case';
import { computeTrackRecord } from './track-record';

const TODAY = '2027-01-08';
const CURRENT_DAY = toEpochDay(TODAY);
const LODGED_DAY = CURRENT_DAY - 800;

const cases = simulateCommunity({ caseCount: 3000, today: TODAY, seed: 7 }).flatMap(
  (record) => toForecastCase(record) ?? [],
);
const trackRecord = computeTrackRecord(cases, TODAY);

/** Adds 100 cases that were lodged 800 days ago and were open on every past date. */
function computeWithOldCases(overrides) {
  const lodgement = { stage: 'visa_lodged', day: LODGED_DAY, recordedDay: LODGED_DAY };
  const oldCase = { ...cases[0], lodgement, requestEvents: [], outcome: null, ...overrides };
  return computeTrackRecord([...cases, ...range(100).map(() => oldCase)], TODAY);
}

const withAbandonedCases = computeWithOldCases({ updatedDay: LODGED_DAY });

test('the forecast has a higher hit rate than the simple average on the sample community', () => {
  expect(trackRecord.forecast.hitPercent).toBeGreaterThan(trackRecord.simpleAverage.hitPercent);
});

test('the forecast has a smaller error than the simple average on the sample community', () => {
  const { forecast, simpleAverage } = trackRecord;
  expect(forecast.typicalErrorDays).toBeLessThan(simpleAverage.typicalErrorDays);
});

test('a small community has no track record', () => {
  expect(computeTrackRecord(cases.slice(0, 80), TODAY)).toBeNull();
});

test('history that was entered today gives no track record', () => {
  const enteredToday = cases.map((forecastCase) => ({
    ...forecastCase,
    lodgement: { ...forecastCase.lodgement, recordedDay: CURRENT_DAY },
  }));
  expect(computeTrackRecord(enteredToday, TODAY)).toBeNull();
});

test('an active case that is still waiting after its range is a miss', () => {
  const { forecast } = computeWithOldCases({ updatedDay: CURRENT_DAY });
  expect(forecast.hitPercent).toBeLessThan(withAbandonedCases.forecast.hitPercent);
});

test('an abandoned case is counted as unreported instead of scored', () => {
  const { caseCount, unreportedCount } = computeWithOldCases({ updatedDay: CURRENT_DAY });
  expect(withAbandonedCases).toMatchObject({
    caseCount: caseCount - 100,
    unreportedCount: unreportedCount + 100,
  });
});

test('a refused case is not scored', () => {
  const outcome = { stage: 'refused', day: CURRENT_DAY, recordedDay: CURRENT_DAY };
  const { caseCount } = computeWithOldCases({ outcome, updatedDay: CURRENT_DAY });
  expect(caseCount).toBe(withAbandonedCases.caseCount);
});

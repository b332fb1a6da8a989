import { range } from 'es-toolkit';
import { describe, expect, test } from 'vitest';
import { addDays, countDaysBetween } from '../dates/calendar-date';
import { toForecastCase } from './forecast-case';
import { fitForecastModel } from './forecast-model';
import { predictGrant } from './predict-grant';

const TODAY = '2027-01-08';

const getPastDate = (daysAgo) => addDays(TODAY, -daysAgo);
const getPastTimestamp = (daysAgo) => `${getPastDate(daysAgo)}T00:00:00.000Z`;

/** `stageDays` holds each stage's days from lodgement. Stages after today are left out. */
function buildCase(
  ageDays,
  stageDays,
  { createdDaysAgo = ageDays, inactiveDays = 0, ...rest } = {},
) {
  const milestones = Object.entries({ visa_lodged: 0, ...stageDays })
    .filter(([, dayCount]) => dayCount <= ageDays)
    .map(([stage, dayCount]) => ({
      stage,
      date: getPastDate(ageDays - dayCount),
      recordedAt: getPastTimestamp(ageDays - dayCount),
    }));
  return toForecastCase({
    stream: 'DE',
    occupationCode: '261313',
    createdAt: getPastTimestamp(createdDaysAgo),
    lastUpdatedAt: getPastTimestamp(inactiveDays),
    isActivityKnown: true,
    milestones,
    ...rest,
  });
}

/** Varies `waitDays` by up to 10%, depending on `index`. */
const scatterWait = (waitDays, index) => Math.round(waitDays * (0.9 + ((index * 7) % 11) / 50));

/** One lodgement a day for 1,000 days. */
function buildQueue(getWaitDays, traits) {
  return range(1000).map((ageDays) =>
    buildCase(ageDays, { visa_granted: scatterWait(getWaitDays(ageDays), ageDays) }, traits),
  );
}

function predictAtAge(cases, ageDays, query) {
  const ownCase = { stream: 'DE', occupation: '261313', visaLodgedAt: getPastDate(ageDays) };
  return predictGrant(fitForecastModel(cases, TODAY), { ...ownCase, ...query }, TODAY);
}

function expectRemainingDays(estimate, expectedDays) {
  const remainingDays = countDaysBetween(TODAY, estimate.p50);
  expect(remainingDays).toBeGreaterThanOrEqual(0.9 * expectedDays);
  expect(remainingDays).toBeLessThanOrEqual(1.1 * expectedDays);
}

const steadyQueue = buildQueue(() => 300);

describe('declining', () => {
  test('an empty community has no model', () => {
    expect(fitForecastModel([], TODAY)).toBeNull();
  });

  test('2 grants at 30 and 40 days give no estimate on day 200', () => {
    const cases = [30, 40].map((waitDays) => buildCase(50, { visa_granted: waitDays }));
    expect(predictAtAge(cases, 200)).toBeNull();
  });

  test('grants from years ago alone give no estimate', () => {
    const cases = range(1100, 1200).map((ageDays) => buildCase(ageDays, { visa_granted: 90 }));
    expect(predictAtAge(cases, 0)).toBeNull();
  });

  test('10 quick grants give no estimate while 30 active cases have waited longer', () => {
    const granted = range(10).map((index) => buildCase(130, { visa_granted: 100 + 2 * index }));
    const waiting = range(30).map(() => buildCase(150, {}));
    expect(predictAtAge([...granted, ...waiting], 30)).toBeNull();
  });

  test('10 grants near day 110 give no estimate while 30 active cases are on day 400', () => {
    const granted = range(10).map((index) => buildCase(130, { visa_granted: 100 + 2 * index }));
    const waiting = range(30).map(() => buildCase(400, {}));
    expect(predictAtAge([...granted, ...waiting], 130)).toBeNull();
  });

  test.each([
    ['a case far older than any grant', { visaLodgedAt: getPastDate(3000) }],
    ['a closed case', { closedAt: TODAY }],
    ['a case without a visa lodgement', { visaLodgedAt: undefined }],
  ])('%s has no estimate', (_description, query) => {
    expect(predictAtAge(steadyQueue, 100, query)).toBeNull();
  });
});

describe('pace', () => {
  test('subtracts the wait so far', () => {
    expectRemainingDays(predictAtAge(steadyQueue, 200), 100);
  });

  test('starts a planned lodgement on its own date', () => {
    expectRemainingDays(predictAtAge(steadyQueue, -100), 400);
  });

  test('20 grants this year at 400 days outweigh 100 at 90 days three years ago', () => {
    const buildGrant = (daysAgo, waitDays) =>
      buildCase(daysAgo + waitDays, { visa_granted: waitDays });
    const cases = [
      ...range(100).map((index) => buildGrant(1045 + index, scatterWait(90, index))),
      ...range(20).map((index) => buildGrant(18 * index, scatterWait(400, index))),
    ];
    expect(countDaysBetween(TODAY, predictAtAge(cases, 0).p50)).toBeGreaterThanOrEqual(390);
  });

  test.each([
    ['slowing', (ageDays) => 400 * Math.exp(-ageDays / 2000)],
    ['quickening', (ageDays) => 400 * Math.exp(ageDays / 2000)],
  ])('extends the trend of a %s queue', (_description, getWaitDays) => {
    expectRemainingDays(predictAtAge(buildQueue(getWaitDays), 0), 400);
  });
});

describe('groups', () => {
  test.each([
    [{ stream: 'LA' }, { stream: 'LA' }],
    [{ occupationCode: '254412' }, { occupation: '253111' }],
    [{ regional: true }, { regional: true }],
  ])('learns that %o is a fast lane', (traits, query) => {
    const cases = [...steadyQueue, ...buildQueue(() => 120, traits)];
    expectRemainingDays(predictAtAge(cases, 0, query), 120);
    expectRemainingDays(predictAtAge(cases, 0), 300);
  });

  test('pools a group that has one grant with the others', () => {
    const cases = [...steadyQueue, buildCase(110, { visa_granted: 100 }, { stream: 'LA' })];
    const waitDays = countDaysBetween(TODAY, predictAtAge(cases, 0, { stream: 'LA' }).p50);
    expect(waitDays).toBeGreaterThan(150);
    expect(waitDays).toBeLessThan(280);
  });

  test('gives an unseen group the common pace', () => {
    expectRemainingDays(predictAtAge(steadyQueue, 0, { occupation: '351311' }), 300);
  });
});

describe('reporting habits', () => {
  test.each([true, false])(
    'abandoned timelines do not delay P90 when isActivityKnown is %s',
    (isActivityKnown) => {
      const abandoned = range(0, 1000, 2).map((ageDays) =>
        buildCase(ageDays, {}, { inactiveDays: ageDays, isActivityKnown }),
      );
      const { p90 } = predictAtAge([...steadyQueue, ...abandoned], 0);
      expect(countDaysBetween(predictAtAge(steadyQueue, 0).p90, p90)).toBeLessThan(45);
    },
  );

  test('quick cases that were entered after their grant do not advance the estimate', () => {
    const enteredLate = range(100, 1000).map((ageDays) =>
      buildCase(ageDays, { visa_granted: 100 }, { createdDaysAgo: ageDays - 100 }),
    );
    expectRemainingDays(predictAtAge([...steadyQueue, ...enteredLate], 0), 300);
  });

  test('a community whose cases were all entered today has an estimate', () => {
    const cases = range(1000).map((ageDays) =>
      buildCase(ageDays, { visa_granted: scatterWait(300, ageDays) }, { createdDaysAgo: 0 }),
    );
    expectRemainingDays(predictAtAge(cases, 0), 300);
  });
});

describe('requests for information', () => {
  const stageDays = { further_info_requested: 240, further_info_provided: 260, visa_granted: 300 };
  const cases = [...steadyQueue, ...range(0, 1000, 5).map((age) => buildCase(age, stageDays))];

  test('counts from an open request', () => {
    expectRemainingDays(predictAtAge(cases, 150, { infoRequestedAt: TODAY }), 60);
  });

  test('counts from a reply', () => {
    const query = { infoRequestedAt: TODAY, infoProvidedAt: TODAY };
    expectRemainingDays(predictAtAge(cases, 150, query), 40);
  });

  test('counts from a second request that follows a reply', () => {
    const query = { infoRequestedAt: TODAY, infoProvidedAt: getPastDate(20) };
    expectRemainingDays(predictAtAge(cases, 150, query), 60);
  });

  test('ignores a routine request just after lodgement', () => {
    expect(predictAtAge(cases, 5, { infoRequestedAt: TODAY })).toEqual(predictAtAge(cases, 5));
  });

  test('counts from lodgement where too few requests have ended in a grant', () => {
    expectRemainingDays(predictAtAge(steadyQueue, 150, { infoRequestedAt: TODAY }), 150);
  });
});

import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { simulateCases } from '../../../../dev/sample-community/simulate-community';
import { STREAMS } from '../case/enums';
import { addDays, fromEpochDay, toEpochDay } from '../dates/calendar-date';
import { measureAccuracy, predictOpenCases } from './accuracy';
import { rewindCase, toForecastCase } from './forecast-case';
import { fitForecastModel } from './forecast-model';
import { predictGrant, predictGrantDays } from './predict-grant';

const TODAY = '2027-01-08';
const CURRENT_DAY = toEpochDay(TODAY);

const simulations = range(6).map((seed) => simulateCases({ caseCount: 600, today: TODAY, seed }));
const communities = simulations.map((simulation) =>
  simulation.flatMap(({ record }) => toForecastCase(record) ?? []),
);
const models = communities.map((cases) => fitForecastModel(cases, TODAY));

const indexArbitrary = fc.nat(communities.length - 1);
const createDateArbitrary = (min, max) =>
  fc.integer({ min, max }).map((days) => addDays(TODAY, days));
const queryArbitrary = fc.record(
  {
    stream: fc.constantFrom(...STREAMS),
    visaLodgedAt: createDateArbitrary(-900, 400),
    occupation: fc.constantFrom('261313', '254412', '111111'),
    regional: fc.boolean(),
    infoRequestedAt: createDateArbitrary(-200, 1),
    infoProvidedAt: createDateArbitrary(-200, 1),
  },
  { requiredKeys: ['stream', 'visaLodgedAt'] },
);

function assertEstimateProperty(checkEstimate) {
  const todayArbitrary = createDateArbitrary(-2, 2);
  const property = fc.property(
    indexArbitrary,
    queryArbitrary,
    todayArbitrary,
    (index, query, today) => {
      const estimate = predictGrant(models[index], query, today);
      fc.pre(estimate !== null);
      checkEstimate(estimate, { model: models[index], query, today });
    },
  );
  fc.assert(property, { seed: 186, numRuns: 300 });
}

function assertCommunityProperty(arbitrary, checkCommunity) {
  const property = fc.property(indexArbitrary, arbitrary, (index, value) => {
    checkCommunity(communities[index], value);
  });
  fc.assert(property, { seed: 186, numRuns: 15 });
}

test('P10 is after both today and the lodgement', () => {
  assertEstimateProperty(({ p10 }, { query, today }) => {
    expect(p10 > today && p10 > query.visaLodgedAt).toBe(true);
  });
});

test('the quantiles are ordered', () => {
  assertEstimateProperty(({ p10, p50, p90 }) => {
    expect([p10, p50, p90].sort()).toEqual([p10, p50, p90]);
  });
});

test('a model gives the same estimate after a JSON round trip', () => {
  assertEstimateProperty((estimate, { model, query, today }) => {
    expect(predictGrant(JSON.parse(JSON.stringify(model)), query, today)).toEqual(estimate);
  });
});

test('fewer than 10 grants give no model', () => {
  assertCommunityProperty(fc.nat(9), (cases, outcomeCount) => {
    const closedCases = cases.filter(({ outcome }) => outcome).slice(0, outcomeCount);
    const openCases = cases.filter(({ outcome }) => !outcome);
    expect(fitForecastModel([...closedCases, ...openCases], TODAY)).toBeNull();
  });
});

test("one day's reports move P50 by at most 10 days", () => {
  const arbitrary = fc.record({ daysAgo: fc.nat(120), ageDays: fc.nat(365) });
  assertCommunityProperty(arbitrary, (cases, { daysAgo, ageDays }) => {
    const visaLodgedAt = addDays(TODAY, -daysAgo - ageDays);
    const query = { stream: 'DE', occupation: '261313', visaLodgedAt };
    const predictMedianDay = (day) => {
      const knownCases = cases.flatMap((forecastCase) => rewindCase(forecastCase, day) ?? []);
      const date = fromEpochDay(day);
      return toEpochDay(predictGrant(fitForecastModel(knownCases, date), query, date).p50);
    };
    const day = CURRENT_DAY - daysAgo;
    expect(Math.abs(predictMedianDay(day) - predictMedianDay(day - 1))).toBeLessThanOrEqual(10);
  });
});

test('stretching every duration stretches the remaining wait equally, up to rounding', () => {
  assertCommunityProperty(fc.integer({ min: 2, max: 5 }), (cases, factor) => {
    const stretchDay = (day) => CURRENT_DAY + (day - CURRENT_DAY) * factor;
    const stretchEvent = (event) =>
      event && { ...event, day: stretchDay(event.day), recordedDay: stretchDay(event.recordedDay) };
    const stretchedCases = cases.map((forecastCase) => ({
      ...forecastCase,
      lodgement: stretchEvent(forecastCase.lodgement),
      requestEvents: forecastCase.requestEvents.map(stretchEvent),
      outcome: stretchEvent(forecastCase.outcome),
      updatedDay: stretchDay(forecastCase.updatedDay),
    }));
    const stretchedModel = fitForecastModel(stretchedCases, TODAY);
    const differences = predictOpenCases(cases, CURRENT_DAY).flatMap(({ caseIndex, forecast }) =>
      Object.entries(predictGrantDays(stretchedModel, stretchedCases[caseIndex], CURRENT_DAY)).map(
        ([quantile, day]) => Math.abs(day - stretchDay(forecast[quantile])),
      ),
    );
    expect(differences).not.toHaveLength(0);
    expect(Math.max(...differences)).toBeLessThanOrEqual(factor);
  });
});

test('about 80% of the true grant dates fall from P10 to P90', () => {
  const trials = simulations.flatMap((simulation) => {
    const cases = simulation.map(({ record }) => toForecastCase(record));
    return predictOpenCases(cases, CURRENT_DAY)
      .map((predictions) => ({ ...predictions, ...simulation[predictions.caseIndex].outcome }))
      .filter(({ stage, epochDay }) => stage === 'visa_granted' && epochDay > CURRENT_DAY)
      .map((trial) => ({ ...trial, grantedDay: trial.epochDay }));
  });
  expect(Math.abs(measureAccuracy(trials, 'forecast').hitPercent - 80)).toBeLessThanOrEqual(8);
});

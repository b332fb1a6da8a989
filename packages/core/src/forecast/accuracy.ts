import { meanBy } from 'es-toolkit/math/meanBy';
import { medianBy } from 'es-toolkit/math/medianBy';
import { fromEpochDay } from '../dates/calendar-date';
import type { ForecastCase } from './forecast-case';
import { fitForecastModel } from './forecast-model';
import { type GrantDays, predictGrantDays } from './predict-grant';
import { fitSimpleAverage, predictSimpleAverage } from './simple-average';

export type Method = 'forecast' | 'simpleAverage';

export interface CasePredictions extends Record<Method, GrantDays> {
  /** The index of the case in the input of `predictOpenCases`. */
  caseIndex: number;
}

export interface Trial extends CasePredictions {
  /** Infinity for a case that is still waiting. */
  grantedDay: number;
}

export interface Accuracy {
  /** The percentage of trials that were granted from P10 to P90. The ideal is 80. */
  hitPercent: number;
  /** The median distance between P50 and the grant. Null if half or more are still waiting. */
  typicalErrorDays: number | null;
}

/** Fits both methods, and returns their predictions for the open cases that both can answer. */
export function predictOpenCases(
  cases: readonly (ForecastCase | null)[],
  currentDay: number,
): CasePredictions[] {
  const knownCases = cases.filter((forecastCase) => forecastCase !== null);
  const model = fitForecastModel(knownCases, fromEpochDay(currentDay));
  if (!model) return [];
  const baseline = fitSimpleAverage(knownCases);
  return cases.flatMap((forecastCase, caseIndex) => {
    if (!forecastCase || forecastCase.outcome) return [];
    const forecast = predictGrantDays(model, forecastCase, currentDay);
    const simpleAverage = predictSimpleAverage(baseline, forecastCase, currentDay);
    return forecast && simpleAverage ? { caseIndex, forecast, simpleAverage } : [];
  });
}

/** `trials` must not be empty. */
export function measureAccuracy(trials: readonly Trial[], method: Method): Accuracy {
  const hitRate = meanBy(trials, ({ [method]: { p10, p90 }, grantedDay }) =>
    Number(p10 <= grantedDay && grantedDay <= p90),
  );
  const errorDays = medianBy(trials, (trial) => Math.abs(trial[method].p50 - trial.grantedDay));
  return {
    hitPercent: Math.round(100 * hitRate),
    typicalErrorDays: Number.isFinite(errorDays) ? Math.round(errorDays) : null,
  };
}

import { clamp } from 'es-toolkit/math/clamp';
import type { GrantEstimate, PlaceInLineQuery } from '../api/statistics';
import { type CalendarDate, fromEpochDay, toEpochDay } from '../dates/calendar-date';
import { type ForecastEvent, listGroupKeys } from './forecast-case';
import { type ForecastModel, isAssessmentEvent } from './forecast-model';
import { getRelativeWait } from './pace';
import { getAgeAtSurvival, getSurvivalAtAge, type SurvivalCurve } from './survival-curve';

// In typical waits. Beyond it the pace is assumed constant.
const TREND_HORIZON = 1.25;
// A case that has outlasted all but this share of grants has nothing to be compared with.
const MIN_SURVIVAL = 0.01;

export type ForecastQuery = Omit<PlaceInLineQuery, 'excludeId' | 'activeOnly' | 'today'>;

/** Epoch days. */
export type GrantDays = Record<'p10' | 'p50' | 'p90', number>;

type RequestEvent = Pick<ForecastEvent, 'stage' | 'day'>;

/** The fields of a `ForecastCase` that a prediction reads. */
export interface OpenCase {
  groupKeys: readonly string[];
  lodgement: Pick<ForecastEvent, 'day'>;
  requestEvents: readonly RequestEvent[];
}

interface WaitDistribution {
  curve: SurvivalCurve;
  startDay: number;
  scaleDays: number;
  trend: number;
}

function selectDistribution(
  model: ForecastModel,
  { groupKeys, lodgement, requestEvents }: OpenCase,
  currentDay: number,
): WaitDistribution {
  const { pace, typicalWaitDays } = model;
  const event = requestEvents.at(-1);
  const requestCurve = event && model.requestCurves[event.stage];
  if (requestCurve && isAssessmentEvent(event, lodgement.day, typicalWaitDays)) {
    return { curve: requestCurve, startDay: event.day, scaleDays: typicalWaitDays, trend: 0 };
  }
  const timeSinceFit = (Math.max(currentDay, lodgement.day) - model.fittedDay) / typicalWaitDays;
  const trendFactor = Math.exp(pace.trend * clamp(timeSinceFit, -TREND_HORIZON, TREND_HORIZON));
  return {
    curve: model.lodgementCurve,
    startDay: lodgement.day,
    scaleDays: typicalWaitDays * getRelativeWait(pace, groupKeys) * trendFactor,
    trend: pace.trend,
  };
}

/** Returns days after `currentDay`, or null for a case that has outlasted nearly every grant. */
export function predictGrantDays(
  model: ForecastModel,
  openCase: OpenCase,
  currentDay: number,
): GrantDays | null {
  const { curve, startDay, scaleDays, trend } = selectDistribution(model, openCase, currentDay);
  const elapsedDays = Math.max(0, currentDay - startDay);
  const survival = getSurvivalAtAge(curve, elapsedDays / scaleDays);
  if (survival < MIN_SURVIVAL) return null;
  const getQuantileDay = (level: number): number => {
    const waitDays = scaleDays * getAgeAtSurvival(curve, survival * (1 - level));
    const trendFactor = Math.exp(trend * Math.min(waitDays / model.typicalWaitDays, TREND_HORIZON));
    const remainingDays = Math.round((waitDays - elapsedDays) * trendFactor);
    return startDay + elapsedDays + Math.max(1, remainingDays);
  };
  return { p10: getQuantileDay(0.1), p50: getQuantileDay(0.5), p90: getQuantileDay(0.9) };
}

export function predictCaseGrant(
  model: ForecastModel,
  openCase: OpenCase,
  today: CalendarDate,
): GrantEstimate | null {
  const days = predictGrantDays(model, openCase, toEpochDay(today));
  if (!days) return null;
  return {
    p10: fromEpochDay(days.p10),
    p50: fromEpochDay(days.p50),
    p90: fromEpochDay(days.p90),
    grantCount: model.grantCount,
    waitingCount: model.waitingCount,
  };
}

function listRequestEvents({ infoRequestedAt, infoProvidedAt }: ForecastQuery): RequestEvent[] {
  const events: RequestEvent[] = [];
  if (infoRequestedAt) {
    events.push({ stage: 'further_info_requested', day: toEpochDay(infoRequestedAt) });
  }
  if (infoProvidedAt) {
    events.push({ stage: 'further_info_provided', day: toEpochDay(infoProvidedAt) });
  }
  return events.sort((left, right) => left.day - right.day);
}

/** Also returns null without a model, a stream or a visa lodgement, and for a closed case. */
export function predictGrant(
  model: ForecastModel | null,
  query: ForecastQuery,
  today: CalendarDate,
): GrantEstimate | null {
  const { stream, occupation, visaLodgedAt, closedAt } = query;
  if (!model || !stream || !visaLodgedAt || closedAt) return null;
  const openCase = {
    groupKeys: listGroupKeys({ ...query, stream, occupationCode: occupation ?? null }),
    lodgement: { day: toEpochDay(visaLodgedAt) },
    requestEvents: listRequestEvents(query),
  };
  return predictCaseGrant(model, openCase, today);
}

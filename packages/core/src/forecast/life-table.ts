import { BIN_COUNT, toBinPosition } from './age-bins';
import type { ForecastCase, ForecastEvent } from './forecast-case';
import { getActivityWeight, getRecencyWeight, RETROSPECTIVE_WEIGHT } from './weights';

const PERIOD_COUNT = 10;

export interface LifeTableBin {
  grantWeight: number;
  /** The sum of the squares of the grants' weights, for the effective sample size. */
  squaredGrantWeight: number;
  /** The weighted number of cases that waited through the bin. */
  exposure: number;
  /** The part of `exposure` that precedes an outcome or an update. */
  confirmedExposure: number;
}

/** The time from `start` until the case's outcome or the current day. */
export interface Wait {
  forecastCase: ForecastCase;
  start: ForecastEvent;
  /** The number of days that equals an age of 1 on the current day. */
  scaleDays: number;
}

export interface LifeTableOptions {
  currentDay: number;
  windowDays: number;
  inactivityThresholdDays: number;
  /** The daily change in the logarithm of every `scaleDays`. */
  dailyTrend: number;
}

interface WeightedInterval {
  startDay: number;
  endDay: number;
  weight: number;
}

interface Period extends WeightedInterval {
  scaleFactor: number;
}

interface Segment extends WeightedInterval {
  isConfirmed: boolean;
}

/** Splits the window into periods, each with a constant recency weight and pace. */
function listPeriods({ currentDay, windowDays, dailyTrend }: LifeTableOptions): Period[] {
  const periodDays = windowDays / PERIOD_COUNT;
  return Array.from({ length: PERIOD_COUNT }, (_, index) => {
    const elapsedDays = (index + 0.5) * periodDays;
    return {
      startDay: currentDay - (index + 1) * periodDays,
      endDay: currentDay - index * periodDays,
      weight: getRecencyWeight(elapsedDays, windowDays),
      scaleFactor: Math.exp(-dailyTrend * elapsedDays),
    };
  });
}

/** Splits a wait at the day it was recorded and at its last update. A segment may be empty. */
function listSegments({ forecastCase, start }: Wait, options: LifeTableOptions): Segment[] {
  const { outcome, updatedDay, isActivityKnown } = forecastCase;
  const endDay = outcome?.day ?? options.currentDay;
  const recordedDay = Math.min(start.recordedDay, endDay);
  const confirmedDay = outcome ? endDay : Math.max(updatedDay, recordedDay);
  const activityWeight = isActivityKnown
    ? getActivityWeight(endDay - confirmedDay, options.inactivityThresholdDays)
    : 1;
  return [
    { startDay: start.day, endDay: recordedDay, weight: RETROSPECTIVE_WEIGHT, isConfirmed: true },
    { startDay: recordedDay, endDay: confirmedDay, weight: 1, isConfirmed: true },
    { startDay: confirmedDay, endDay, weight: activityWeight, isConfirmed: false },
  ];
}

function addOverlap(bins: LifeTableBin[], wait: Wait, segment: Segment, period: Period): void {
  const startDay = Math.max(segment.startDay, period.startDay);
  const endDay = Math.min(segment.endDay, period.endDay);
  if (endDay <= startDay) return;
  const { outcome } = wait.forecastCase;
  const endsInGrant = outcome?.stage === 'visa_granted' && outcome.day === endDay;
  const weight = segment.weight * period.weight;
  const scaleDays = wait.scaleDays * period.scaleFactor;
  const startPosition = toBinPosition((startDay - wait.start.day) / scaleDays);
  const endPosition = toBinPosition((endDay - wait.start.day) / scaleDays);
  for (let index = Math.floor(startPosition); index <= endPosition; index++) {
    const bin = bins[index];
    if (!bin) return;
    const exposure = weight * (Math.min(endPosition, index + 1) - Math.max(startPosition, index));
    bin.exposure += exposure;
    if (segment.isConfirmed) bin.confirmedExposure += exposure;
    if (endsInGrant && index === Math.floor(endPosition)) {
      bin.grantWeight += weight;
      bin.squaredGrantWeight += weight * weight;
    }
  }
}

/** Sums, for each age, the grants and the waiting that took place within the window. */
export function buildLifeTable(waits: readonly Wait[], options: LifeTableOptions): LifeTableBin[] {
  const bins = Array.from({ length: BIN_COUNT }, () => ({
    grantWeight: 0,
    squaredGrantWeight: 0,
    exposure: 0,
    confirmedExposure: 0,
  }));
  const periods = listPeriods(options);
  for (const wait of waits) {
    for (const segment of listSegments(wait, options)) {
      for (const period of periods) addOverlap(bins, wait, segment, period);
    }
  }
  return bins;
}

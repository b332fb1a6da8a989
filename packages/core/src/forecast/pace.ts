import { clamp } from 'es-toolkit/math/clamp';
import { meanBy } from 'es-toolkit/math/meanBy';
import { sumBy } from 'es-toolkit/math/sumBy';
import type { Grant } from './grants';
import { getRecencyWeight } from './weights';

const ITERATION_COUNT = 12;
// Equivalent to one extra grant at the common pace in each group, which pools thin groups.
const RIDGE_PENALTY = 1;
const MAX_TREND = 0.35;

/** A linear model of the logarithm of the wait, measured in typical waits. */
export interface Pace {
  /** The value on the day of the fit. */
  intercept: number;
  /** The change in `intercept` for each typical wait that passes. */
  trend: number;
  effectByGroupKey: Record<string, number>;
}

export interface PaceOptions {
  currentDay: number;
  typicalWaitDays: number;
  windowDays: number;
}

interface Sample {
  groupKeys: readonly string[];
  weight: number;
  /** The grant's date in typical waits from `currentDay`. */
  time: number;
  residual: number;
}

function computeWeightedMean<T extends { weight: number }>(
  items: readonly T[],
  getValue: (item: T) => number,
): number {
  return sumBy(items, (item) => item.weight * getValue(item)) / sumBy(items, (item) => item.weight);
}

/** Returns the geometric mean wait of recent grants. It is the model's unit of time. */
export function estimateTypicalWait(grants: readonly Grant[]): number {
  const decayDays = meanBy(grants, ({ waitDays }) => waitDays);
  const latestDay = grants.reduce((maxDay, { day }) => Math.max(maxDay, day), -Infinity);
  const weighted = grants.map(({ day, waitDays }) => ({
    waitDays,
    weight: Math.exp((day - latestDay) / decayDays),
  }));
  return Math.exp(computeWeightedMean(weighted, ({ waitDays }) => Math.log(waitDays)));
}

function groupSamples(samples: readonly Sample[]): Map<string, Sample[]> {
  const samplesByGroupKey = new Map<string, Sample[]>();
  for (const sample of samples) {
    for (const key of sample.groupKeys) {
      const members = samplesByGroupKey.get(key);
      if (members) members.push(sample);
      else samplesByGroupKey.set(key, [sample]);
    }
  }
  return samplesByGroupKey;
}

/** One step of coordinate descent: returns the new coefficient, and updates the residuals. */
function refitCoefficient(
  samples: readonly Sample[],
  coefficient: number,
  penalty: number,
  getFeature: (sample: Sample) => number = () => 1,
): number {
  let gradient = -penalty * coefficient;
  let curvature = penalty;
  for (const sample of samples) {
    const feature = getFeature(sample);
    gradient += sample.weight * feature * sample.residual;
    curvature += sample.weight * feature * feature;
  }
  const step = gradient / curvature;
  for (const sample of samples) sample.residual -= step * getFeature(sample);
  return coefficient + step;
}

/** Fits a recency-weighted ridge regression. `grants` must have at least one in the window. */
export function fitPace(
  grants: readonly Grant[],
  { currentDay, typicalWaitDays, windowDays }: PaceOptions,
): Pace {
  const samples = grants
    .filter(({ day }) => currentDay - day < windowDays)
    .map(({ groupKeys, day, waitDays }) => ({
      groupKeys,
      weight: getRecencyWeight(currentDay - day, windowDays),
      time: (day - currentDay) / typicalWaitDays,
      residual: Math.log(waitDays / typicalWaitDays),
    }));
  const samplesByGroupKey = groupSamples(samples);
  const meanTime = computeWeightedMean(samples, ({ time }) => time);
  const effectByGroupKey: Record<string, number> = {};
  let mean = 0;
  let slope = 0;
  for (let iteration = 0; iteration < ITERATION_COUNT; iteration++) {
    mean = refitCoefficient(samples, mean, 0);
    for (const [key, members] of samplesByGroupKey) {
      effectByGroupKey[key] = refitCoefficient(members, effectByGroupKey[key] ?? 0, RIDGE_PENALTY);
    }
    slope = refitCoefficient(samples, slope, RIDGE_PENALTY, ({ time }) => time - meanTime);
  }
  return {
    intercept: mean - slope * meanTime,
    trend: clamp(slope, -MAX_TREND, MAX_TREND),
    effectByGroupKey,
  };
}

/** Returns the present wait of a case with `groupKeys`, as a multiple of the typical wait. */
export function getRelativeWait(pace: Pace, groupKeys: readonly string[]): number {
  return Math.exp(pace.intercept + sumBy(groupKeys, (key) => pace.effectByGroupKey[key] ?? 0));
}

import { median } from 'es-toolkit/math/median';
import type { ForecastCase } from './forecast-case';

/**
 * The weight of the days before a case was entered. People often join because they were granted,
 * so those days are biased. They matter only in a new community, which has nothing else.
 */
export const RETROSPECTIVE_WEIGHT = 0.05;

const THRESHOLD_TO_MEDIAN_INACTIVITY_RATIO = 3;
const MIN_THRESHOLD_TO_WAIT_RATIO = 0.25;
const INACTIVITY_DECAY_EXPONENT = 4;

/** Falls smoothly from 1 to 0, so that data leaving the window causes no jump. */
export function getRecencyWeight(elapsedDays: number, windowDays: number): number {
  return Math.max(0, 1 - elapsedDays / windowDays) ** 2;
}

/** Returns the days without an update at which a timeline is as likely abandoned as not. */
export function estimateInactivityThreshold(
  cases: readonly ForecastCase[],
  currentDay: number,
  typicalWaitDays: number,
): number {
  const inactiveDayCounts = cases
    .filter(({ outcome, lodgement }) => !outcome && currentDay - lodgement.day < typicalWaitDays)
    .map(({ updatedDay }) => currentDay - updatedDay);
  if (inactiveDayCounts.length === 0) return typicalWaitDays;
  return Math.max(
    THRESHOLD_TO_MEDIAN_INACTIVITY_RATIO * median(inactiveDayCounts),
    MIN_THRESHOLD_TO_WAIT_RATIO * typicalWaitDays,
  );
}

/** Returns the weight of the days since an open case's last update: 0.5 at `thresholdDays`. */
export function getActivityWeight(inactiveDays: number, thresholdDays: number): number {
  return 1 / (1 + (inactiveDays / thresholdDays) ** INACTIVITY_DECAY_EXPONENT);
}

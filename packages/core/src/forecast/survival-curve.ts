import { sum } from 'es-toolkit/math/sum';
import { sumBy } from 'es-toolkit/math/sumBy';
import { BIN_COUNT, BIN_WIDTH, fromBinPosition, toBinPosition } from './age-bins';
import type { LifeTableBin } from './life-table';

// Avoids a division by zero in an empty bin.
const EXPOSURE_EPSILON = 0.01;
const MAX_UNRESOLVED_SHARE = 0.5;
// Bandwidths are in units of log age.
const WAITING_BANDWIDTH = 0.15;
const SAMPLING_BANDWIDTH = 0.3;
const MIN_DELAYED_SHARE = 0.02;
const MAX_DELAYED_SHARE = 0.15;
const TAIL_EXPONENT = 2;

/** For the start of each age bin, the share of eventual grants that come at that age or later. */
export type SurvivalCurve = number[];

/** Returns the probability of a grant in each bin. Cases that never report are the remainder. */
function computeGrantProbabilities(
  bins: readonly LifeTableBin[],
  exposureField: 'exposure' | 'confirmedExposure',
): number[] {
  let survival = 1;
  return bins.map((bin) => {
    const hazard = bin.grantWeight / (bin[exposureField] + EXPOSURE_EPSILON);
    const probability = survival * (1 - Math.exp(-hazard));
    survival -= probability;
    return probability;
  });
}

/** Returns the share of cases that are known to wait longer than every recent grant took. */
function computeUnresolvedShare(bins: readonly LifeTableBin[]): number {
  const survivingShare = 1 - sum(computeGrantProbabilities(bins, 'confirmedExposure'));
  // `survivingShare` misses the cases that passed the grants' ages before the window began.
  const lastGrantIndex = bins.map((bin) => bin.grantWeight > 0).lastIndexOf(true);
  const olderWeight = Math.max(
    0,
    ...bins.slice(lastGrantIndex + 1).map((bin) => bin.confirmedExposure),
  );
  const totalWeight = olderWeight + sumBy(bins, (bin) => bin.grantWeight) + EXPOSURE_EPSILON;
  return Math.max(survivingShare, olderWeight / totalWeight);
}

/** Convolves `probabilities` with a Laplace kernel. */
function smoothProbabilities(probabilities: readonly number[], bandwidth: number): number[] {
  const decay = Math.exp(-BIN_WIDTH / bandwidth);
  const kernelSum = (1 + decay) / (1 - decay);
  return probabilities.map(
    (_, targetIndex) =>
      sumBy(probabilities, (value, index) => value * decay ** Math.abs(index - targetIndex)) /
      kernelSum,
  );
}

/** Spreads each probability over the later bins, with a Pareto tail. */
function delayProbabilities(probabilities: readonly number[]): number[] {
  let pending = 0;
  return probabilities.map((probability) => {
    pending += probability;
    const released = pending * TAIL_EXPONENT * BIN_WIDTH;
    pending -= released;
    return released;
  });
}

/** Dividing by the total conditions the curve on the case ending in a reported grant. */
function toSurvivalCurve(probabilities: readonly number[]): SurvivalCurve {
  const total = sum(probabilities);
  return probabilities.map((_, index) => sum(probabilities.slice(index)) / total);
}

/**
 * Returns null if most cases are known to wait longer than any recent grant took. The curve widens
 * with `waitingShare`: the more of a community still waits, the fewer slow grants it has seen.
 */
export function fitSurvivalCurve(
  bins: readonly LifeTableBin[],
  waitingShare: number,
): SurvivalCurve | null {
  const unresolvedShare = computeUnresolvedShare(bins);
  if (unresolvedShare > MAX_UNRESOLVED_SHARE) return null;
  const effectiveGrantCount =
    sumBy(bins, (bin) => bin.grantWeight) ** 2 / sumBy(bins, (bin) => bin.squaredGrantWeight);
  const bandwidth = Math.hypot(
    WAITING_BANDWIDTH * waitingShare,
    SAMPLING_BANDWIDTH / Math.sqrt(effectiveGrantCount),
  );
  const observed = smoothProbabilities(computeGrantProbabilities(bins, 'exposure'), bandwidth);
  const delayedShare = Math.max(MIN_DELAYED_SHARE, MAX_DELAYED_SHARE * waitingShare);
  const oldestIndex = bins.map((bin) => bin.confirmedExposure > 0).lastIndexOf(true);
  const delayed = delayProbabilities(
    observed.map(
      (value, index) => value * delayedShare + (index === oldestIndex ? unresolvedShare : 0),
    ),
  );
  return toSurvivalCurve(
    observed.map((value, index) => value * (1 - delayedShare) + (delayed[index] ?? 0)),
  );
}

export function getSurvivalAtAge(curve: SurvivalCurve, age: number): number {
  const position = toBinPosition(age);
  const index = Math.floor(position);
  const [start = 0, end = 0] = curve.slice(index, index + 2);
  return start + (end - start) * (position - index);
}

/** The inverse of `getSurvivalAtAge`, for a `survival` between 0 and 1 exclusive. */
export function getAgeAtSurvival(curve: SurvivalCurve, survival: number): number {
  const endIndex = curve.findIndex((value) => value <= survival);
  const index = (endIndex < 0 ? BIN_COUNT : endIndex) - 1;
  const [start = 0, end = 0] = curve.slice(index, index + 2);
  return fromBinPosition(index + (start - survival) / (start - end));
}

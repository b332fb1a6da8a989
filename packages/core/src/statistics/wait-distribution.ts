import type { CaseRow } from '../case-index/case-row';
import { countRows, type RowRange } from '../case-index/sorted-rows';

/** The days from visa lodgement to grant, as a frequency table. */
export interface WaitDistribution {
  /** `countsByDays[n]` is the number of grants that took n days. The last entry is not 0. */
  countsByDays: number[];
  grantCount: number;
}

/** Every row of `grants` must be a granted case. */
export function buildWaitDistribution(grants: RowRange): WaitDistribution {
  const countsByDays: number[] = [];
  for (let index = grants.start; index < grants.end; index++) {
    const { waitDays } = grants.rows[index] as CaseRow;
    while (countsByDays.length <= waitDays) countsByDays.push(0);
    countsByDays[waitDays] = (countsByDays[waitDays] ?? 0) + 1;
  }
  return { countsByDays, grantCount: countRows(grants) };
}

/** Returns the nearest-rank percentile of a distribution that has at least one grant. */
export function getPercentile(
  { countsByDays, grantCount }: WaitDistribution,
  percent: number,
): number {
  // Multiplying first keeps the rank exact: 0.07 * 100 is 7.000000000000001.
  let remainingRank = Math.ceil((percent * grantCount) / 100);
  return countsByDays.findIndex((count) => (remainingRank -= count) <= 0);
}

/** Returns the mean, rounded to a whole day. */
export function getAverage({ countsByDays, grantCount }: WaitDistribution): number {
  const totalDays = countsByDays.reduce((total, count, days) => total + count * days, 0);
  return Math.round(totalDays / grantCount);
}

import { range } from 'es-toolkit/math/range';
import { sum } from 'es-toolkit/math/sum';
import type { CaseFilter } from '../api/case-list';
import type { HistogramBin } from '../api/statistics';
import { getPercentile, type WaitDistribution } from './wait-distribution';

const MAX_BIN_COUNT = 16;
const MAX_BIN_DAYS = 365;
const ROUND_BIN_DAYS = [1, 2, 5, 10, 15, 20, 25, 30, 40, 50, 60, 75, 100, 120, 150, 200, 250];
// The bins span this percentile, so one mistyped year cannot squeeze the rest into a few bars.
const SPANNED_PERCENTILE = 99;

/** `grantFilter` must select the grants of `distribution`. */
export function buildHistogram(
  distribution: WaitDistribution,
  grantFilter: CaseFilter,
): HistogramBin[] {
  const { countsByDays } = distribution;
  const spanDays = getPercentile(distribution, SPANNED_PERCENTILE) + 1;
  const binDays = ROUND_BIN_DAYS.find((days) => days * MAX_BIN_COUNT >= spanDays) ?? MAX_BIN_DAYS;
  const binCount = Math.min(MAX_BIN_COUNT, Math.ceil(spanDays / binDays));

  return range(binCount).map((binIndex) => {
    const fromDays = binIndex * binDays;
    const endDays = fromDays + binDays;
    const hasOutliers = binIndex === binCount - 1 && countsByDays.length > endDays;
    const toDays = hasOutliers ? null : endDays - 1;
    return {
      fromDays,
      toDays,
      count: sum(countsByDays.slice(fromDays, hasOutliers ? undefined : endDays)),
      filter: { ...grantFilter, minWaitDays: fromDays, maxWaitDays: toDays ?? undefined },
    };
  });
}

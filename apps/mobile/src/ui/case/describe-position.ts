import type { Position } from '@visa-timeline/core/api/statistics';

/** States where a wait is among the cohort's percentiles. It never calls a case late. */
export function describePosition({ daysWaited, cohort: { percentiles } }: Position): string {
  if (!percentiles) return 'Not enough data for an estimate';
  if (daysWaited <= percentiles.p50) return 'Within P50 of those granted so far';
  if (daysWaited <= percentiles.p75) return 'Between P50 and P75 of those granted so far';
  if (daysWaited <= percentiles.p90) return 'Between P75 and P90 of those granted so far';
  return 'Beyond P90 of those granted so far';
}

import { groupBy } from 'es-toolkit/array/groupBy';
import { mapValues } from 'es-toolkit/object/mapValues';
import type { Stream } from '../case/enums';
import { getAverage, getPercentile } from '../statistics/wait-distribution';
import type { ForecastCase } from './forecast-case';
import { type Grant, listGrants } from './grants';
import type { GrantDays } from './predict-grant';

/** The waits of each stream's grants so far, in days. `p50` holds their mean. */
export type SimpleAverageModel = Partial<Record<Stream, GrantDays>>;

function summarizeWaits(grants: readonly Grant[]): GrantDays {
  const sparseCounts: (number | undefined)[] = [];
  for (const { waitDays } of grants) sparseCounts[waitDays] = (sparseCounts[waitDays] ?? 0) + 1;
  const countsByDays = Array.from(sparseCounts, (count) => count ?? 0);
  const distribution = { countsByDays, grantCount: grants.length };
  return {
    p10: getPercentile(distribution, 10),
    p50: getAverage(distribution),
    p90: getPercentile(distribution, 90),
  };
}

/** Fits the baseline that back-tests compare the forecast with. */
export function fitSimpleAverage(cases: readonly ForecastCase[]): SimpleAverageModel {
  return mapValues(
    groupBy(listGrants(cases), ({ stream }) => stream),
    summarizeWaits,
  );
}

export function predictSimpleAverage(
  model: SimpleAverageModel,
  { stream, lodgement }: ForecastCase,
  currentDay: number,
): GrantDays | null {
  const waits = model[stream];
  if (!waits) return null;
  return mapValues(waits, (waitDays) => Math.max(currentDay + 1, lodgement.day + waitDays));
}

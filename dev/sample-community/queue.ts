import type { Stream } from '@visa-timeline/core/case/enums';
import type { CaseDetails } from '@visa-timeline/core/case/types';
import type { Random } from './random';

const DAYS_PER_YEAR = 365;
const CYCLE_DAYS = 500;
const CYCLE_AMPLITUDE = 0.05;
const STREAM_WAIT_FACTORS: Record<Stream, number> = { DE: 1, TRT: 1.08, LA: 0.6 };
const OUTLIER_PROBABILITY = 0.1;
const OUTLIER_SIGMA = 0.5;

export interface QueueSettings {
  /** The median wait of a standard Direct Entry case that is lodged today. */
  medianWaitDays: number;
  /** The change in the logarithm of the median wait per year of lodgement date. */
  annualDrift: number;
  /** The standard deviation of the logarithm of the wait among equal cases. */
  waitSigma: number;
  /** The age of the oldest lodgement. */
  historyDays: number;
}

export const DEFAULT_QUEUE: QueueSettings = {
  medianWaitDays: 370,
  annualDrift: 0.1,
  waitSigma: 0.14,
  historyDays: 900,
};

/** A case takes its fastest lane only. The factors are invented, not the department's. */
function getLaneFactor({ regional, prioritySector, accredited }: CaseDetails): number {
  if (prioritySector) return 0.35;
  if (regional) return 0.5;
  return accredited ? 0.8 : 1;
}

/** Draws the days until a case is assessed. `lodgementOffsetDays` is relative to today. */
export function drawWaitDays(
  random: Random,
  queue: QueueSettings,
  details: CaseDetails,
  lodgementOffsetDays: number,
): number {
  const drift = (queue.annualDrift * lodgementOffsetDays) / DAYS_PER_YEAR;
  const cycle = CYCLE_AMPLITUDE * Math.sin((2 * Math.PI * lodgementOffsetDays) / CYCLE_DAYS);
  const groupFactor = STREAM_WAIT_FACTORS[details.stream] * getLaneFactor(details);
  const median = queue.medianWaitDays * Math.exp(drift + cycle) * groupFactor;
  const sigma = random.drawBoolean(OUTLIER_PROBABILITY) ? OUTLIER_SIGMA : queue.waitSigma;
  return Math.ceil(random.drawLogNormal(median, sigma));
}

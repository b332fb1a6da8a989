import { drawLabelNumber } from '@visa-timeline/core/case/label-numbers';
import type { CaseRecord } from '@visa-timeline/core/case/types';
import { type CalendarDate, toEpochDay } from '@visa-timeline/core/dates/calendar-date';
import { buildRecord } from './build-record';
import { drawActivity } from './draw-activity';
import { drawDetails, drawStatedDetails } from './draw-details';
import { type CaseEvent, drawHistory } from './draw-history';
import { DEFAULT_QUEUE, drawWaitDays, type QueueSettings } from './queue';
import { createRandom, type Random } from './random';

// Some applicants join before they lodge the visa.
const MAX_DAYS_UNTIL_LODGEMENT = 40;
// An exponent above 1 makes recent lodgements more frequent, as in a growing community.
const GROWTH_EXPONENT = 1.15;

export interface CommunityOptions {
  caseCount: number;
  today: CalendarDate;
  seed: number;
  queue?: QueueSettings;
}

export interface SimulatedCase {
  record: CaseRecord;
  /** The true outcome, which may be after `today` or never reported. */
  outcome: CaseEvent;
}

function createLabelAllocator(random: Random, caseCount: number): () => number {
  const usedNumbers = new Set<number>();
  return () => {
    let labelNumber: number;
    do labelNumber = drawLabelNumber(caseCount, random.drawFraction);
    while (usedNumbers.has(labelNumber));
    usedNumbers.add(labelNumber);
    return labelNumber;
  };
}

export function simulateCases({
  caseCount,
  today,
  seed,
  queue = DEFAULT_QUEUE,
}: CommunityOptions): SimulatedCase[] {
  const random = createRandom(seed);
  const allocateLabelNumber = createLabelAllocator(random, caseCount);
  const currentDay = toEpochDay(today);
  const lodgementSpanDays = queue.historyDays + MAX_DAYS_UNTIL_LODGEMENT;
  const cases: SimulatedCase[] = [];
  while (cases.length < caseCount) {
    const lodgementOffsetDays =
      MAX_DAYS_UNTIL_LODGEMENT -
      Math.round(lodgementSpanDays * random.drawFraction() ** GROWTH_EXPONENT);
    const details = drawDetails(random);
    const waitDays = drawWaitDays(random, queue, details, lodgementOffsetDays);
    const history = drawHistory(random, details, currentDay + lodgementOffsetDays, waitDays);
    const activity = drawActivity(random, history, currentDay);
    if (activity === null || activity.reportedEvents.length === 0) continue;
    const record = buildRecord(random, {
      details: drawStatedDetails(random, details),
      activity,
      labelNumber: allocateLabelNumber(),
      today,
    });
    cases.push({ record, outcome: history.outcome });
  }
  return cases;
}

/** Simulates a visa queue and returns the cases as their owners have reported them by `today`. */
export function simulateCommunity(options: CommunityOptions): CaseRecord[] {
  return simulateCases(options).map(({ record }) => record);
}

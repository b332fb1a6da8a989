import type { OutcomeStage, Stage } from '@visa-timeline/core/case/enums';
import type { CaseDetails } from '@visa-timeline/core/case/types';
import type { Random, WeightedOptions } from './random';

const OUTCOME_WEIGHTS: WeightedOptions<OutcomeStage> = [
  ['visa_granted', 96],
  ['refused', 2.5],
  ['withdrawn', 1.5],
];
const REQUEST_COUNT_WEIGHTS: WeightedOptions<number> = [
  [0, 75],
  [1, 22],
  [2, 3],
];
// Indexed by epoch day modulo 7. Epoch day 0 was a Thursday.
const DAYS_UNTIL_WORKING_DAY = [0, 0, 2, 1, 0, 0, 0];

export interface CaseEvent {
  stage: Stage;
  epochDay: number;
}

/** Everything that happens to a case, including events after today. */
export interface CaseHistory {
  lodgedDay: number;
  outcome: CaseEvent;
  /** Includes the lodgement and the outcome. */
  events: CaseEvent[];
}

function rollToWorkingDay(epochDay: number): number {
  return epochDay + (DAYS_UNTIL_WORKING_DAY[epochDay % 7] ?? 0);
}

function drawLodgementEvents(random: Random, details: CaseDetails, lodgedDay: number): CaseEvent[] {
  const nominationDay = lodgedDay - (random.drawBoolean(0.4) ? 0 : random.drawInteger(1, 30));
  const events: CaseEvent[] = [
    { stage: 'nomination_lodged', epochDay: nominationDay },
    { stage: 'visa_lodged', epochDay: lodgedDay },
  ];
  if (details.stream === 'DE') {
    const epochDay = nominationDay - random.drawInteger(30, 240);
    events.push({ stage: 'skills_assessment', epochDay });
  }
  if (random.drawBoolean(0.7)) {
    events.push({ stage: 'health_checks', epochDay: lodgedDay + random.drawInteger(3, 70) });
  }
  if (random.drawBoolean(details.onshore ? 0.08 : 0.7)) {
    events.push({ stage: 'biometrics', epochDay: lodgedDay + random.drawInteger(7, 60) });
  }
  return events;
}

function drawRequestEvents(random: Random, assessmentDay: number): CaseEvent[] {
  const events: CaseEvent[] = [];
  const requestCount = random.drawWeighted(REQUEST_COUNT_WEIGHTS);
  let requestDay = assessmentDay;
  for (let index = 0; index < requestCount; index++) {
    const replyDay = requestDay + random.drawInteger(2, 27);
    events.push(
      { stage: 'further_info_requested', epochDay: requestDay },
      { stage: 'further_info_provided', epochDay: replyDay },
    );
    requestDay = rollToWorkingDay(replyDay + random.drawInteger(14, 60));
  }
  return events;
}

export function drawHistory(
  random: Random,
  details: CaseDetails,
  lodgedDay: number,
  waitDays: number,
): CaseHistory {
  const assessmentDay = rollToWorkingDay(lodgedDay + waitDays);
  const requestEvents = drawRequestEvents(random, assessmentDay);
  const lastReply = requestEvents.at(-1);
  const outcomeDay = lastReply
    ? rollToWorkingDay(lastReply.epochDay + Math.ceil(random.drawLogNormal(30, 0.7)))
    : assessmentDay;
  const outcome = { stage: random.drawWeighted(OUTCOME_WEIGHTS), epochDay: outcomeDay };
  const events = [...drawLodgementEvents(random, details, lodgedDay), ...requestEvents, outcome];
  if (outcome.stage === 'visa_granted') {
    const leadDays = random.drawInteger(0, random.drawBoolean(0.85) ? 10 : 120);
    const epochDay = rollToWorkingDay(Math.max(lodgedDay, outcomeDay - leadDays));
    events.push({ stage: 'nomination_approved', epochDay });
  }
  return { lodgedDay, outcome, events: events.filter(({ epochDay }) => epochDay <= outcomeDay) };
}

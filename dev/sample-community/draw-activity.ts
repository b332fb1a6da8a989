import type { CaseEvent, CaseHistory } from './draw-history';
import type { Random } from './random';

const JOIN_AFTER_OUTCOME_PROBABILITY = 0.1;
const JOIN_AT_LODGEMENT_PROBABILITY = 0.6;
const ABANDON_PROBABILITY = 0.14;
const SAME_DAY_REPORT_PROBABILITY = 0.65;

export interface ReportedEvent extends CaseEvent {
  reportedDay: number;
}

/** What an applicant has told the app so far. All days are epoch days. */
export interface Activity {
  joinedDay: number;
  reportedEvents: ReportedEvent[];
  /** The distinct days of the applicant's edits, including "Still waiting". */
  editDays: number[];
}

function drawJoinedDay(random: Random, { lodgedDay, outcome }: CaseHistory): number {
  if (random.drawBoolean(JOIN_AFTER_OUTCOME_PROBABILITY)) {
    return outcome.epochDay + random.drawInteger(0, 14);
  }
  return random.drawBoolean(JOIN_AT_LODGEMENT_PROBABILITY)
    ? lodgedDay + random.drawInteger(-40, 20)
    : random.drawInteger(lodgedDay, outcome.epochDay);
}

function drawCheckInDays(random: Random, startDay: number, endDay: number): number[] {
  const maxIntervalDays = random.drawInteger(20, 130);
  const checkInDays: number[] = [];
  for (let day = startDay; day <= endDay; day += random.drawInteger(10, maxIntervalDays)) {
    checkInDays.push(day);
  }
  return checkInDays;
}

/** Returns null if the applicant has not joined by `currentDay`. */
export function drawActivity(
  random: Random,
  history: CaseHistory,
  currentDay: number,
): Activity | null {
  const joinedDay = drawJoinedDay(random, history);
  if (joinedDay > currentDay) return null;
  const outcomeDay = history.outcome.epochDay;
  const isAbandoned = joinedDay < outcomeDay && random.drawBoolean(ABANDON_PROBABILITY);
  const abandonedDay = isAbandoned ? random.drawInteger(joinedDay, outcomeDay - 1) : Infinity;
  const lastActiveDay = Math.min(currentDay, abandonedDay);
  const reportedEvents = history.events
    .map(({ stage, epochDay }) => {
      const isPrompt = random.drawBoolean(SAME_DAY_REPORT_PROBABILITY);
      const delayDays = isPrompt ? 0 : Math.ceil(random.drawLogNormal(3, 1));
      return { stage, epochDay, reportedDay: Math.max(joinedDay, epochDay + delayDays) };
    })
    .sort((left, right) => left.epochDay - right.epochDay)
    // Reporting an event also reports every earlier one, so each revision is a valid timeline.
    .map((event, index, events) => ({
      ...event,
      reportedDay: Math.min(...events.slice(index).map(({ reportedDay }) => reportedDay)),
    }))
    .filter(({ reportedDay }) => reportedDay <= lastActiveDay);
  const editDays = new Set([
    joinedDay,
    ...reportedEvents.map(({ reportedDay }) => reportedDay),
    ...drawCheckInDays(random, joinedDay, Math.min(lastActiveDay, outcomeDay - 1)),
  ]);
  return { joinedDay, reportedEvents, editDays: [...editDays] };
}

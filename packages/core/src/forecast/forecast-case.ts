import { memoize } from 'es-toolkit/function/memoize';
import { isOutcomeStage, OPTIONAL_ANSWERS, type Stage, type Stream } from '../case/enums';
import { findMilestone } from '../case/timeline';
import type { CaseRecord, OptionalAnswers, RecordedMilestone } from '../case/types';
import { type Timestamp, toEpochDay, toUtcDate } from '../dates/calendar-date';
import { getCanonicalOccupationCode } from '../occupations/occupations';

// The first two digits of an ANZSCO code are its sub-major group, such as health professionals.
const OCCUPATION_GROUP_DIGIT_COUNT = 2;

export const REQUEST_STAGES = ['further_info_requested', 'further_info_provided'] as const;

export interface CaseTraits extends Partial<OptionalAnswers> {
  stream: Stream;
  occupationCode: string | null;
}

type SourceMilestone = Pick<RecordedMilestone, 'stage' | 'date' | 'recordedAt'>;

/** The fields of a `CaseRecord` that the forecast reads. */
export interface ForecastSource
  extends CaseTraits, Pick<CaseRecord, 'createdAt' | 'lastUpdatedAt' | 'isActivityKnown'> {
  /** In timeline order. */
  milestones: readonly SourceMilestone[];
}

export interface ForecastEvent {
  stage: Stage;
  day: number;
  /** When the event became known. Never before `day`. */
  recordedDay: number;
}

/** One case as the forecast sees it. Every `Day` is an epoch day. */
export interface ForecastCase {
  stream: Stream;
  groupKeys: readonly string[];
  lodgement: ForecastEvent;
  /** Requests for information and replies, in timeline order. */
  requestEvents: readonly ForecastEvent[];
  outcome: ForecastEvent | null;
  updatedDay: number;
  isActivityKnown: boolean;
}

/** Returns one key for each group that has its own pace. "Not stated" is a group too. */
export function listGroupKeys(traits: CaseTraits): string[] {
  const code = traits.occupationCode && getCanonicalOccupationCode(traits.occupationCode);
  return [
    `stream:${traits.stream}`,
    `occupation:${code?.slice(0, OCCUPATION_GROUP_DIGIT_COUNT) ?? null}`,
    ...OPTIONAL_ANSWERS.map((answer) => `${answer}:${traits[answer] ?? null}`),
  ];
}

// Cases with equal traits share one array, which keeps a large pool small.
const internGroupKeys = memoize((keys: readonly string[]) => keys, { getCacheKey: String });

function toUtcDay(timestamp: Timestamp): number {
  return toEpochDay(toUtcDate(timestamp));
}

/** Returns null for a case without a visa lodgement. */
export function toForecastCase(source: ForecastSource): ForecastCase | null {
  const { milestones } = source;
  const lodgement = findMilestone(milestones, 'visa_lodged');
  if (!lodgement) return null;
  const createdDay = toUtcDay(source.createdAt);
  const toEvent = ({ stage, date, recordedAt }: SourceMilestone): ForecastEvent => {
    const day = toEpochDay(date);
    return { stage, day, recordedDay: Math.max(day, createdDay, toUtcDay(recordedAt)) };
  };
  const outcome = milestones.find(({ stage }) => isOutcomeStage(stage));
  return {
    stream: source.stream,
    groupKeys: internGroupKeys(listGroupKeys(source)),
    lodgement: toEvent(lodgement),
    requestEvents: milestones
      .filter((milestone) => REQUEST_STAGES.some((stage) => stage === milestone.stage))
      .map(toEvent),
    outcome: outcome ? toEvent(outcome) : null,
    updatedDay: toUtcDay(source.lastUpdatedAt),
    isActivityKnown: source.isActivityKnown,
  };
}

/** Returns the case as it was known at the end of `day`, or null if it was not known yet. */
export function rewindCase(forecastCase: ForecastCase, day: number): ForecastCase | null {
  const { lodgement } = forecastCase;
  const isRecorded = (event: ForecastEvent | null): boolean =>
    event !== null && event.recordedDay <= day;
  if (!isRecorded(lodgement)) return null;
  const requestEvents = forecastCase.requestEvents.filter(isRecorded);
  const outcome = isRecorded(forecastCase.outcome) ? forecastCase.outcome : null;
  const updatedDay = (outcome ?? requestEvents.at(-1) ?? lodgement).recordedDay;
  // Only the latest update is stored, and it would reveal who stayed active after `day`.
  return { ...forecastCase, requestEvents, outcome, updatedDay, isActivityKnown: false };
}

import { ACTIVE_WINDOW_DAYS } from '../case/timeline';
import { type CalendarDate, fromEpochDay, toEpochDay } from '../dates/calendar-date';
import { type Accuracy, measureAccuracy, predictOpenCases, type Trial } from './accuracy';
import { type ForecastCase, rewindCase } from './forecast-case';

const CHECKPOINT_COUNT = 8;
const CHECKPOINT_INTERVAL_DAYS = 90;
const MIN_CASE_COUNT = 50;

export interface TrackRecord {
  /** The date of the earliest scored forecast. */
  since: CalendarDate;
  /** A case that was open on several past dates has several forecasts. */
  forecastCount: number;
  caseCount: number;
  /** The cases that could not be scored, because their owners stopped updating them. */
  unreportedCount: number;
  forecast: Accuracy;
  simpleAverage: Accuracy;
}

interface DatedTrial extends Trial {
  checkpointDay: number;
  isResultKnown: boolean;
}

/** Oldest first. They are multiples of the interval, so the figures are stable from day to day. */
function listCheckpointDays(currentDay: number): number[] {
  const latestIndex = Math.floor(currentDay / CHECKPOINT_INTERVAL_DAYS);
  return Array.from(
    { length: CHECKPOINT_COUNT },
    (_, index) => (latestIndex - CHECKPOINT_COUNT + index) * CHECKPOINT_INTERVAL_DAYS,
  );
}

/**
 * Selects trials by whether both ranges have ended, never by whether the grant has come:
 * scoring only the cases granted so far would reward early forecasts.
 */
function listDueTrials(
  cases: readonly ForecastCase[],
  checkpointDay: number,
  currentDay: number,
): DatedTrial[] {
  const pastCases = cases.map((forecastCase) => rewindCase(forecastCase, checkpointDay));
  return predictOpenCases(pastCases, checkpointDay).flatMap((predictions) => {
    const { outcome, updatedDay } = cases[predictions.caseIndex] as ForecastCase;
    const dueDay = Math.max(predictions.forecast.p90, predictions.simpleAverage.p90);
    if (dueDay >= currentDay || (outcome && outcome.stage !== 'visa_granted')) return [];
    const isResultKnown =
      outcome !== null || updatedDay >= Math.min(dueDay, currentDay - ACTIVE_WINDOW_DAYS);
    return { checkpointDay, isResultKnown, grantedDay: outcome?.day ?? Infinity, ...predictions };
  });
}

function countCases(trials: readonly Trial[]): number {
  return new Set(trials.map(({ caseIndex }) => caseIndex)).size;
}

/** Back-tests on what was known on past dates. Returns null until 50 cases can be scored. */
export function computeTrackRecord(
  cases: readonly ForecastCase[],
  today: CalendarDate,
): TrackRecord | null {
  const currentDay = toEpochDay(today);
  const dueTrials = listCheckpointDays(currentDay).flatMap((checkpointDay) =>
    listDueTrials(cases, checkpointDay, currentDay),
  );
  const trials = dueTrials.filter(({ isResultKnown }) => isResultKnown);
  const [firstTrial] = trials;
  const caseCount = countCases(trials);
  if (!firstTrial || caseCount < MIN_CASE_COUNT) return null;
  return {
    since: fromEpochDay(firstTrial.checkpointDay),
    forecastCount: trials.length,
    caseCount,
    unreportedCount: countCases(dueTrials) - caseCount,
    forecast: measureAccuracy(trials, 'forecast'),
    simpleAverage: measureAccuracy(trials, 'simpleAverage'),
  };
}

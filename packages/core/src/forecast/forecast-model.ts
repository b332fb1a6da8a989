import type { Stage } from '../case/enums';
import { type CalendarDate, toEpochDay } from '../dates/calendar-date';
import { type ForecastCase, type ForecastEvent, REQUEST_STAGES } from './forecast-case';
import { listGrants } from './grants';
import { buildLifeTable, type LifeTableOptions, type Wait } from './life-table';
import { estimateTypicalWait, fitPace, getRelativeWait, type Pace } from './pace';
import { fitSurvivalCurve, type SurvivalCurve } from './survival-curve';
import { estimateInactivityThreshold } from './weights';

const MIN_GRANT_COUNT = 10;
// These three are multiples of the typical wait, so that the model has no time scale of its own.
const SHORT_WINDOW = 1.25;
const LONG_WINDOW = 5;
const MIN_ASSESSMENT_AGE = 0.2;

/** Plain data: it survives `structuredClone` and JSON. */
export interface ForecastModel {
  fittedDay: number;
  typicalWaitDays: number;
  pace: Pace;
  /** The wait from visa lodgement. An age of 1 is the present wait of the case's groups. */
  lodgementCurve: SurvivalCurve;
  /** The waits from a request for information and from a reply. An age of 1 is a typical wait. */
  requestCurves: Partial<Record<Stage, SurvivalCurve | null>>;
  /** The grants within the short window. */
  grantCount: number;
  /** The open cases that do not look abandoned. */
  waitingCount: number;
}

/** A request soon after lodgement is routine, and does not show that assessment has begun. */
export function isAssessmentEvent(
  event: Pick<ForecastEvent, 'day'>,
  lodgedDay: number,
  typicalWaitDays: number,
): boolean {
  return event.day - lodgedDay >= MIN_ASSESSMENT_AGE * typicalWaitDays;
}

function countGrantsAfter(cases: readonly ForecastCase[], day: number): number {
  return listGrants(cases).filter((grant) => grant.day > day).length;
}

function fitRequestCurves(
  cases: readonly ForecastCase[],
  options: LifeTableOptions & { typicalWaitDays: number },
  waitingShare: number,
): ForecastModel['requestCurves'] {
  const { currentDay, windowDays, typicalWaitDays } = options;
  const allWaits: Wait[] = cases.flatMap((forecastCase) =>
    forecastCase.requestEvents
      .filter((event) => isAssessmentEvent(event, forecastCase.lodgement.day, typicalWaitDays))
      .map((start) => ({ forecastCase, start, scaleDays: typicalWaitDays })),
  );
  const curves: ForecastModel['requestCurves'] = {};
  for (const stage of REQUEST_STAGES) {
    const waits = allWaits.filter(({ start }) => start.stage === stage);
    const stageCases = waits.map(({ forecastCase }) => forecastCase);
    if (countGrantsAfter(stageCases, currentDay - windowDays) < MIN_GRANT_COUNT) continue;
    curves[stage] = fitSurvivalCurve(buildLifeTable(waits, options), waitingShare);
  }
  return curves;
}

/** Returns null if `cases` has too few recent grants. docs/forecast.md describes the method. */
export function fitForecastModel(
  cases: readonly ForecastCase[],
  today: CalendarDate,
): ForecastModel | null {
  const currentDay = toEpochDay(today);
  const grants = listGrants(cases);
  if (grants.length < MIN_GRANT_COUNT) return null;
  const typicalWaitDays = estimateTypicalWait(grants);
  const shortWindowDays = SHORT_WINDOW * typicalWaitDays;
  const grantCount = countGrantsAfter(cases, currentDay - shortWindowDays);
  if (grantCount < MIN_GRANT_COUNT) return null;

  const inactivityThresholdDays = estimateInactivityThreshold(cases, currentDay, typicalWaitDays);
  const waitingCount = cases.filter(
    ({ outcome, updatedDay }) => !outcome && currentDay - updatedDay < inactivityThresholdDays,
  ).length;
  const waitingShare = waitingCount / (waitingCount + grants.length);

  const windowDays = LONG_WINDOW * typicalWaitDays;
  const options = { currentDay, typicalWaitDays, inactivityThresholdDays, windowDays };
  const pace = fitPace(grants, options);
  const lodgementWaits = cases.map((forecastCase) => ({
    forecastCase,
    start: forecastCase.lodgement,
    scaleDays: typicalWaitDays * getRelativeWait(pace, forecastCase.groupKeys),
  }));
  const lifeTable = buildLifeTable(lodgementWaits, {
    ...options,
    windowDays: shortWindowDays,
    dailyTrend: pace.trend / typicalWaitDays,
  });
  const lodgementCurve = fitSurvivalCurve(lifeTable, waitingShare);
  if (!lodgementCurve) return null;
  return {
    fittedDay: currentDay,
    typicalWaitDays,
    pace,
    lodgementCurve,
    requestCurves: fitRequestCurves(cases, { ...options, dailyTrend: 0 }, waitingShare),
    grantCount,
    waitingCount,
  };
}

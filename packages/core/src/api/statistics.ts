import Joi from 'joi';
import type { OpenStage, OptionalAnswer, Stream } from '../case/enums';
import { type CalendarDate, type CalendarMonth, getYear } from '../dates/calendar-date';
import type { CaseFilter } from './case-list';
import { occupationCodeSchema, streamSchema } from './case-schemas';
import type { PublishedTimes } from './published-times';
import { calendarDateSchema, uuidSchema } from './validation';

const MIN_YEAR = 2000;
const MAX_YEAR = 2099;

export const MOVEMENT_WINDOWS = [7, 14, 30] as const;
export type MovementWindow = (typeof MOVEMENT_WINDOWS)[number];

/** The length of Overview's `recent` period. */
export const RECENT_PERIOD_DAYS = 90;

/** `GET /v1/cases` with `filter` and the same `today` lists exactly `count` timelines. */
export interface CaseCount {
  count: number;
  filter: CaseFilter;
}

export interface MonthCount extends CaseCount {
  /** The month of visa lodgement. */
  month: CalendarMonth;
  /** True if all earlier months are merged into this entry. Only the first entry can be. */
  includesEarlier: boolean;
}

export interface OverviewParams {
  stream: Stream | 'all';
  /** An occupation code, or `all`. */
  occupation: string;
}

export interface OverviewQuery {
  /** The device's date. Defaults to the UTC date. */
  today?: CalendarDate;
  /** Selects the grants of `processingTimes`, and affects nothing else. Defaults to `all`. */
  period?: 'all' | 'recent';
}

export interface HistogramBin extends CaseCount {
  fromDays: number;
  /** Inclusive. Null in a last bin that also holds the outliers. */
  toDays: number | null;
}

/** The days from visa lodgement to grant. */
export interface ProcessingTimes {
  grants: CaseCount;
  averageDays: number;
  medianDays: number;
  /** At most 16 bins of equal width, from day 0. */
  histogram: HistogramBin[];
}

export interface Movement {
  windowDays: MovementWindow;
  grants: CaseCount;
  /** Visa lodgements minus outcomes in the window. It is a difference, so it has no list. */
  openCaseChange: number;
}

/** The lodgement month that received the most grants in the last `windowDays` days. */
export interface GrantingMonth {
  month: CalendarMonth;
  windowDays: number;
  /** The window's grants to cases lodged in `month`. They may be less than half of `allGrants`. */
  grants: CaseCount;
  allGrants: CaseCount;
}

/** `count` is the cases lodged. `statistics/count-filters` lists the decided and the waiting. */
export interface MonthProgress extends MonthCount {
  decidedCount: number;
}

export interface RecentGrant {
  caseId: string;
  stream: Stream;
  occupationCode: string | null;
  occupationTitle: string | null;
  visaLodgedAt: CalendarDate;
  grantedAt: CalendarDate;
  waitDays: number;
}

export interface QueueSummary {
  /** Null with fewer than 5 grants in the last 90 days. */
  grantingMonth: GrantingMonth | null;
  /** Oldest first; at most 24. Months without cases are omitted. */
  months: MonthProgress[];
  /** Newest first; at most 5. */
  recentGrants: RecentGrant[];
}

/** The response of `GET /v1/stats/:stream/:occupation`. */
export interface Overview {
  /** Every case that the figures are drawn from, whatever its status. */
  cases: CaseCount;
  /** The open cases that have a visa lodgement. `processingTimes` cannot count them yet. */
  waiting: CaseCount;
  /** Null if the period has no grants. */
  processingTimes: ProcessingTimes | null;
  /** One entry for each of `MOVEMENT_WINDOWS`. */
  movement: Movement[];
  queue: QueueSummary;
}

/** An optional answer that is not stated is omitted. */
export interface PlaceInLineQuery extends Partial<Record<OptionalAnswer, boolean>> {
  /** Required with `visaLodgedAt`. Without it, the Backlog covers every stream. */
  stream?: Stream;
  occupation?: string;
  visaLodgedAt?: CalendarDate;
  /** The date of the outcome of a closed case. It stops the day count. */
  closedAt?: CalendarDate;
  /** The dates of the latest request for information and of the latest reply. */
  infoRequestedAt?: CalendarDate;
  infoProvidedAt?: CalendarDate;
  /** The user's own case, to leave out of "Cases like yours". An unknown id has no effect. */
  excludeId?: string;
  activeOnly?: boolean;
  /** The device's date. Defaults to the UTC date. */
  today?: CalendarDate;
}

export interface Percentiles {
  p50: number;
  p75: number;
  p90: number;
}

export interface Cohort {
  /** True if the occupation was dropped because it had fewer than 10 grants. */
  isWidened: boolean;
  granted: CaseCount;
  /** Follows `activeOnly`. */
  waiting: CaseCount;
  /** In days. Null with fewer than 5 grants: "Not enough data". */
  percentiles: Percentiles | null;
}

/** "Cases like yours: `percent`% granted by day `day`". The last six counts sum to `reached`. */
export interface CasesLikeYours {
  /** The user's own day, or the latest day that 5 cases have reached if that is earlier. */
  day: number;
  percent: number;
  /** The cohort's cases lodged at least `day` days ago. */
  reached: CaseCount;
  grantedByDay: CaseCount;
  grantedLater: CaseCount;
  /** Open and active. */
  waiting: CaseCount;
  /** Open and inactive. */
  inactive: CaseCount;
  refused: CaseCount;
  withdrawn: CaseCount;
}

export interface Position {
  /** The days from `visaLodgedAt` to `closedAt` or today. */
  daysWaited: number;
  cohort: Cohort;
  /** Null if the cohort has fewer than 5 grants or fewer than 5 other cases. */
  casesLikeYours: CasesLikeYours | null;
  /** The stream's open cases with an earlier visa lodgement. Follows `activeOnly`. */
  ahead: CaseCount;
}

/** `statistics/count-filters` turns `stageCounts` into one `CaseCount` for each stage. */
export interface BacklogBar extends CaseCount {
  /** Stages without cases are omitted. */
  stageCounts: Partial<Record<OpenStage, number>>;
}

export type BacklogMonthBar = BacklogBar & MonthCount;

/** The stream's open cases, in any occupation. Follows `activeOnly`. */
export interface Backlog {
  /** Includes the cases that have no visa lodgement yet, which are in no month. */
  all: BacklogBar;
  /** Consecutive months, oldest first; at most 24. */
  months: BacklogMonthBar[];
}

/** The dates by which 10%, 50% and 90% of such cases are granted. */
export interface GrantEstimate {
  p10: CalendarDate;
  p50: CalendarDate;
  p90: CalendarDate;
  /** The size of the sample that the model was fitted on. These two have no list. */
  grantCount: number;
  waitingCount: number;
}

/** The response of `GET /v1/stats/place-in-line`. */
export interface PlaceInLine {
  /** Null without `visaLodgedAt`. */
  position: Position | null;
  backlog: Backlog;
  /** Null without `visaLodgedAt`, for a closed case, and with too little data. */
  forecast: GrantEstimate | null;
  /** Null until a moderator enters them for the stream. */
  publishedTimes: PublishedTimes | null;
}

// The bounds keep every date that is derived from these within four-digit years.
const boundedDateSchema = calendarDateSchema.custom((value: CalendarDate, helpers) =>
  getYear(value) >= MIN_YEAR && getYear(value) <= MAX_YEAR
    ? value
    : helpers.message({ custom: `{{#label}} must be in the years ${MIN_YEAR} to ${MAX_YEAR}` }),
);

export const overviewParamsSchema = Joi.object<OverviewParams>({
  stream: streamSchema.valid('all').required(),
  occupation: occupationCodeSchema.allow('all').required(),
});

export const overviewQuerySchema = Joi.object<OverviewQuery>({
  today: boundedDateSchema,
  period: Joi.string().valid('all', 'recent'),
});

export const placeInLineQuerySchema = Joi.object<PlaceInLineQuery>({
  stream: streamSchema,
  occupation: occupationCodeSchema,
  visaLodgedAt: boundedDateSchema,
  closedAt: boundedDateSchema,
  infoRequestedAt: boundedDateSchema,
  infoProvidedAt: boundedDateSchema,
  onshore: Joi.boolean(),
  regional: Joi.boolean(),
  accredited: Joi.boolean(),
  prioritySector: Joi.boolean(),
  excludeId: uuidSchema,
  activeOnly: Joi.boolean(),
  today: boundedDateSchema,
}).with('visaLodgedAt', 'stream');

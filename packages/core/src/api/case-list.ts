import Joi from 'joi';
import type { Stage, State, Stream } from '../case/enums';
import type { CalendarDate } from '../dates/calendar-date';
import { occupationCodeSchema, stageSchema, stateSchema, streamSchema } from './case-schemas';
import type { CaseSummary } from './cases';
import type { Page } from './page';
import { calendarDateSchema, uuidSchema } from './validation';

const MAX_CURSOR_LENGTH = 100;

/** Each order puts the most recent first, and cases without that date last. */
export const CASE_SORTS = ['updated', 'lodged', 'granted'] as const;
export type CaseSort = (typeof CASE_SORTS)[number];

/** A case must match every field that is set. Date bounds are inclusive. */
export interface CaseFilter {
  stream?: Stream;
  occupation?: string;
  state?: State;
  /** The year of visa lodgement. */
  year?: number;
  lodgedFrom?: CalendarDate;
  lodgedTo?: CalendarDate;
  grantedFrom?: CalendarDate;
  grantedTo?: CalendarDate;
  /** Bounds on the days from visa lodgement to grant. Only granted cases match them. */
  minWaitDays?: number;
  maxWaitDays?: number;
  /** The current stage. */
  stage?: Stage;
  /** A case without milestones has neither status. */
  status?: 'open' | 'closed';
  activeOnly?: boolean;
  inactiveOnly?: boolean;
  /** The id of one case to leave out. */
  excludeId?: string;
  /** Excludes unverified imports, as the statistics do. */
  poolOnly?: boolean;
  /**
   * "Similar to mine": cases lodged within 90 days of this date, nearest first whatever `sort` is.
   * `occupation` is dropped if fewer than 10 cases match with it.
   */
  similarTo?: CalendarDate;
  sort?: CaseSort;
}

export interface CaseListQuery extends CaseFilter {
  /** The device's date. Defaults to the UTC date. */
  today?: CalendarDate;
  cursor?: string;
}

export interface CaseListPage extends Page<CaseSummary> {
  /** True if `similarTo` dropped the occupation. */
  isWidened: boolean;
}

const caseFilterKeys = {
  stream: streamSchema,
  occupation: occupationCodeSchema,
  state: stateSchema,
  year: Joi.number().integer().min(2000).max(9999),
  lodgedFrom: calendarDateSchema,
  lodgedTo: calendarDateSchema,
  grantedFrom: calendarDateSchema,
  grantedTo: calendarDateSchema,
  minWaitDays: Joi.number().integer().min(0),
  maxWaitDays: Joi.number().integer().min(0),
  stage: stageSchema,
  status: Joi.string().valid('open', 'closed'),
  activeOnly: Joi.boolean(),
  inactiveOnly: Joi.boolean(),
  excludeId: uuidSchema,
  poolOnly: Joi.boolean(),
  similarTo: calendarDateSchema,
  sort: Joi.string().valid(...CASE_SORTS),
};

export const caseFilterSchema = Joi.object<CaseFilter>(caseFilterKeys);

export const caseListQuerySchema = Joi.object<CaseListQuery>({
  ...caseFilterKeys,
  today: calendarDateSchema,
  cursor: Joi.string().max(MAX_CURSOR_LENGTH),
});

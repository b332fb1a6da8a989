import { memoize } from 'es-toolkit/function/memoize';
import { isInStatisticsPool } from '../access/case-access';
import type { Stage, State, Stream } from '../case/enums';
import type { CaseProgress, CaseRecord } from '../case/types';
import { type CalendarDate, toEpochDay, toUtcDate } from '../dates/calendar-date';
import { getCanonicalOccupationCode } from '../occupations/occupations';

/** Stands for a missing day. It is below the epoch day of every date, so it sorts first. */
export const NO_DAY = -1_000_000;

export const INDEXED_FIELDS = [
  'id',
  'stream',
  'occupationCode',
  'state',
  'visibility',
  'source',
  'verified',
  'visaLodgedAt',
  'grantedAt',
  'closedAt',
  'currentStage',
  'lastUpdatedAt',
] as const;

export type IndexedCase = Pick<CaseRecord & CaseProgress, (typeof INDEXED_FIELDS)[number]>;

/** What lists and statistics need of a case. Every `Day` is an epoch day or `NO_DAY`. */
export interface CaseRow {
  id: string;
  stream: Stream;
  occupationCode: string | null;
  canonicalOccupationCode: string | null;
  state: State | null;
  stage: Stage | null;
  isInPool: boolean;
  lodgedDay: number;
  grantedDay: number;
  closedDay: number;
  /** The days from visa lodgement to grant, or `NO_DAY`. */
  waitDays: number;
  updatedDay: number;
  /** Milliseconds since the epoch. */
  updatedTime: number;
}

// A database driver allocates a string for each value. Rows share one copy of each instead.
const internText = memoize((text: string | null) => text) as <T extends string | null>(
  text: T,
) => T;

function toDay(date: CalendarDate | null): number {
  return date === null ? NO_DAY : toEpochDay(date);
}

export function buildCaseRow(source: IndexedCase): CaseRow {
  const { occupationCode } = source;
  const lodgedDay = toDay(source.visaLodgedAt);
  const grantedDay = toDay(source.grantedAt);
  return {
    id: source.id,
    stream: internText(source.stream),
    occupationCode: internText(occupationCode),
    canonicalOccupationCode: internText(
      occupationCode && getCanonicalOccupationCode(occupationCode),
    ),
    state: internText(source.state),
    stage: internText(source.currentStage),
    isInPool: isInStatisticsPool(source),
    lodgedDay,
    grantedDay,
    closedDay: toDay(source.closedAt),
    waitDays: grantedDay === NO_DAY ? NO_DAY : grantedDay - lodgedDay,
    updatedDay: toDay(toUtcDate(source.lastUpdatedAt)),
    updatedTime: Date.parse(source.lastUpdatedAt),
  };
}

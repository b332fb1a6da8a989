import type { CalendarDate, Timestamp } from '../dates/calendar-date';
import type { CaseSource, OptionalAnswer, Stage, State, Stream, Visibility } from './enums';

export interface DatedStage {
  stage: Stage;
  date: CalendarDate;
}

export interface Milestone extends DatedStage {
  id: string;
  note: string | null;
  /** The reply date on the letter of a `further_info_requested`. */
  dueDate?: CalendarDate | null;
}

export interface RecordedMilestone extends Milestone {
  dueDate: CalendarDate | null;
  /** When the current `stage` and `date` were reported. */
  recordedAt: Timestamp;
}

/** A value of null means "not stated". */
export type OptionalAnswers = Record<OptionalAnswer, boolean | null>;

export interface CaseDetails extends OptionalAnswers {
  stream: Stream;
  /** Null only in an imported case. */
  occupationCode: string | null;
  /** Null only in an imported case. */
  state: State | null;
  visibility: Visibility;
  nickname: string | null;
}

/** The fields that are derived from a case's milestones. */
export interface CaseProgress {
  nominationLodgedAt: CalendarDate | null;
  visaLodgedAt: CalendarDate | null;
  grantedAt: CalendarDate | null;
  /** The date of the outcome: a grant, a refusal or a withdrawal. */
  closedAt: CalendarDate | null;
  currentStage: Stage | null;
}

export interface VisibilityWrite {
  deviceId: string;
  revision: number;
}

/** The fields that edits read and write. */
export interface EditableCase extends CaseDetails {
  id: string;
  revision: number;
  createdAt: Timestamp;
  lastUpdatedAt: Timestamp;
  /** The latest write of each of the last two devices that set `visibility`, newest first. */
  visibilityWrites: VisibilityWrite[];
  /** In timeline order. */
  milestones: RecordedMilestone[];
}

/** A stored case. It is never sent as it is: see `access/case-views`. */
export interface CaseRecord extends EditableCase {
  /** Null in an imported case. */
  ownerId: string | null;
  labelNumber: number;
  source: CaseSource;
  /** Set by a moderator on an imported case. It has no effect on a user's case. */
  verified: boolean;
  /** False when `lastUpdatedAt` was inferred from the milestones of an imported case. */
  isActivityKnown: boolean;
  /** True while moderation hides the nickname and notes from other users. */
  isTextHidden: boolean;
  commentCount: number;
}

import type { CaseSource } from '../case/enums';
import type { CaseDetails, CaseProgress, DatedStage, EditableCase } from '../case/types';
import type { Timestamp } from '../dates/calendar-date';

/** A case as one viewer may see it. A field that is hidden from the viewer is null. */
export interface CaseSummary extends CaseDetails, CaseProgress {
  id: string;
  /** "Applicant #4821" */
  label: string;
  occupationTitle: string | null;
  source: CaseSource;
  verified: boolean;
  lastUpdatedAt: Timestamp;
  commentCount: number;
  isMine: boolean;
}

export interface MilestoneView extends DatedStage {
  id: string;
  note: string | null;
}

export interface CaseView extends CaseSummary {
  milestones: MilestoneView[];
}

/** A case as its owner's devices store it. */
export interface OwnCase extends CaseSummary, EditableCase {
  isTextHidden: boolean;
}

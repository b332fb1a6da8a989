import type { CaseSummary, CaseView, OwnCase } from '../api/cases';
import { formatCaseLabel } from '../case/labels';
import { deriveProgress } from '../case/timeline';
import type { CaseProgress, CaseRecord } from '../case/types';
import { getOccupationTitle } from '../occupations/occupations';
import { isCaseOwner, type Viewer } from './case-access';

// Every view lists its fields, so a field added to CaseRecord is not disclosed by default.

/** The fields that a summary is built from. A list query can load them without the milestones. */
export type CaseSummarySource = CaseProgress &
  Omit<
    CaseRecord,
    'milestones' | 'visibilityWrites' | 'revision' | 'createdAt' | 'isActivityKnown'
  >;

function canViewText(
  viewer: Viewer | null,
  record: Pick<CaseRecord, 'ownerId' | 'visibility' | 'isTextHidden'>,
): boolean {
  return isCaseOwner(viewer, record) || (record.visibility === 'public' && !record.isTextHidden);
}

/** The caller must have checked `canViewCase`. */
export function buildCaseSummary(record: CaseSummarySource, viewer: Viewer | null): CaseSummary {
  const isMine = isCaseOwner(viewer, record);
  const canViewAnswers = isMine || record.visibility === 'public';
  return {
    id: record.id,
    label: formatCaseLabel(record.labelNumber),
    nickname: canViewText(viewer, record) ? record.nickname : null,
    stream: record.stream,
    occupationCode: record.occupationCode,
    occupationTitle: getOccupationTitle(record.occupationCode),
    state: record.state,
    visibility: record.visibility,
    onshore: canViewAnswers ? record.onshore : null,
    regional: canViewAnswers ? record.regional : null,
    accredited: canViewAnswers ? record.accredited : null,
    prioritySector: canViewAnswers ? record.prioritySector : null,
    nominationLodgedAt: record.nominationLodgedAt,
    visaLodgedAt: record.visaLodgedAt,
    grantedAt: record.grantedAt,
    closedAt: record.closedAt,
    currentStage: record.currentStage,
    source: record.source,
    verified: record.verified,
    lastUpdatedAt: record.lastUpdatedAt,
    commentCount: record.commentCount,
    isMine,
  };
}

/** The caller must have checked `canViewCase`. */
export function buildCaseView(record: CaseRecord, viewer: Viewer | null): CaseView {
  const canViewNotes = canViewText(viewer, record);
  return {
    ...buildCaseSummary({ ...record, ...deriveProgress(record.milestones) }, viewer),
    milestones: record.milestones.map(({ id, stage, date, note }) => ({
      id,
      stage,
      date,
      note: canViewNotes ? note : null,
    })),
  };
}

/** `owner` must be the owner of `record`. */
export function buildOwnCase(record: CaseRecord, owner: Viewer): OwnCase {
  return {
    ...buildCaseView(record, owner),
    revision: record.revision,
    createdAt: record.createdAt,
    visibilityWrites: record.visibilityWrites,
    isTextHidden: record.isTextHidden,
    milestones: record.milestones,
  };
}

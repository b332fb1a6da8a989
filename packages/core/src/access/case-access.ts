import type { CaseEdit } from '../api/edits';
import type { CaseRecord } from '../case/types';

/** The signed-in user who makes a request. A visitor is represented by null. */
export interface Viewer {
  id: string;
  isModerator: boolean;
}

export function isCaseOwner(
  viewer: Viewer | null,
  { ownerId }: Pick<CaseRecord, 'ownerId'>,
): boolean {
  return viewer !== null && viewer.id === ownerId;
}

/** Moderators have no more read access than other users. */
export function canViewCase(
  viewer: Viewer | null,
  record: Pick<CaseRecord, 'ownerId' | 'visibility'>,
): boolean {
  return record.visibility !== 'private' || isCaseOwner(viewer, record);
}

export function isInStatisticsPool({
  visibility,
  source,
  verified,
}: Pick<CaseRecord, 'visibility' | 'source' | 'verified'>): boolean {
  return visibility !== 'private' && (source === 'user' || verified);
}

/**
 * `own`: the account has sent edits to the id before. `foreign`: the id is, or was, that of
 * another account's case or of an import.
 */
export type CaseIdStatus = 'own' | 'foreign' | 'unused';

export function canSendEdits(status: CaseIdStatus, edits: readonly CaseEdit[]): boolean {
  return status === 'own' || (status === 'unused' && edits[0]?.create === true);
}

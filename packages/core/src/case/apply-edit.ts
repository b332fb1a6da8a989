import type { CaseEdit } from '../api/edits';
import type { ErrorDetail } from '../api/errors';
import type { CalendarDate, Timestamp } from '../dates/calendar-date';
import {
  CASE_DELETED_ERROR,
  CASE_EXISTS_ERROR,
  MILESTONE_DELETED_ERROR,
  PUBLISHING_BANNED_ERROR,
  VISIBILITY_CONFLICT_ERROR,
} from './edit-errors';
import { findEditError } from './edit-validation';
import { VISIBILITIES, type Visibility } from './enums';
import { createEmptyCase, mergeEdit } from './merge-edit';
import type { EditableCase } from './types';

export interface EditContext {
  /** The id of the case that the edit addresses. */
  caseId: string;
  /** The ids of the cases and milestones that the account has deleted. */
  deletedIds: ReadonlySet<string>;
  /** True if a moderator has stopped the account from posting. Only a backend knows it. */
  isBanned?: boolean;
  /** The latest date that a milestone may have. */
  today: CalendarDate;
  now: Timestamp;
}

export interface EditResult {
  /** The account's case after the edit. It is the `current` argument itself if nothing changed. */
  case: EditableCase | null;
  /** Null if the edit was applied; the caller then adds `edit.remove` to the deleted ids. */
  error: ErrorDetail | null;
}

export function isNarrowerVisibility(visibility: Visibility, other: Visibility): boolean {
  return VISIBILITIES.indexOf(visibility) < VISIBILITIES.indexOf(other);
}

function findConflictError(
  current: EditableCase,
  edit: CaseEdit,
  deletedIds: ReadonlySet<string>,
): ErrorDetail | null {
  if (edit.put?.some(({ id }) => deletedIds.has(id))) return MILESTONE_DELETED_ERROR;
  const visibility = edit.details?.visibility ?? current.visibility;
  const isWidening = isNarrowerVisibility(current.visibility, visibility);
  const hasConcurrentWrite = current.visibilityWrites.some(
    ({ deviceId, revision }) => deviceId !== edit.deviceId && revision > edit.baseRevision,
  );
  return isWidening && hasConcurrentWrite ? VISIBILITY_CONFLICT_ERROR : null;
}

/** True if `merged` shows other users a nickname or a note that `current` does not. */
function hasNewPublicText(current: EditableCase, merged: EditableCase): boolean {
  if (merged.visibility !== 'public') return false;
  if (current.visibility !== 'public' || current.nickname !== merged.nickname) return true;
  const currentNotes = current.milestones.map(({ note }) => note);
  return merged.milestones.some(({ note }) => note !== null && !currentNotes.includes(note));
}

/**
 * Returns the part of `edit` that applies even if the rest is refused: a visibility that is no
 * wider than the current one. An equal one counts, because it blocks an older widening.
 */
export function extractPrivacyEdit(
  currentVisibility: Visibility,
  { id, deviceId, baseRevision, details }: CaseEdit,
): CaseEdit | null {
  const visibility = details?.visibility;
  if (!visibility || isNarrowerVisibility(currentVisibility, visibility)) return null;
  return { id, deviceId, baseRevision, details: { visibility } };
}

function updateCase(current: EditableCase, edit: CaseEdit, context: EditContext): EditResult {
  const merged = mergeEdit(current, edit, context.now);
  const error =
    findConflictError(current, edit, context.deletedIds) ??
    findEditError(merged, edit, context.today) ??
    (context.isBanned && hasNewPublicText(current, merged) ? PUBLISHING_BANNED_ERROR : null);
  if (!error) return { case: merged, error: null };
  const privacyEdit = extractPrivacyEdit(current.visibility, edit);
  return { case: privacyEdit ? mergeEdit(current, privacyEdit, context.now) : current, error };
}

function createCase(edit: CaseEdit, context: EditContext): EditResult {
  const { stream, visibility } = edit.details ?? {};
  if (!stream || !visibility) {
    const field = stream ? 'visibility' : 'stream';
    return { case: null, error: { code: 'invalid_input', field, message: `Choose a ${field}.` } };
  }
  const emptyCase = createEmptyCase(context.caseId, { stream, visibility }, context.now);
  const result = updateCase(emptyCase, edit, context);
  return result.error ? { case: null, error: result.error } : result;
}

/** Applies or refuses one edit. `current` is the account's case, or null if it has none. */
export function applyEdit(
  current: EditableCase | null,
  edit: CaseEdit,
  context: EditContext,
): EditResult {
  const isCurrentCase = current?.id === context.caseId;
  if (!isCurrentCase && context.deletedIds.has(context.caseId)) {
    return { case: current, error: CASE_DELETED_ERROR };
  }
  if (edit.create) {
    return current ? { case: current, error: CASE_EXISTS_ERROR } : createCase(edit, context);
  }
  if (!isCurrentCase) return { case: current, error: CASE_DELETED_ERROR };
  return updateCase(current, edit, context);
}

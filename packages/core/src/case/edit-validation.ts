import { caseDetailsSchema, milestoneSchema } from '../api/case-schemas';
import type { CaseEdit } from '../api/edits';
import type { ErrorDetail } from '../api/errors';
import { findSchemaError } from '../api/validation';
import type { CalendarDate } from '../dates/calendar-date';
import { containsAbusiveWords } from '../text/abusive-words';
import { STAGE_LABELS } from './labels';
import { findDateError, findSequenceError } from './milestone-rules';
import { findNicknameError } from './nickname-rules';
import type { EditableCase, Milestone } from './types';

function findMilestoneError(milestone: Milestone, today: CalendarDate): ErrorDetail | null {
  const error = findDateError(milestone.date, today) ?? findSchemaError(milestoneSchema, milestone);
  if (error) return error;
  if (milestone.dueDate && milestone.dueDate < milestone.date) {
    return {
      code: 'invalid_due_date',
      field: 'dueDate',
      message: "The reply date can't be before the request.",
    };
  }
  return null;
}

/** Checks only the text that `edit` publishes, so that stored text never blocks another change. */
function findPublicTextError(merged: EditableCase, edit: CaseEdit): ErrorDetail | null {
  if (merged.visibility !== 'public') return null;
  if (merged.nickname === null) {
    return {
      code: 'missing_nickname',
      field: 'nickname',
      message: 'A public timeline needs a nickname.',
    };
  }
  const setsPublic = edit.details?.visibility === 'public';
  if (setsPublic || edit.details?.nickname !== undefined) {
    const nicknameError = findNicknameError(merged.nickname);
    if (nicknameError) return nicknameError;
  }
  const published: readonly Milestone[] = setsPublic ? merged.milestones : (edit.put ?? []);
  const abusive = published.find(({ note }) => note !== null && containsAbusiveWords(note));
  if (!abusive) return null;
  return {
    code: 'abusive_text',
    field: 'note',
    message: `The note on ${STAGE_LABELS[abusive.stage]} has words that can't appear on a public timeline.`,
  };
}

/** Validates `edit` and `merged`, the case that results from it. Returns the first violation. */
export function findEditError(
  merged: EditableCase,
  edit: CaseEdit,
  today: CalendarDate,
): ErrorDetail | null {
  for (const milestone of edit.put ?? []) {
    const error = findMilestoneError(milestone, today);
    if (error) return error;
  }
  return (
    findSchemaError(caseDetailsSchema, merged) ??
    findSequenceError(merged.milestones) ??
    findPublicTextError(merged, edit)
  );
}

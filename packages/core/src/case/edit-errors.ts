import type { ErrorDetail } from '../api/errors';

export const CASE_EXISTS_ERROR: ErrorDetail = {
  code: 'case_exists',
  message: 'Your account already has a case, saved from another device.',
};
export const CASE_DELETED_ERROR: ErrorDetail = {
  code: 'case_deleted',
  message: 'The case that this change belongs to is no longer on your account.',
};
export const MILESTONE_DELETED_ERROR: ErrorDetail = {
  code: 'milestone_deleted',
  message: 'This milestone was deleted on another device.',
};
export const VISIBILITY_CONFLICT_ERROR: ErrorDetail = {
  code: 'visibility_conflict',
  field: 'visibility',
  message: 'Who can see your case was changed on another device, so it was not shared more widely.',
};
export const PUBLISHING_BANNED_ERROR: ErrorDetail = {
  code: 'posting_banned',
  message:
    "A moderator has stopped your account from posting, so you can't publish a nickname or notes.",
};

const FIXED_ERRORS = [
  CASE_EXISTS_ERROR,
  CASE_DELETED_ERROR,
  MILESTONE_DELETED_ERROR,
  VISIBILITY_CONFLICT_ERROR,
  PUBLISHING_BANNED_ERROR,
  { code: 'future_date', field: 'date', message: 'A date in this change is in the future.' },
];

/** Only the `code` of a refusal is stored, because its message can quote the edit's dates. */
export function restoreEditError(code: string): ErrorDetail {
  const fixedError = FIXED_ERRORS.find((error) => error.code === code);
  return fixedError ?? { code, message: "This change doesn't fit the rest of your timeline." };
}

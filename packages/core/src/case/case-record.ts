import type { CaseRecord, EditableCase } from './types';

/** Adds the fields that the backend sets to a case that a user has just created. */
export function createUserCaseRecord(
  created: EditableCase,
  ownerId: string,
  labelNumber: number,
): CaseRecord {
  return {
    ...created,
    ownerId,
    labelNumber,
    source: 'user',
    verified: false,
    isActivityKnown: true,
    isTextHidden: false,
    commentCount: 0,
  };
}

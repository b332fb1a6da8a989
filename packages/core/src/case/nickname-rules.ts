import type { ErrorDetail } from '../api/errors';
import { containsAbusiveWords } from '../text/abusive-words';

const RESERVED_NAME_PATTERN = /applicant|anonymous|moderator|admin|homeaffairs|department|official/;

/** Rejects a nickname that is abusive or passes for a label, a moderator or the department. */
export function findNicknameError(nickname: string): ErrorDetail | null {
  const letters = nickname
    .normalize('NFKD')
    .toLowerCase()
    .replace(/[^a-z]/g, '');
  if (RESERVED_NAME_PATTERN.test(letters)) {
    return {
      code: 'reserved_nickname',
      field: 'nickname',
      message: 'That nickname could be mistaken for a label, a moderator or the department.',
    };
  }
  if (containsAbusiveWords(nickname)) {
    return {
      code: 'abusive_text',
      field: 'nickname',
      message: 'Choose a nickname without abusive words.',
    };
  }
  return null;
}

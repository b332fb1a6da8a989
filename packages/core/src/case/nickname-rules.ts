import type { ErrorDetail } from '../api/errors';
import { containsAbusiveWords } from '../text/abusive-words';
import { hasVisibleCharacters } from '../text/invisible-characters';
import { listSkeletons } from '../text/skeletons';

/** Reserved anywhere in a nickname, even across separators. */
const RESERVED_TERMS = listSkeletons(
  `applicant commenter anonymous moderator administrator official department homeaffairs
   immigration immiaccount caseofficer`,
);

/** Reserved as whole words only, because ordinary words contain them: badminton, Jimmie. */
const RESERVED_WORDS = new Set(listSkeletons('admin mod mods owner dha doha immi gov govau'));

const LABEL_NUMBER_PATTERN = /[#＃﹟♯⌗№][^\p{L}]*\p{N}/u;

// A bidirectional override displays "rotaredom" as "moderator".
const LAYOUT_CONTROL_PATTERN = /[\p{Cc}\u2028-\u202e\u2066-\u2069]/u;

function isReserved(nickname: string): boolean {
  const words = listSkeletons(nickname);
  const joined = words.join('');
  const camelCaseWords = listSkeletons(nickname.replace(/(\p{Ll})(\p{Lu})|\d+/gu, '$1 $2'));
  return (
    LABEL_NUMBER_PATTERN.test(nickname) ||
    RESERVED_TERMS.some((term) => joined.includes(term)) ||
    [joined, ...words, ...camelCaseWords].some((word) => RESERVED_WORDS.has(word))
  );
}

function createNicknameError(code: string, message: string): ErrorDetail {
  return { code, field: 'nickname', message };
}

/** Rejects a nickname that is abusive or passes for a label, a moderator or the department. */
export function findNicknameError(nickname: string): ErrorDetail | null {
  if (!hasVisibleCharacters(nickname) || LAYOUT_CONTROL_PATTERN.test(nickname)) {
    return createNicknameError('invalid_input', 'Choose a nickname without hidden characters.');
  }
  if (isReserved(nickname)) {
    return createNicknameError(
      'reserved_nickname',
      'That nickname could be mistaken for a label, a moderator or the department.',
    );
  }
  if (containsAbusiveWords(nickname)) {
    return createNicknameError('abusive_text', 'Choose a nickname without abusive words.');
  }
  return null;
}

import { createWordSet, splitIntoWords } from './words';

const ABSENCE_WORDS = createWordSet(`pending waiting awaiting awaited wait no not none nil nothing
  n na nan nat null false tba tbc tbd unknown progress processing x xx xxx xxxx dd`);
const QUALIFIER_WORDS = createWordSet(`a still yet in for so far applicable required needed
  requested received stated done lodged approved granted news update mm yy yyyy`);

// Other symbols can stand for a value, such as "####" for a date or a party popper for a grant.
// U+FFFD is a dash in a file that is not UTF-8.
const ABSENCE_SYMBOLS_PATTERN = /^(?:[\s\p{Pd}−?._/\\*'"…✗✘❌⏳⌛🤞🙏\ufffd]|\ufe0f)*$/u;

export function isAbsenceWord(word: string): boolean {
  return ABSENCE_WORDS.has(word);
}

export function isPlaceholderWord(word: string): boolean {
  return isAbsenceWord(word) || QUALIFIER_WORDS.has(word);
}

/** True for text that stands for no value: "", "-", "N/A", "Pending", "not yet". */
export function isPlaceholder(text: string): boolean {
  const words = splitIntoWords(text);
  if (words.length === 0) return ABSENCE_SYMBOLS_PATTERN.test(text);
  return words.some(isAbsenceWord) && words.every(isPlaceholderWord);
}

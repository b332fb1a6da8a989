import { createWordSet, splitIntoWords } from './words';

const ABSENCE_WORDS = createWordSet(`pending waiting awaiting awaited wait no not none nil nothing
  n na nan nat null false tba tbc tbd unknown progress processing x xx xxx xxxx dd`);
const QUALIFIER_WORDS = createWordSet(`a still yet in for so far applicable required needed
  requested received stated done lodged approved granted news update mm yy yyyy`);

export function isAbsenceWord(word: string): boolean {
  return ABSENCE_WORDS.has(word);
}

export function isPlaceholderWord(word: string): boolean {
  return isAbsenceWord(word) || QUALIFIER_WORDS.has(word);
}

/** True for text that stands for no value: "", "-", "N/A", "Pending", "not yet". */
export function isPlaceholder(text: string): boolean {
  const words = splitIntoWords(text);
  return words.length === 0 || (words.some(isAbsenceWord) && words.every(isPlaceholderWord));
}

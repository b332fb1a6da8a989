import { once } from 'es-toolkit/function/once';
import { isOccupationCode, listOccupations, type Occupation } from '../occupations/occupations';
import { listOtherTitles } from '../occupations/search-occupations';
import { createPhraseIndex, getOnlyValue, splitIntoWords, toPhrase } from './words';

const CODE_PATTERN = /^\d{6}$/;

function listMainTitles({ title }: Occupation): string[] {
  return [title, title.replace('(General)', ''), ...title.split(' / ')];
}

/** Leaves out a title that two of `occupations` share. */
function listUniqueTitles(
  occupations: Occupation[],
  listTitles: (occupation: Occupation) => string[],
): [phrase: string, code: string][] {
  const codeByPhrase = new Map<string, string>();
  const sharedPhrases = new Set<string>();
  for (const occupation of occupations) {
    for (const phrase of new Set(listTitles(occupation).map(toPhrase))) {
      if (codeByPhrase.has(phrase)) sharedPhrases.add(phrase);
      codeByPhrase.set(phrase, occupation.code);
    }
  }
  return [...codeByPhrase].filter(([phrase]) => !sharedPhrases.has(phrase));
}

export const getOccupationIndex = once(() => {
  const current = listOccupations().filter(({ isCurrent }) => isCurrent);
  const retired = listOccupations().filter(({ isCurrent }) => !isCurrent);
  // A later entry overrides an earlier one, so a current main title has the highest precedence.
  return createPhraseIndex(
    new Map([
      ...listUniqueTitles(current, ({ code }) => listOtherTitles(code)),
      ...listUniqueTitles(retired, listMainTitles),
      ...listUniqueTitles(current, listMainTitles),
    ]),
  );
});

function hasOccupationCodeFormat(word: string): boolean {
  return CODE_PATTERN.test(word);
}

/** Returns the code in `text`, else the code of an exact title. Part of a title matches nothing. */
export function readOccupation(text: string): string | null {
  const words = splitIntoWords(text);
  const codes = words.filter(hasOccupationCodeFormat);
  if (codes.length === 0) return getOccupationIndex().valueByPhrase.get(words.join(' ')) ?? null;
  return codes.every(isOccupationCode) ? getOnlyValue(codes) : null;
}

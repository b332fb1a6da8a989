import { minBy } from 'es-toolkit/array/minBy';
import { sortBy } from 'es-toolkit/array/sortBy';
import { once } from 'es-toolkit/function/once';
import { listOccupations, type Occupation } from './occupations';
import otherTitles from './other-titles.json' with { type: 'json' };

const OTHER_TITLES_BY_CODE = new Map<string, string[]>(Object.entries(otherTitles));

export interface OccupationMatch extends Occupation {
  /** The other title that matched the query, if the main title did not. */
  matchedTitle: string | null;
}

interface IndexedTitle {
  text: string;
  isMain: boolean;
  /** The title's words, each preceded by a space, so that a substring test matches word prefixes. */
  words: string;
  wordsAndCode: string;
}

export function listOtherTitles(code: string): string[] {
  return OTHER_TITLES_BY_CODE.get(code) ?? [];
}

function splitIntoPrefixes(text: string): string[] {
  return (text.toLowerCase().match(/[a-z0-9]+/g) ?? []).map((word) => ` ${word}`);
}

const getSearchIndex = once(() =>
  listOccupations().map((occupation) => ({
    occupation,
    titles: [occupation.title, ...listOtherTitles(occupation.code)].map(
      (text, index): IndexedTitle => {
        const words = splitIntoPrefixes(text).join('');
        return { text, isMain: index === 0, words, wordsAndCode: `${words} ${occupation.code}` };
      },
    ),
  })),
);

/** Lower is better: an exact title, a whole-word match, a prefix match, then the other titles. */
function rankTitle({ words, isMain }: IndexedTitle, phrase: string): number {
  if (words === phrase) return isMain ? 0 : 1;
  if (!isMain) return 4;
  return `${words} `.includes(`${phrase} `) ? 2 : 3;
}

/** Finds occupations in which every word of `query` starts the code or a word of one title. */
export function searchOccupations(query: string): OccupationMatch[] {
  const prefixes = splitIntoPrefixes(query);
  const phrase = prefixes.join('');
  const matches = getSearchIndex().flatMap(({ occupation, titles }) => {
    const matchingTitles = titles.filter(({ wordsAndCode }) =>
      prefixes.every((prefix) => wordsAndCode.includes(prefix)),
    );
    const title = minBy(matchingTitles, (candidate) => rankTitle(candidate, phrase));
    return title ? [{ occupation, title, rank: rankTitle(title, phrase) }] : [];
  });
  return sortBy(matches, [
    ({ occupation }) => Number(!occupation.isCurrent),
    'rank',
    ({ occupation }) => occupation.title,
  ]).map(({ occupation, title }) => ({
    ...occupation,
    matchedTitle: title.isMain ? null : title.text,
  }));
}

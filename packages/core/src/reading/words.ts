const WORD_PATTERN = /\p{L}+|\d+/gu;
const ACCENT_PATTERN = /\p{M}/gu;

export interface PhraseIndex<T> {
  valueByPhrase: ReadonlyMap<string, T>;
  maxWordCount: number;
}

export interface PhraseMatches<T> {
  /** The distinct values of the phrases that were found. */
  values: T[];
  otherWords: string[];
}

/** Returns the unaccented, lower-case runs of letters and of digits: "186DE" gives "186" and "de". */
export function splitIntoWords(text: string): string[] {
  return text.normalize('NFKD').replace(ACCENT_PATTERN, '').toLowerCase().match(WORD_PATTERN) ?? [];
}

/** Normalises `text` for a lookup that ignores letter case, spacing and punctuation. */
export function toPhrase(text: string): string {
  return splitIntoWords(text).join(' ');
}

/** `words` is a space-separated list. */
export function createWordSet(words: string): ReadonlySet<string> {
  return new Set(splitIntoWords(words));
}

export function createPhraseIndex<T>(valueByPhrase: ReadonlyMap<string, T>): PhraseIndex<T> {
  const wordCounts = Array.from(valueByPhrase.keys(), (phrase) => phrase.split(' ').length);
  return { valueByPhrase, maxWordCount: Math.max(...new Set(wordCounts)) };
}

/** Inverts `synonyms`, in which each value has a comma-separated list of phrases. */
export function mapSynonyms<T extends string>(synonyms: Record<T, string>): Map<string, T> {
  const entries = Object.entries(synonyms) as [T, string][];
  return new Map(
    entries.flatMap(([value, phrases]) =>
      phrases.split(',').map((phrase) => [toPhrase(phrase), value] as const),
    ),
  );
}

/** Scans `words` from the left, and takes the longest indexed phrase at each position. */
export function extractPhrases<T>(words: string[], index: PhraseIndex<T>): PhraseMatches<T> {
  const values = new Set<T>();
  const otherWords: string[] = [];
  let matchEnd = 0;
  for (const [start, word] of words.entries()) {
    const maxEnd = Math.min(words.length, start + index.maxWordCount);
    for (let end = maxEnd; end > start && start >= matchEnd; end--) {
      const value = index.valueByPhrase.get(words.slice(start, end).join(' '));
      if (value === undefined) continue;
      values.add(value);
      matchEnd = end;
    }
    if (start >= matchEnd) otherWords.push(word);
  }
  return { values: [...values], otherWords };
}

/** Returns null unless `values` has exactly one item. */
export function getOnlyValue<T>(values: readonly T[]): T | null {
  return values.length === 1 ? (values[0] ?? null) : null;
}

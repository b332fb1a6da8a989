import { removeInvisibleCharacters } from './invisible-characters';
import { englishDataset, englishRecommendedTransformers, RegExpMatcher } from './obscenity.cjs';

// The library's own exceptions are left out: the whole-word rule below replaces them.
const matcher = new RegExpMatcher({
  blacklistedTerms: englishDataset.build().blacklistedTerms,
  ...englishRecommendedTransformers,
});

/** Words that the library lists, but that are also names or have a plain meaning on a visa form. */
const ORDINARY_WORDS = new Set(
  `abbo abeed abo anal asse asser assy bich cocker cocking cum cuming cumming dick dicker dicky dyke
   dykes fack fick fk fock fu fuk fuy hooker kike negro negros porn scat semen sex sexes
   shiting tit`.split(/\s+/),
);

const PREFIX_PATTERN = /^(bull|dumb|horse|jack|mother)?$/i;
const SUFFIX_PATTERN = /^(t?y|t?ing?|e|ed|er|got|face|head|hole|off|you)?s?$/i;

// The symbols stand in for letters in "sh!t" and "f*ck".
const WORD_PATTERN = /[\p{L}\p{M}\p{N}@$]+(?:[!*]+[\p{L}\p{N}]+)*/gu;

/** A match counts only as a whole word, because many names contain one: Harshit, Cockburn. */
function isAbusiveWord(word: string): boolean {
  const isCode = /^\d{2}|^[\d$@]+$/.test(word);
  if (isCode || ORDINARY_WORDS.has(word.normalize('NFD').replace(/\p{M}/gu, '').toLowerCase())) {
    return false;
  }
  return matcher
    .getAllMatches(word)
    .some(
      ({ startIndex, endIndex }) =>
        PREFIX_PATTERN.test(word.slice(0, startIndex)) &&
        SUFFIX_PATTERN.test(word.slice(endIndex + 1)),
    );
}

export function containsAbusiveWords(text: string): boolean {
  const words = removeInvisibleCharacters(text).normalize('NFKC').match(WORD_PATTERN) ?? [];
  return words.some((word) => isAbusiveWord(word.replace(/\d+$/, '')));
}

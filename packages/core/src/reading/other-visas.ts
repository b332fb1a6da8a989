import { extractDetails } from './extract-details';
import type { Entry } from './split-entries';
import { createWordSet, splitIntoWords } from './words';

const OTHER_VISA_WORDS = createWordSet(`482 457 tss sid 485 500 407 408 417 462 476 187 189 190 191
  489 491 494 600 820 801 bridging bv bva bvb bvc student graduate citizenship`);
const THIS_VISA_WORDS = createWordSet('186 ens pr');
const HEADING_WORDS = createWordSet('my previous old first visa subclass sc timeline application');

function namesThisVisa({ label }: Entry, words: string[]): boolean {
  return (
    words.some((word) => THIS_VISA_WORDS.has(word)) ||
    extractDetails(label)?.details.stream !== undefined
  );
}

export function namesOtherVisa(words: string[]): boolean {
  return words.some((word) => OTHER_VISA_WORDS.has(word));
}

/** Returns the entries from a heading such as "482 visa" until this visa is named again. */
export function findOtherVisaEntries(entries: Entry[]): Set<Entry> {
  const otherEntries = new Set<Entry>();
  let isInOtherSection = false;
  for (const entry of entries) {
    const words = splitIntoWords(entry.label);
    const isOtherHeading =
      entry.dateText === null &&
      namesOtherVisa(words) &&
      words.every((word) => OTHER_VISA_WORDS.has(word) || HEADING_WORDS.has(word));
    if (isOtherHeading) isInOtherSection = true;
    else if (isInOtherSection && namesThisVisa(entry, words)) isInOtherSection = false;
    if (isInOtherSection) otherEntries.add(entry);
  }
  return otherEntries;
}

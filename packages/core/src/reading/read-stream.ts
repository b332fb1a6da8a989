import type { Stream } from '../case/enums';
import {
  createPhraseIndex,
  createWordSet,
  extractPhrases,
  getOnlyValue,
  mapSynonyms,
  splitIntoWords,
} from './words';

export const STREAM_INDEX = createPhraseIndex(
  mapSynonyms<Stream>({
    DE: 'DE, D.E., direct entry, direct, directentry',
    TRT: `TRT, T.R.T., TRTS, transition, transitional, temporary residence transition,
      temporary resident transition, temporary residency transition, temporary transition,
      temp residence transition`,
    LA: 'LA, L.A., labour agreement, labor agreement, labour, labor, agreement, DAMA',
  }),
);

const FILLER_WORDS = createWordSet('186 ens sc subclass visa stream pathway');

/** Returns null if `text` has any other word, since "482 Labour Agreement" is another visa. */
export function readStream(text: string): Stream | null {
  const { values, otherWords } = extractPhrases(splitIntoWords(text), STREAM_INDEX);
  return otherWords.every((word) => FILLER_WORDS.has(word)) ? getOnlyValue(values) : null;
}

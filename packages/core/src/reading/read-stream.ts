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
    DE: 'DE, D.E., direct entry, directentry',
    TRT: `TRT, T.R.T., TRTS, transition, transitional, temporary residence transition,
      temporary resident transition, temporary residency transition, temporary transition,
      temp residence transition`,
    LA: 'LA, L.A., labour agreement, labor agreement, agreement stream, DAMA',
  }),
);

// These name a stream only when they stand alone: a "direct grant" is one with no request.
const STREAM_BY_SHORT_NAME = mapSynonyms<'DE' | 'LA'>({
  DE: 'direct',
  LA: 'labour, labor, agreement',
});
const FILLER_WORDS = createWordSet('186 ens sc subclass visa stream pathway');

/** Returns null if `text` has any other word, since "482 Labour Agreement" is another visa. */
export function readStream(text: string): Stream | null {
  const { values, otherWords } = extractPhrases(splitIntoWords(text), STREAM_INDEX);
  const remainder = otherWords.filter((word) => !FILLER_WORDS.has(word)).join(' ');
  if (values.length === 0) return STREAM_BY_SHORT_NAME.get(remainder) ?? null;
  return remainder === '' ? getOnlyValue(values) : null;
}

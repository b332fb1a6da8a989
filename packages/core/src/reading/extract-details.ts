import type { State, Stream } from '../case/enums';
import type { OptionalAnswers } from '../case/types';
import { isOccupationCode } from '../occupations/occupations';
import { extractReplies } from './extract-replies';
import { getOccupationIndex } from './read-occupation';
import { STATE_INDEX } from './read-state';
import { STREAM_INDEX } from './read-stream';
import { createPhraseIndex, createWordSet, extractPhrases, splitIntoWords } from './words';

/** A field is absent unless the text states it. */
export interface PastedDetails extends Partial<Record<keyof OptionalAnswers, boolean>> {
  stream?: Stream;
  occupationCode?: string;
  state?: State;
}

export interface DetailExtraction {
  details: PastedDetails;
  otherWords: string[];
}

const ANSWER_INDEX = createPhraseIndex(
  new Map<string, PastedDetails>([
    ['onshore', { onshore: true }],
    ['not onshore', { onshore: false }],
    ['offshore', { onshore: false }],
    ['regional', { regional: true }],
    ['non regional', { regional: false }],
    ['not regional', { regional: false }],
    ['accredited', { accredited: true }],
    ['non accredited', { accredited: false }],
    ['not accredited', { accredited: false }],
  ]),
);

const FIELD_NAME_WORDS = createWordSet(
  'stream pathway type occupation job anzsco code state location based sponsor timeline',
);

/** Returns null if `text` has two values for one field, as in "DE or TRT". */
export function extractDetails(text: string): DetailExtraction | null {
  const replies = extractReplies(text);
  // Titles go first, since one can contain the name of a stream or a state.
  const titles = extractPhrases(splitIntoWords(replies.otherText), getOccupationIndex());
  const streams = extractPhrases(titles.otherWords, STREAM_INDEX);
  const states = extractPhrases(streams.otherWords, STATE_INDEX);
  const answers = extractPhrases(states.otherWords, ANSWER_INDEX);
  const writtenCodes = answers.otherWords.filter(isOccupationCode);
  const codes = writtenCodes.length > 0 ? writtenCodes : titles.values;
  if ([codes, streams.values, states.values].some(({ length }) => length > 1)) return null;
  const details: PastedDetails = {};
  for (const answer of [...answers.values, replies.answers]) Object.assign(details, answer);
  if (streams.values[0]) details.stream = streams.values[0];
  if (codes[0]) details.occupationCode = codes[0];
  if (states.values[0]) details.state = states.values[0];
  const otherWords = answers.otherWords.filter(
    (word) => !isOccupationCode(word) && !FIELD_NAME_WORDS.has(word),
  );
  return { details, otherWords };
}

export function hasConflict(left: PastedDetails, right: PastedDetails): boolean {
  const fields = Object.keys(left) as (keyof PastedDetails)[];
  return fields.some((field) => field in right && left[field] !== right[field]);
}

import { escapeRegExp } from 'es-toolkit/string/escapeRegExp';
import { listOccupations } from '../occupations/occupations';
import { DATE_PATTERN, findDates } from './find-dates';
import { readStages } from './read-stage';
import { splitIntoWords } from './words';

const LINK_PATTERN = /\b[a-z][a-z\d+.-]{1,30}:\/\/\S+/gi;
const FORUM_TAG_PATTERN = /\[\/?(?:b|i|u|color|size|font)(?:=[^\]]{1,30})?\]/gi;
const LINE_BREAK_PATTERN = /\r\n|[\n\r\u2028\u2029]/;
const LIST_NUMBER_PATTERN = /^\d{1,2}[.)] /;
const BRACKETS_PATTERN = /\([^()]{0,100}\)/g;
const COMMA_TITLE_PATTERN = new RegExp(
  listOccupations()
    .filter(({ title }) => title.includes(','))
    .map(({ title }) => escapeRegExp(title))
    .join('|'),
  'gi',
);
const SEGMENT_PATTERN = /(?:(?!\. |\/\/)[^|;,!•·→➡>])+/g;
const EDGE_PUNCTUATION_PATTERN = /^[ */–—-]{1,5}|[ */=–—-]{1,5}$/g;

/** A piece of pasted text with one date at most. */
export interface Entry {
  text: string;
  /** `text` without its date. */
  label: string;
  dateText: string | null;
}

function maskText(text: string): string {
  return 'x'.repeat(text.length);
}

/** Splits `line` at the separators that are outside dates, occupation titles and brackets. */
function splitIntoSegments(line: string): string[] {
  const masked = line
    .replace(DATE_PATTERN, maskText)
    .replace(COMMA_TITLE_PATTERN, maskText)
    .replace(BRACKETS_PATTERN, maskText)
    .replace(LIST_NUMBER_PATTERN, (text) => ' '.repeat(text.length));
  return Array.from(masked.matchAll(SEGMENT_PATTERN), ({ 0: text, index }) =>
    line.slice(index + text.length - text.trimStart().length, index + text.length),
  );
}

function hasWords(text: string): boolean {
  return splitIntoWords(text).length > 0;
}

/** Gives each date the words before it, or the words after it if `segment` starts with a date. */
function splitAtDates(segment: string): Entry[] {
  const dates = findDates(segment);
  const [firstDate] = dates;
  if (!firstDate) return [{ text: segment, label: segment, dateText: null }];
  const boundaries = hasWords(segment.slice(0, firstDate.start))
    ? dates.slice(0, -1).map(({ end }) => end)
    : dates.slice(1).map(({ start }) => start);
  return dates.map((date, index) => {
    const before = segment.slice(boundaries[index - 1] ?? 0, date.start);
    const after = segment.slice(date.end, boundaries[index]);
    const text = before + date.text + after;
    return { text, label: `${before} ${after}`, dateText: date.text };
  });
}

function isBareDate({ dateText, label }: Entry): boolean {
  return dateText !== null && !hasWords(label);
}

/** Joins a label and a date that a separator or a line break has split. */
function joinSplitEntries(entries: Entry[]): Entry[] {
  // One direction for the whole text: a choice for each date could shift dates to other stages.
  const firstLabel = entries[entries.findIndex(isBareDate) - 1];
  const lastLabel = entries[entries.map(isBareDate).lastIndexOf(true) + 1];
  const isStageLabel = (entry: Entry | undefined): boolean =>
    entry?.dateText === null && readStages(entry.label).length > 0;
  const isDateFirst =
    isStageLabel(lastLabel) && !isStageLabel(firstLabel) && !lastLabel?.text.endsWith(':');
  const joined: Entry[] = [];
  for (const entry of entries) {
    const previous = joined.at(-1);
    const [date, label] = isDateFirst ? [previous, entry] : [entry, previous];
    if (previous && date && isBareDate(date) && label?.dateText === null) {
      const text = `${previous.text} ${entry.text}`;
      joined[joined.length - 1] = { ...label, text, dateText: date.dateText };
    } else {
      joined.push(entry);
    }
  }
  return joined;
}

/** Splits pasted text into entries, and drops its links and forum markup. */
export function splitIntoEntries(text: string): Entry[] {
  const entries = text
    .normalize('NFKC')
    .replace(LINK_PATTERN, ' ')
    .replace(FORUM_TAG_PATTERN, '')
    .split(LINE_BREAK_PATTERN)
    .flatMap((line) => splitIntoSegments(line.replace(/\s+/g, ' ').trim()))
    .flatMap(splitAtDates)
    .filter((entry) => hasWords(entry.text))
    .map((entry) => ({ ...entry, text: entry.text.replace(EDGE_PUNCTUATION_PATTERN, '') }));
  return joinSplitEntries(entries);
}

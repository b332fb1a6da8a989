import type { OptionalAnswer, Stage } from '@visa-timeline/core/case/enums';
import { readStages } from '@visa-timeline/core/reading/read-stage';
import { createWordSet, mapSynonyms, splitIntoWords } from '@visa-timeline/core/reading/words';

type DetailField =
  | OptionalAnswer
  | 'reference'
  | 'stream'
  | 'occupation'
  | 'state'
  | 'status'
  | 'decisionDate'
  | 'created'
  | 'updated';

export type Field = DetailField | Stage;

export interface Column {
  index: number;
  title: string;
}

export interface Header {
  columnsByField: Map<Field, Column[]>;
  ignoredTitles: string[];
  columnCount: number;
}

const FIELD_BY_TITLE = mapSynonyms<DetailField>({
  reference: 'reference, ref, id, reference id, case id, case reference, case ref',
  stream: 'stream, type, stream type, pathway, de trt, trt de, de trt la',
  occupation: 'occupation, anzsco, occupation anzsco, anzsco occupation, job, profession',
  state: 'state, territory, state territory, work state, employer state, city state, state city',
  onshore: 'onshore, on shore, onshore offshore, offshore onshore, on offshore, on off shore',
  regional: 'regional, regional position, regional metro, metro regional',
  accredited: 'accredited, accredited sponsor, sponsor accredited, accredited employer',
  prioritySector: 'priority, priority sector',
  status: 'status, current status, application status, case status, outcome, result, decision',
  decisionDate: 'decision date, date decision, outcome date, date outcome, finalised date',
  created: 'created, created date, date created, added, date added, timestamp',
  updated: 'updated, updated date, date updated, last updated, last update, last modified',
});

const TITLE_FILLER_WORDS = createWordSet(
  '186 visa nominated code title name number no yes y n or and of at which what is your',
);
const DATE_FORMAT_PATTERN = /\b(?:d{1,2}|m{1,3}|y{2,4})(?:[/. -](?:d{1,2}|m{1,3}|y{2,4})){2}\b/i;
const CAMEL_CASE_PATTERN = /([a-z])([A-Z])/g;
const MAX_TITLE_LENGTH = 100;

function readDetailField(title: string): DetailField | undefined {
  const words = splitIntoWords(title).filter((word) => !TITLE_FILLER_WORDS.has(word));
  return FIELD_BY_TITLE.get(words.join(' ').replace(/ on$/, ''));
}

function readFields(title: string, groupTitle: string): Field[] {
  if (title === '' || title.length > MAX_TITLE_LENGTH) return [];
  const label = title.replace(DATE_FORMAT_PATTERN, '').replace(CAMEL_CASE_PATTERN, '$1 $2');
  const field = readDetailField(label) ?? readDetailField(label.replace(/\(.*/s, ''));
  if (field) return [field];
  // Under the merged cell "Nomination", the titles "Lodged" and "Granted" are the nomination's.
  const isNominationGroup = readStages(groupTitle).join() === 'nomination_lodged';
  return readStages(label, isNominationGroup ? 'nomination' : null);
}

/** Returns null unless `cells` name a stream column and a lodgement column. */
export function readHeader(cells: string[], cellsAbove: string[] = []): Header | null {
  const columnsByField = new Map<Field, Column[]>();
  const ignoredTitles: string[] = [];
  let groupTitle = '';
  for (const [index, title] of cells.entries()) {
    groupTitle = cellsAbove[index]?.slice(0, MAX_TITLE_LENGTH) || groupTitle;
    const fields = readFields(title, groupTitle);
    if (fields.length === 0 && title !== '') ignoredTitles.push(title);
    for (const field of fields) {
      const columns = columnsByField.get(field) ?? [];
      columns.push({ index, title });
      columnsByField.set(field, columns);
    }
  }
  const hasLodgement = columnsByField.has('visa_lodged') || columnsByField.has('nomination_lodged');
  if (!columnsByField.has('stream') || !hasLodgement) return null;
  return { columnsByField, ignoredTitles, columnCount: cells.length };
}

export const HEADER_SEARCH_ROW_COUNT = 100;

/** Returns -1 if none of the first rows is a header. */
export function findHeaderIndex(rows: string[][]): number {
  return rows.slice(0, HEADER_SEARCH_ROW_COUNT).findIndex((cells) => readHeader(cells) !== null);
}

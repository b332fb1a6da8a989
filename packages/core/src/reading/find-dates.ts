import { MONTH_NAME_SOURCE, WEEKDAY_SOURCE } from './read-date';

const MONTH = `${MONTH_NAME_SOURCE}(?![a-z])`;
const DAY = String.raw`\d{1,2}(?!\d)(?:st|nd|rd|th)?`;
const GAP = String.raw`[ ./–-]{0,3}`;
// In "3 March, 10 months ago" and "3 March 10:30", 10 is not the year.
const SHORT_YEAR = String.raw`\d{2}(?!\w|[:/.]\d| ?(?:${MONTH}|day|week|month|[ap]m\b))`;
const YEAR = String.raw`[ ,./'‘’–-]{0,3}(?:\d{4}(?!\d)|${SHORT_YEAR})`;
const TIME = String.raw`(?: at)? \d{1,2}(?::\d{2}(?::\d{2})?(?: ?[ap]m\b)?| ?[ap]m\b)`;

// Complete forms come first. The rest are found so that the user can be asked to complete them.
const DATE_FORMS = [
  String.raw`(?:\d{4}|\d{1,2})( ?[/.–-] ?)\d{1,2}\1\d+`,
  `${DAY}(?: of)?${GAP}${MONTH}(?:${YEAR})?`,
  `${MONTH}${GAP}${DAY}(?:${YEAR})?`,
  `${MONTH}(?:${YEAR})?`,
  String.raw`\d{1,2}[/.-]\d{4}\b|\d{4}[/-]\d{2}\b|\d{1,2}/\d{1,2}\b`,
  String.raw`(?:same (?:day|date)|today|yesterday)\b`,
];
// A mark of doubt ("~", "?") stays with its date, which `readDate` then rejects.
export const DATE_PATTERN = new RegExp(
  String.raw`(?:~ ?)?\b(?<!#)(?:${WEEKDAY_SOURCE},? )?(?:${DATE_FORMS.join('|')})(?:${TIME})?\??`,
  'gi',
);

export interface DateMatch {
  text: string;
  start: number;
  end: number;
}

/** Finds whole and partial dates in `line`, whose whitespace must be single spaces. */
export function findDates(line: string): DateMatch[] {
  return Array.from(line.matchAll(DATE_PATTERN), ({ 0: text, index }) => ({
    text,
    start: index,
    end: index + text.length,
  }));
}

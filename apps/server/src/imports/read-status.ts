import type { OutcomeStage } from '@visa-timeline/core/case/enums';
import { isAbsenceWord } from '@visa-timeline/core/reading/placeholders';
import { parseClause, splitIntoStageWords } from '@visa-timeline/core/reading/read-stage';
import { createWordSet } from '@visa-timeline/core/reading/words';

/** `closed` is a status that does not say which outcome the case had. */
export type ClosedStatus = OutcomeStage | 'closed';

const CLAUSE_SEPARATOR_PATTERN = /[,;+&/(]| - |\b(?:and|with|without|after)\b|(?=\bno\b)/i;
const CLOSED_WORDS = createWordSet('closed finalised finalized decided');
const BRIDGING_VISA_WORDS = createWordSet('bridging bv bva bvb');

function readStatusClause(text: string): ClosedStatus | null {
  const words = splitIntoStageWords(text);
  if (words.some((word) => isAbsenceWord(word) || BRIDGING_VISA_WORDS.has(word))) return null;
  const { subject, action } = parseClause(words);
  if (action === 'refused' || action === 'withdrawn') return action;
  if (subject !== null && subject !== 'visa' && subject !== 'application') return null;
  if (action === 'granted' || action === 'approved') return 'visa_granted';
  return words.some((word) => CLOSED_WORDS.has(word)) ? 'closed' : null;
}

/** Returns null for the status of an open case: "Nomination approved", "Awaiting grant". */
export function readClosedStatus(text: string): ClosedStatus | null {
  const statuses = text
    .split(CLAUSE_SEPARATOR_PATTERN)
    .flatMap((part) => readStatusClause(part) ?? []);
  return statuses.find((status) => status !== 'closed') ?? statuses[0] ?? null;
}

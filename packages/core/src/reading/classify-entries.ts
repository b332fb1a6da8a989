import type { Stage } from '../case/enums';
import { extractDetails, type PastedDetails } from './extract-details';
import {
  advanceContext,
  INITIAL_CONTEXT,
  isHeading,
  type LabelContext,
  readStagesInContext,
} from './label-context';
import { findOtherVisaEntries } from './other-visas';
import { isAbsenceWord, isPlaceholderWord } from './placeholders';
import { isStageWord, splitIntoStageWords } from './read-stage';
import type { Entry } from './split-entries';
import { STAGE_FILLER_WORDS, SUBJECT_BY_WORD } from './stage-vocabulary';

const DURATION_PATTERN =
  /\b(?:after |in )?\d{1,4}(?:\.\d)? ?(?:day|week|month|year)s?\b(?: later)?|\bday \d{1,4}\b/gi;
const CONJUNCTION_PATTERN = /[+&/]/g;
const BLANK_VALUE_PATTERN = /[:?…⏳🤞🙏]|\.\.|[-–—_] ?$/u;

export interface ClassifiedEntry extends Entry {
  /** The stages that the entry says have happened. */
  stages: Stage[];
  details: PastedDetails;
  isUnderstood: boolean;
}

function isNeutralWord(word: string): boolean {
  return word === 'and' || STAGE_FILLER_WORDS.has(word) || SUBJECT_BY_WORD.get(word) === 'visa';
}

/** True for "No s56" and "Grant: still waiting". */
function statesAbsence(words: string[]): boolean {
  return (
    words.some(isAbsenceWord) &&
    words.every((word) => isPlaceholderWord(word) || isStageWord(word) || isNeutralWord(word))
  );
}

function classifyEntry(entry: Entry, context: LabelContext): ClassifiedEntry {
  const label = entry.label.replace(DURATION_PATTERN, ' ');
  // Words carry no punctuation, so a label's "+" must become a word to survive the extraction.
  const extraction = extractDetails(
    entry.dateText === null ? label : label.replace(CONJUNCTION_PATTERN, ' and '),
  );
  const stageLabel = extraction?.otherWords.join(' ') ?? label;
  const words = splitIntoStageWords(stageLabel);
  const understood = { ...entry, details: extraction?.details ?? {}, isUnderstood: true };
  if (entry.dateText === null && (words.every(isNeutralWord) || statesAbsence(words))) {
    return { ...understood, stages: [] };
  }
  const stagesWithoutDetails = readStagesInContext(label, context);
  const hasDetails = stagesWithoutDetails.length === 0;
  const stages = hasDetails ? readStagesInContext(stageLabel, context) : stagesWithoutDetails;
  if (stages.length === 0) {
    // A written code is unambiguous whatever job title stands beside it.
    const code = extraction?.details.occupationCode;
    const details = code && label.includes(code) ? { occupationCode: code } : {};
    return { ...entry, stages, details, isUnderstood: false };
  }
  const isEmpty = entry.dateText === null && (isHeading(entry) || BLANK_VALUE_PATTERN.test(label));
  return {
    ...understood,
    details: hasDetails ? understood.details : {},
    stages: isEmpty ? [] : stages,
  };
}

/** Finds the stages and the case details that each entry states. It does not read the dates. */
export function classifyEntries(entries: Entry[]): ClassifiedEntry[] {
  const otherVisaEntries = findOtherVisaEntries(entries);
  let context = INITIAL_CONTEXT;
  return entries.map((entry) => {
    if (otherVisaEntries.has(entry)) {
      return { ...entry, stages: [], details: {}, isUnderstood: false };
    }
    const classified = classifyEntry(entry, context);
    context = advanceContext(context, entry, classified.stages);
    return classified;
  });
}

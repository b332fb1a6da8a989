import type { Stage } from '../case/enums';
import { getMaxStageCount } from '../case/milestone-rules';
import {
  type Action,
  ACTION_BY_WORD,
  ACTIONS,
  ORDINAL_WORDS,
  STAGE_FILLER_WORDS,
  STAGE_TABLE,
  type Subject,
  SUBJECT_BY_WORD,
  SUBJECTS,
} from './stage-vocabulary';
import { splitIntoWords } from './words';

const SECTION_56_PATTERN = /\b(?:s|sec|section)[ .-]?56(?!\d)/gi;
// ImmiAccount's statuses use the words of a request and of a skills assessment, but are neither.
const ACCOUNT_STATUS_PATTERN = /further\s+assessment/i;
const CONJUNCTION_PATTERN = /\+(?!ve\b)|[&/]|\band\b/i;
const DEADLINE_PATTERN = /\b(?:due|deadline|extension|extended|by)\b/i;
const REQUEST_TOPIC_PATTERN = /\(|\b(?:for|re|regarding)\b/i;

/** One part of a label: "Nom + visa lodged" has two. */
export interface StageClause {
  subject: Subject | null;
  action: Action | null;
  isNumbered: boolean;
}

export function isLodgementStage(stage: Stage): boolean {
  return stage === 'nomination_lodged' || stage === 'visa_lodged';
}

export function isStageWord(word: string): boolean {
  return [SUBJECT_BY_WORD, ACTION_BY_WORD, STAGE_FILLER_WORDS, ORDINAL_WORDS].some((words) =>
    words.has(word),
  );
}

/** Unknown words are ignored. */
export function parseClause(words: string[]): StageClause {
  const subjects = words.map((word) => SUBJECT_BY_WORD.get(word));
  const actions = words.map((word) => ACTION_BY_WORD.get(word));
  return {
    subject: SUBJECTS.find((subject) => subjects.includes(subject)) ?? null,
    action: ACTIONS.find((action) => actions.includes(action)) ?? null,
    isNumbered: words.some((word) => ORDINAL_WORDS.has(word)),
  };
}

export function splitIntoStageWords(label: string): string[] {
  return splitIntoWords(label.replace(SECTION_56_PATTERN, ' rfi '));
}

function readWholeLabel(label: string, defaultSubject: Subject | null): Stage[] {
  const wordLists = label.split(CONJUNCTION_PATTERN).map(splitIntoStageWords);
  if (ACCOUNT_STATUS_PATTERN.test(label) || !wordLists.flat().every(isStageWord)) return [];
  const clauses = wordLists.map(parseClause).filter(({ subject, action }) => subject ?? action);
  const sharedSubject = clauses.find(({ subject }) => subject)?.subject ?? defaultSubject;
  const sharedAction = clauses.find(({ action }) => action)?.action;
  const stages = new Set<Stage>();
  for (const { subject, action, isNumbered } of clauses) {
    const stage = STAGE_TABLE[subject ?? sharedSubject ?? 'none'][action ?? sharedAction ?? 'none'];
    if (!stage || (isNumbered && getMaxStageCount(stage) === 1)) return [];
    stages.add(stage);
  }
  return [...stages];
}

/** Reads "s56 for police check", in which any words may follow the stage. */
function readRequestWithTopic(label: string, defaultSubject: Subject | null): Stage[] {
  if (DEADLINE_PATTERN.test(label)) return [];
  const [head = '', ...topic] = label.split(REQUEST_TOPIC_PATTERN);
  const { action } = parseClause(splitIntoWords(topic.join(' ')));
  const stages = readWholeLabel(`${head} ${action ?? ''}`, defaultSubject);
  return stages.every((stage) => getMaxStageCount(stage) > 1) ? stages : [];
}

/**
 * Returns the stages that `label` names. One unknown word gives none, so that "482 granted" is
 * never read as this visa's grant. `defaultSubject` applies to a label such as "Approved".
 */
export function readStages(label: string, defaultSubject: Subject | null = null): Stage[] {
  const stages = readWholeLabel(label, defaultSubject);
  return stages.length > 0 ? stages : readRequestWithTopic(label, defaultSubject);
}

import { isOutcomeStage, type Stage } from '../case/enums';
import { namesOtherVisa } from './other-visas';
import { isStageWord, parseClause, readStages, splitIntoStageWords } from './read-stage';
import type { Entry } from './split-entries';
import type { Subject } from './stage-vocabulary';

/** What the earlier entries imply for a label that has no subject, such as "Approved". */
export interface LabelContext {
  /** True from a "Nomination" heading until an entry names the visa. */
  isInNominationSection: boolean;
  /** True after "Medicare applied …": the next bare outcome is that application's. */
  isAfterOtherApplication: boolean;
  previousSubject: Subject | null;
  previousStages: Stage[];
  seenStages: ReadonlySet<Stage>;
}

export const INITIAL_CONTEXT: LabelContext = {
  isInNominationSection: false,
  isAfterOtherApplication: false,
  previousSubject: null,
  previousStages: [],
  seenStages: new Set(),
};

export function isHeading({ label, dateText }: Entry): boolean {
  const words = splitIntoStageWords(label);
  const { subject, action } = parseClause(words);
  const isSection = subject === 'nomination' || subject === 'application';
  return dateText === null && isSection && action === null && words.every(isStageWord);
}

function readLabelWithoutSubject(label: string, context: LabelContext): Stage[] {
  const { seenStages } = context;
  const isNew = (stage: Stage): boolean => !seenStages.has(stage);
  const sectionStages = context.isInNominationSection ? readStages(label, 'nomination') : [];
  if (sectionStages.some(isNew)) return sectionStages;
  const ownStages = readStages(label);
  const continuedStages = readStages(label, context.previousSubject);
  // In "Nomination lodged …, granted …", no visa has been lodged that could be granted.
  if (continuedStages.includes('nomination_approved') && isNew('visa_lodged')) {
    return isNew('nomination_approved') ? continuedStages : ownStages;
  }
  if (context.isAfterOtherApplication && ownStages.some(isOutcomeStage)) return [];
  if (ownStages.some(isNew)) return ownStages;
  // A bare "Approved" may be the nomination's, unless that is approved already.
  if (continuedStages.includes('visa_granted') && isNew('nomination_approved')) return [];
  // In "Lodged …, s56 …, submitted …", the visa cannot be lodged twice, so it is the reply.
  return continuedStages;
}

export function readStagesInContext(label: string, context: LabelContext): Stage[] {
  const { subject, action } = parseClause(splitIntoStageWords(label));
  if (subject === null) return readLabelWithoutSubject(label, context);
  // "Nomination lodged …, visa …"
  const isElidedLodgement =
    subject === 'visa' && action === null && context.previousStages.includes('nomination_lodged');
  return readStages(isElidedLodgement ? `${label} lodged` : label);
}

/** Returns the context for the entry that follows `entry`, which was read as `stages`. */
export function advanceContext(context: LabelContext, entry: Entry, stages: Stage[]): LabelContext {
  const words = splitIntoStageWords(entry.label);
  const { subject, action } = parseClause(words);
  const namesVisa =
    subject === 'visa' || subject === 'application' || stages.includes('visa_lodged');
  const opensApplication =
    action === 'lodged' || (entry.dateText === null && namesOtherVisa(words));
  const inheritedSubject = stages.length > 0 ? context.previousSubject : null;
  return {
    isInNominationSection: !namesVisa && (context.isInNominationSection || isHeading(entry)),
    isAfterOtherApplication: stages.length === 0 && opensApplication,
    previousSubject: namesVisa ? 'visa' : (subject ?? inheritedSubject),
    previousStages: stages,
    seenStages: new Set([...context.seenStages, ...stages]),
  };
}

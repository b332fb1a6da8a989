import { isOutcomeStage, type Stage } from '../case/enums';
import { getMaxStageCount } from '../case/milestone-rules';
import { sortMilestones } from '../case/timeline';
import type { DatedStage } from '../case/types';
import type { CalendarDate } from '../dates/calendar-date';
import { formatNumber } from '../text/format-count';
import { classifyEntries } from './classify-entries';
import { hasConflict, type PastedDetails } from './extract-details';
import { type EntryDateError, readEntryDates } from './read-entry-dates';
import { isLodgementStage } from './read-stage';
import { splitIntoEntries } from './split-entries';

/** In UTF-16 code units. */
export const MAX_PASTE_LENGTH = 5000;

/** A stage that the text names without a usable date. */
export interface IncompleteMilestone {
  stage: Stage;
  text: string;
  reason: EntryDateError['error'];
  message: string;
}

export interface TimelineReading extends PastedDetails {
  /** In timeline order. Each date is valid; `findSequenceError` checks them against each other. */
  milestones: DatedStage[];
  incomplete: IncompleteMilestone[];
  /** The pieces of text that were not used, including the `text` of each of `incomplete`. */
  unread: string[];
  /** Present only if the whole text was refused. */
  error?: string;
}

/** Returns the date of the last outcome that a new lodgement follows. */
function findEarlierOutcomeDate(milestones: DatedStage[]): CalendarDate | undefined {
  const lodgements = milestones.filter(({ stage }) => isLodgementStage(stage));
  const earlierOutcomes = milestones.filter(
    ({ stage, date }) => isOutcomeStage(stage) && lodgements.some((next) => next.date > date),
  );
  return sortMilestones(earlierOutcomes).at(-1)?.date;
}

/** A skills assessment and health checks carry over to a new application. */
function isSuperseded({ stage, date }: DatedStage, outcomeDate: CalendarDate | undefined): boolean {
  const carriesOver = stage === 'skills_assessment' || stage === 'health_checks';
  return outcomeDate !== undefined && date <= outcomeDate && !carriesOver;
}

/** Returns false if `milestones` has no room for another date of the stage. */
function addMilestone(milestones: DatedStage[], milestone: DatedStage): boolean {
  const sameStage = milestones.filter(({ stage }) => stage === milestone.stage);
  if (sameStage.length >= getMaxStageCount(milestone.stage)) {
    return sameStage.some(({ date }) => date === milestone.date);
  }
  milestones.push(milestone);
  return true;
}

/** Reads a forum signature or a note. Whatever is doubtful goes to `unread`, never to a guess. */
export function readTimeline(text: string, today: CalendarDate): TimelineReading {
  if (text.length > MAX_PASTE_LENGTH) {
    const error = `That text is too long. Paste up to ${formatNumber(MAX_PASTE_LENGTH)} characters.`;
    return { milestones: [], incomplete: [], unread: [], error };
  }
  const entries = readEntryDates(classifyEntries(splitIntoEntries(text)), today);
  const earlierOutcomeDate = findEarlierOutcomeDate(
    entries.flatMap(({ stages, reading }) =>
      'date' in reading ? stages.map((stage) => ({ stage, date: reading.date })) : [],
    ),
  );
  let details: PastedDetails = {};
  const milestones: DatedStage[] = [];
  const incomplete: IncompleteMilestone[] = [];
  const unread = new Set<string>();
  for (const { reading, ...entry } of entries) {
    if (!entry.isUnderstood || hasConflict(details, entry.details)) unread.add(entry.text);
    details = { ...entry.details, ...details };
    for (const stage of entry.stages) {
      if ('error' in reading) {
        incomplete.push({
          stage,
          text: entry.text,
          reason: reading.error,
          message: reading.message,
        });
        unread.add(entry.text);
        continue;
      }
      const milestone = { stage, date: reading.date };
      if (isSuperseded(milestone, earlierOutcomeDate) || !addMilestone(milestones, milestone)) {
        unread.add(entry.text);
      }
    }
  }
  return { ...details, milestones: sortMilestones(milestones), incomplete, unread: [...unread] };
}

import { isOutcomeStage, type Stage, STAGES } from '@visa-timeline/core/case/enums';
import { findSequenceError } from '@visa-timeline/core/case/milestone-rules';
import { sortMilestones } from '@visa-timeline/core/case/timeline';
import type { DatedStage } from '@visa-timeline/core/case/types';
import { readYesNo } from '@visa-timeline/core/reading/read-answer';
import { isLodgementStage } from '@visa-timeline/core/reading/read-stage';
import { readClosedStatus } from './read-status';
import { describeCell, listFilledCells, readDateCell, type RowContext } from './sheet-cells';

function readStageCells(context: RowContext, stage: Stage): DatedStage[] {
  const cells = listFilledCells(context, stage);
  // A sheet may have both "Granted?" and "Grant date". The yes adds nothing to the date.
  const dateCells = cells.length > 1 ? cells.filter(({ text }) => !readYesNo(text)) : [];
  const isEssential = isLodgementStage(stage) || isOutcomeStage(stage);
  const messages = isEssential ? context.errors : context.warnings;
  const dates = (dateCells.length > 0 ? dateCells : cells).flatMap(
    (cell) => readDateCell(context, cell, messages) ?? [],
  );
  return Array.from(new Set(dates), (date) => ({ stage, date }));
}

/** Checks the status against `outcome`. Without one, returns the outcome of a decision date. */
function readDecision(context: RowContext, outcome: DatedStage | undefined): DatedStage | null {
  const statusCell = listFilledCells(context, 'status').find(({ text }) => readClosedStatus(text));
  const status = statusCell ? readClosedStatus(statusCell.text) : null;
  const stage = status === 'closed' ? null : status;
  const [dateCell] = listFilledCells(context, 'decisionDate');
  if (outcome) {
    if (statusCell && stage && stage !== outcome.stage) {
      context.errors.push(`${describeCell(context, statusCell)} The dates give another outcome.`);
    }
  } else if (dateCell && stage) {
    const date = readDateCell(context, dateCell, context.errors);
    return date === null ? null : { stage, date };
  } else if (dateCell) {
    context.errors.push(`${describeCell(context, dateCell)} No status says what was decided.`);
  } else if (statusCell) {
    context.errors.push(`${describeCell(context, statusCell)} The row has no outcome date.`);
  }
  return null;
}

/** Returns the milestones in timeline order. They are valid unless `context.errors` has grown. */
export function readRowMilestones(context: RowContext): DatedStage[] {
  const milestones = STAGES.flatMap((stage) => readStageCells(context, stage));
  if (context.errors.length > 0) return [];
  const outcome = milestones.find(({ stage }) => isOutcomeStage(stage));
  const decision = readDecision(context, outcome);
  if (decision) milestones.push(decision);
  const message = milestones.some(({ stage }) => isLodgementStage(stage))
    ? findSequenceError(milestones)?.message
    : 'The row has no nomination or visa lodgement date.';
  if (message) context.errors.push(message);
  return sortMilestones(milestones);
}

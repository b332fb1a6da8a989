import { getMaxStageCount } from './milestone-rules';
import type { DatedStage, Milestone } from './types';

export type MilestoneDraft = DatedStage & Partial<Milestone>;

/**
 * Returns the `put` of an edit that adds `drafts` to `existing`. A draft replaces the milestone of
 * a stage that cannot repeat, and is left out if it changes nothing.
 */
export function matchMilestones(
  existing: readonly Milestone[],
  drafts: readonly MilestoneDraft[],
  createId: () => string,
): Milestone[] {
  return drafts.flatMap(({ stage, date, note, dueDate }) => {
    const match = existing.find(
      (milestone) =>
        milestone.stage === stage && (getMaxStageCount(stage) === 1 || milestone.date === date),
    );
    if (match?.date === date && !note && !dueDate) return [];
    return [
      {
        id: match?.id ?? createId(),
        stage,
        date,
        note: note ?? match?.note ?? null,
        dueDate: dueDate ?? match?.dueDate ?? null,
      },
    ];
  });
}

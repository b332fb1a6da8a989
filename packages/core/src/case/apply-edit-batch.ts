import type { CaseEdit, EditOutcome } from '../api/edits';
import { applyEdit, type EditContext } from './apply-edit';
import type { EditableCase } from './types';

export interface EditBatchContext extends EditContext {
  /** The stored outcomes of the batch's edits that were received before. */
  knownOutcomes: readonly EditOutcome[];
}

export interface EditBatchResult {
  case: EditableCase | null;
  /** One outcome for each edit, in order. */
  outcomes: EditOutcome[];
  /** The outcomes to store. */
  newOutcomes: EditOutcome[];
  /** The ids to add to the account's deleted ids. */
  removedIds: string[];
}

/** Applies `edits` in order. An edit id that has an outcome is not applied again. */
export function applyEditBatch(
  current: EditableCase | null,
  edits: readonly CaseEdit[],
  context: EditBatchContext,
): EditBatchResult {
  const outcomeById = new Map(context.knownOutcomes.map((outcome) => [outcome.id, outcome]));
  const deletedIds = new Set(context.deletedIds);
  const batch: EditBatchResult = { case: current, outcomes: [], newOutcomes: [], removedIds: [] };

  function applyNewEdit(edit: CaseEdit): EditOutcome {
    const result = applyEdit(batch.case, edit, { ...context, deletedIds });
    batch.case = result.case;
    if (result.error) return { id: edit.id, status: 'refused', error: result.error };
    for (const id of edit.remove ?? []) {
      deletedIds.add(id);
      batch.removedIds.push(id);
    }
    return { id: edit.id, status: 'applied' };
  }

  for (const edit of edits) {
    let outcome = outcomeById.get(edit.id);
    if (!outcome) {
      outcome = applyNewEdit(edit);
      outcomeById.set(edit.id, outcome);
      batch.newOutcomes.push(outcome);
    }
    batch.outcomes.push(outcome);
  }
  return batch;
}

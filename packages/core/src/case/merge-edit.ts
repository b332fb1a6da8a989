import type { CaseEdit } from '../api/edits';
import type { Timestamp } from '../dates/calendar-date';
import { sortMilestones } from './timeline';
import type { CaseDetails, EditableCase, RecordedMilestone, VisibilityWrite } from './types';

function trimToNull(text: string | null): string | null {
  const trimmed = text?.trim() ?? '';
  return trimmed === '' ? null : trimmed;
}

/** Returns the case at revision 0, into which a `create` edit is merged. */
export function createEmptyCase(
  id: string,
  { stream, visibility }: Pick<CaseDetails, 'stream' | 'visibility'>,
  now: Timestamp,
): EditableCase {
  return {
    id,
    stream,
    visibility,
    occupationCode: null,
    state: null,
    nickname: null,
    onshore: null,
    regional: null,
    accredited: null,
    prioritySector: null,
    revision: 0,
    createdAt: now,
    lastUpdatedAt: now,
    visibilityWrites: [],
    milestones: [],
  };
}

function mergeMilestones(
  milestones: readonly RecordedMilestone[],
  { put = [], remove = [] }: CaseEdit,
  now: Timestamp,
): RecordedMilestone[] {
  const milestoneById = new Map(milestones.map((milestone) => [milestone.id, milestone]));
  for (const { id, stage, date, note, dueDate = null } of put) {
    const previous = milestoneById.get(id);
    const isSameEvent = previous?.stage === stage && previous.date === date;
    milestoneById.set(id, {
      id,
      stage,
      date,
      note: trimToNull(note),
      dueDate: stage === 'further_info_requested' ? dueDate : null,
      recordedAt: isSameEvent ? previous.recordedAt : now,
    });
  }
  for (const id of remove) milestoneById.delete(id);
  return sortMilestones([...milestoneById.values()]);
}

/** Two entries suffice: for any device, one of them is the latest write by another device. */
function addVisibilityWrite(
  writes: readonly VisibilityWrite[],
  write: VisibilityWrite,
): VisibilityWrite[] {
  return [write, ...writes.filter(({ deviceId }) => deviceId !== write.deviceId)].slice(0, 2);
}

/** Merges `edit` into `current` without validating it. */
export function mergeEdit(current: EditableCase, edit: CaseEdit, now: Timestamp): EditableCase {
  const merged = { ...current, ...edit.details };
  const revision = current.revision + 1;
  return {
    ...merged,
    nickname: trimToNull(merged.nickname),
    revision,
    lastUpdatedAt: now,
    visibilityWrites: edit.details?.visibility
      ? addVisibilityWrite(current.visibilityWrites, { deviceId: edit.deviceId, revision })
      : current.visibilityWrites,
    milestones: mergeMilestones(current.milestones, edit, now),
  };
}

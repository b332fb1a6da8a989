import type { CaseEdit, EditsResponse } from '@visa-timeline/core/api/edits';
import type { ErrorDetail } from '@visa-timeline/core/api/errors';
import { extractPrivacyEdit } from '@visa-timeline/core/case/apply-edit';
import { restoreEditError } from '@visa-timeline/core/case/edit-errors';
import type { EditableCase } from '@visa-timeline/core/case/types';
import { uniqBy } from 'es-toolkit/array/uniqBy';
import {
  applyQueuedEdit,
  type DeviceRecord,
  type QueuedEdit,
  type RefusedEdit,
} from './device-record';

const REJECTED_REQUEST_ERROR: ErrorDetail = {
  code: 'request_rejected',
  message: "The server couldn't accept this change.",
};

function combineEdits(first: CaseEdit, { details, put = [], remove = [] }: CaseEdit): CaseEdit {
  const milestones = uniqBy([...put, ...(first.put ?? [])], ({ id }) => id);
  return {
    ...first,
    details: { ...first.details, ...details },
    put: milestones.filter(({ id }) => !remove.includes(id)),
  };
}

/** The edits behind a refused `create` join it, so that the user can move them all at once. */
function addRefusedEdit(refused: RefusedEdit[], added: RefusedEdit): RefusedEdit[] {
  const creation = refused.find(({ caseId, edit }) => edit.create && caseId === added.caseId);
  if (!creation) return [...refused, added];
  const combined = { ...creation, edit: combineEdits(creation.edit, added.edit) };
  return refused.map((other) => (other === creation ? combined : other));
}

/** A replayed refusal has only its code's general message, so the device recomputes the reason. */
function explainError(
  error: ErrorDetail,
  queued: QueuedEdit,
  current: EditableCase | null,
): ErrorDetail {
  if (error.message !== restoreEditError(error.code).message) return error;
  const recomputed = applyQueuedEdit(current, queued).error;
  return recomputed?.code === error.code ? recomputed : error;
}

export function mergeResponse(record: DeviceRecord, response: EditsResponse): DeviceRecord {
  const outcomeById = new Map(response.outcomes.map((outcome) => [outcome.id, outcome]));
  const newlyRefused = record.pending.flatMap((queued) => {
    const error = outcomeById.get(queued.edit.id)?.error;
    return error ? [{ ...queued, error: explainError(error, queued, response.case) }] : [];
  });
  return {
    ...record,
    syncCount: record.syncCount + 1,
    confirmed: response.case,
    pending: record.pending.filter(({ edit }) => !outcomeById.has(edit.id)),
    refused: newlyRefused.reduce(addRefusedEdit, record.refused),
  };
}

/**
 * Refuses the first pending edit, whose request the backend rejected. The backend never saw the
 * edit, so a narrowing of visibility in it is queued again alone, as `privacyEditId`.
 */
export function mergeRejection(record: DeviceRecord, privacyEditId: string): DeviceRecord {
  const [rejected, ...pending] = record.pending;
  if (!rejected) return record;
  const privacyEdit = extractPrivacyEdit(record.confirmed?.visibility ?? 'private', rejected.edit);
  if (privacyEdit && !rejected.isPrivacyRetry) {
    pending.unshift({
      ...rejected,
      edit: { ...privacyEdit, id: privacyEditId },
      isPrivacyRetry: true,
    });
  }
  const refused = addRefusedEdit(record.refused, { ...rejected, error: REJECTED_REQUEST_ERROR });
  return { ...record, pending, refused };
}

export function mergeCaseDeletion(record: DeviceRecord, caseId: string): DeviceRecord {
  return {
    ...record,
    syncCount: record.syncCount + 1,
    confirmed: record.confirmed?.id === caseId ? null : record.confirmed,
    pending: record.pending.filter((queued) => queued.caseId !== caseId),
    refused: record.refused.filter((queued) => queued.caseId !== caseId),
  };
}

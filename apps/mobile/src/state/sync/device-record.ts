import type { OwnCase } from '@visa-timeline/core/api/cases';
import type { CaseEdit, EditsResponse } from '@visa-timeline/core/api/edits';
import type { ErrorDetail } from '@visa-timeline/core/api/errors';
import { applyEdit } from '@visa-timeline/core/case/apply-edit';
import type { EditableCase } from '@visa-timeline/core/case/types';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';

export const RECORD_VERSION = 1;

// A pending edit passed the future-date rule when it was saved; a clock change must not hide it.
const MAX_DATE = '9999-12-31';

export interface QueuedEdit {
  caseId: string;
  edit: CaseEdit;
  /** For display only. */
  savedAt: Timestamp;
}

export interface RefusedEdit extends QueuedEdit {
  error: ErrorDetail;
}

/** What a device stores for one user. */
export interface DeviceRecord {
  version: typeof RECORD_VERSION;
  deviceId: string;
  /** The number of responses merged. At 0, `confirmed` is unknown. */
  syncCount: number;
  confirmed: OwnCase | null;
  pending: QueuedEdit[];
  refused: RefusedEdit[];
}

export function createDeviceRecord(deviceId: string): DeviceRecord {
  return {
    version: RECORD_VERSION,
    deviceId,
    syncCount: 0,
    confirmed: null,
    pending: [],
    refused: [],
  };
}

/** Returns the confirmed case with the pending edits applied. */
export function projectCase({ confirmed, pending }: DeviceRecord): EditableCase | null {
  return pending.reduce<EditableCase | null>(
    (current, { caseId, edit, savedAt }) =>
      applyEdit(current, edit, { caseId, deletedIds: new Set(), today: MAX_DATE, now: savedAt })
        .case,
    confirmed,
  );
}

export function mergeResponse(record: DeviceRecord, response: EditsResponse): DeviceRecord {
  const outcomeById = new Map(response.outcomes.map((outcome) => [outcome.id, outcome]));
  const newlyRefused = record.pending.flatMap((queued) => {
    const error = outcomeById.get(queued.edit.id)?.error;
    return error ? [{ ...queued, error }] : [];
  });
  return {
    ...record,
    syncCount: record.syncCount + 1,
    confirmed: response.case,
    pending: record.pending.filter(({ edit }) => !outcomeById.has(edit.id)),
    refused: [...record.refused, ...newlyRefused],
  };
}

export function removeRefusedEdit(record: DeviceRecord, editId: string | undefined): DeviceRecord {
  return { ...record, refused: record.refused.filter(({ edit }) => edit.id !== editId) };
}

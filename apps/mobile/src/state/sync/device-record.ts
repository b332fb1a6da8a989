import type { OwnCase } from '@visa-timeline/core/api/cases';
import type { CaseChange, CaseEdit } from '@visa-timeline/core/api/edits';
import { ApiError, type ErrorDetail } from '@visa-timeline/core/api/errors';
import { applyEdit, type EditResult } from '@visa-timeline/core/case/apply-edit';
import type { EditableCase } from '@visa-timeline/core/case/types';
import { type Timestamp, toLocalDate } from '@visa-timeline/core/dates/calendar-date';

export const RECORD_VERSION = 1;

// A pending edit passed the future-date rule when it was saved; a clock change must not hide it.
const MAX_DATE = '9999-12-31';

export interface QueuedEdit {
  caseId: string;
  edit: CaseEdit;
  /** For display only. */
  savedAt: Timestamp;
  /** Marks the visibility of a rejected edit, which is sent again only once. */
  isPrivacyRetry?: boolean;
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
  /** True from when this record replaces an unreadable one until the user dismisses the notice. */
  hasRecoveryNotice?: boolean;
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

export function applyQueuedEdit(
  current: EditableCase | null,
  { caseId, edit, savedAt }: QueuedEdit,
  today = MAX_DATE,
): EditResult {
  return applyEdit(current, edit, { caseId, deletedIds: new Set(), today, now: savedAt });
}

/** Returns the confirmed case with the pending edits applied. */
export function projectCase({ confirmed, pending }: DeviceRecord): EditableCase | null {
  return pending.reduce<EditableCase | null>(
    (current, queued) => applyQueuedEdit(current, queued).case,
    confirmed,
  );
}

/** Throws a 400 `ApiError` if `change` breaks a rule. `newCaseId` is used if there is no case. */
export function queueChange(
  record: DeviceRecord,
  change: CaseChange & { id: string },
  newCaseId: string,
  now: Date,
): DeviceRecord {
  const current = projectCase(record);
  const queued = {
    caseId: current?.id ?? newCaseId,
    edit: { ...change, deviceId: record.deviceId, baseRevision: record.confirmed?.revision ?? 0 },
    savedAt: now.toISOString(),
  };
  const { error } = applyQueuedEdit(current, queued, toLocalDate(now));
  if (error) throw new ApiError(400, error);
  return { ...record, pending: [...record.pending, queued] };
}

export function removeRefusedEdit(record: DeviceRecord, editId: string | undefined): DeviceRecord {
  return { ...record, refused: record.refused.filter(({ edit }) => edit.id !== editId) };
}

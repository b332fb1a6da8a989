import { type EditsResponse, MAX_EDITS_PER_REQUEST } from '@visa-timeline/core/api/edits';
import { hasErrorStatus } from '@visa-timeline/core/api/errors';
import { takeWhile } from 'es-toolkit/array/takeWhile';
import type { CaseService } from '../../services/case-service';
import { isRetryableError } from '../../services/service-errors';
import type { QueuedEdit } from './device-record';

// An ended session, a missing route and another account's session are no fault of the edits.
const UNRELATED_STATUSES = [401, 404, 409];

function isCausedByEdit(error: unknown): boolean {
  return (
    !isRetryableError(error) && !UNRELATED_STATUSES.some((status) => hasErrorStatus(error, status))
  );
}

/**
 * Sends the first of the `pending` edits, or only fetches the case if there are none. Returns null
 * if the backend rejects a request that holds the first edit alone.
 */
export async function sendBatch(
  data: CaseService,
  userId: string,
  pending: readonly QueuedEdit[],
): Promise<EditsResponse | null> {
  const caseId = pending[0]?.caseId;
  if (!caseId) return { outcomes: [], case: await data.getOwnCase() };
  const batch = takeWhile(
    pending.slice(0, MAX_EDITS_PER_REQUEST),
    (queued) => queued.caseId === caseId,
  );
  try {
    return await data.sendEdits(caseId, { userId, edits: batch.map(({ edit }) => edit) });
  } catch (error) {
    if (!isCausedByEdit(error)) throw error;
    if (batch.length === 1) return null;
    // Halving the batch isolates the edit that caused the rejection.
    return sendBatch(data, userId, batch.slice(0, Math.floor(batch.length / 2)));
  }
}

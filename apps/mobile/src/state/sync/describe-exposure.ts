import { isNarrowerVisibility } from '@visa-timeline/core/case/apply-edit';
import type { Visibility } from '@visa-timeline/core/case/enums';
import { type DeviceRecord, projectCase } from './device-record';

/** Returns the warning for a narrowing of visibility that has not synced, or null if there is none. */
export function describeExposure(record: DeviceRecord): string | null {
  const chosen = projectCase(record);
  if (!chosen) return null;
  const isWider = (visibility: Visibility | undefined): boolean =>
    visibility !== undefined && isNarrowerVisibility(chosen.visibility, visibility);
  const exposedPart = chosen.visibility === 'private' ? 'your case' : 'your nickname and notes';
  if (isWider(record.confirmed?.visibility)) {
    return `Others can still see ${exposedPart} until this change syncs.`;
  }
  // The backend may have applied an earlier pending edit whose response was lost.
  const hasPendingWidening = record.pending.some(
    ({ caseId, edit }) => caseId === chosen.id && isWider(edit.details?.visibility),
  );
  return hasPendingWidening ? `Others may still see ${exposedPart} until this change syncs.` : null;
}

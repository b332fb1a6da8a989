import { useIsOnline } from './connectivity';
import { useDeviceRecord, useSyncError } from './my-case';
import { useHasLasted } from './use-has-lasted';

/** An edit that syncs within this time is never marked as pending, so the screen does not flicker. */
export const SYNC_GRACE_PERIOD_MS = 1500;

/** Returns true if there are pending edits that are not about to sync. */
export function useIsSyncDelayed(): boolean {
  const hasPendingEdits = Boolean(useDeviceRecord()?.pending.length);
  const isSlow = useHasLasted(hasPendingEdits, SYNC_GRACE_PERIOD_MS);
  const isOnline = useIsOnline();
  const hasFailed = useSyncError() !== null;
  return hasPendingEdits && (isSlow || hasFailed || !isOnline);
}

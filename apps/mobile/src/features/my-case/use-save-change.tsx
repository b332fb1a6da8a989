import type { CaseChange } from '@visa-timeline/core/api/edits';
import { delay } from 'es-toolkit/promise/delay';
import { useStore } from 'jotai';
import { useIsOnline } from '../../state/connectivity';
import { deviceRecordAtom, useCaseSync } from '../../state/my-case';
import { SYNC_GRACE_PERIOD_MS } from '../../state/sync-delay';
import { describeExposure } from '../../state/sync/describe-exposure';
import { Button } from '../../ui/button';
import { dismissToast, showToast } from '../../ui/toast';

const LONG_TOAST_DURATION_MS = 10_000;

interface SaveOptions {
  /** The id of the refused edit that the change corrects. */
  replacedEditId?: string;
  onUndo?: () => void;
}

type SaveChange = (
  change: CaseChange,
  successMessage: string,
  options?: SaveOptions,
) => Promise<void>;

type Store = ReturnType<typeof useStore>;

function dismissWhenExposureEnds(store: Store, toastId: string): void {
  const unsubscribe = store.sub(deviceRecordAtom, () => {
    const record = store.get(deviceRecordAtom);
    if (record && describeExposure(record)) return;
    dismissToast(toastId);
    unsubscribe();
  });
}

function showSaveToast(
  store: Store,
  editId: string,
  successMessage: string,
  onUndo: SaveOptions['onUndo'],
): void {
  dismissToast();
  const record = store.get(deviceRecordAtom);
  if (!record) {
    showToast('info', 'Sign in again to sync this change.');
    return;
  }
  const refusal = record.refused.find(({ edit }) => edit.id === editId);
  if (refusal) {
    showToast('error', 'Not saved', {
      description: `${refusal.error.message} Review it on My Timeline.`,
    });
    return;
  }
  const isPending = record.pending.some(({ edit }) => edit.id === editId);
  const exposure = describeExposure(record);
  showToast('success', successMessage, {
    id: editId,
    ...(isPending && { description: exposure ?? "It's on this device, and syncs when it can." }),
    ...(onUndo && { action: <Button variant="secondary" label="Undo" onPress={onUndo} /> }),
    ...((onUndo || exposure) && { duration: LONG_TOAST_DURATION_MS }),
  });
  if (exposure) dismissWhenExposureEnds(store, editId);
}

/** Returns a function that stores a change on the device. A toast then says what became of it. */
export function useSaveChange(): SaveChange {
  const caseSync = useCaseSync();
  const store = useStore();
  const isOnline = useIsOnline();
  return async (change, successMessage, { replacedEditId, onUndo } = {}) => {
    const editId = await caseSync.saveChange(change, replacedEditId);
    const gracePeriod = delay(isOnline ? SYNC_GRACE_PERIOD_MS : 0);
    void Promise.race([caseSync.waitForSync(), gracePeriod]).then(() =>
      showSaveToast(store, editId, successMessage, onUndo),
    );
  };
}

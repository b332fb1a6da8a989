import type { CaseChange } from '@visa-timeline/core/api/edits';
import { toast } from 'sonner-native';
import { useIsOnline } from '../../state/connectivity';
import { useCaseSync } from '../../state/my-case';
import { Button } from '../../ui/button';

const UNDO_TOAST_DURATION_MS = 10_000;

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

/** Returns a function that stores a change on the device and confirms it with a toast. */
export function useSaveChange(): SaveChange {
  const caseSync = useCaseSync();
  const isOnline = useIsOnline();
  return async (change, successMessage, { replacedEditId, onUndo } = {}) => {
    await caseSync.saveChange(change, replacedEditId);
    toast.dismiss();
    toast.success(successMessage, {
      description: isOnline ? undefined : "You're offline. It will sync when you reconnect.",
      ...(onUndo && {
        action: <Button variant="secondary" label="Undo" onPress={onUndo} />,
        duration: UNDO_TOAST_DURATION_MS,
      }),
    });
  };
}

import type { UseMutationResult } from '@tanstack/react-query';
import { useIsOnline } from '../../state/connectivity';
import { useCaseSync } from '../../state/my-case';
import { useAction } from '../../state/use-action';
import { showToast } from '../../ui/toast';

/** The action's input is the case id. */
export function useDeleteCase(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const caseSync = useCaseSync();
  const isOnline = useIsOnline();
  return useAction(async (caseId: string) => {
    if (!isOnline) {
      showToast('error', "You're offline. Deleting a case needs a connection.");
      return;
    }
    await caseSync.deleteCase(caseId);
    showToast('success', 'Case deleted');
    onDeleted();
  });
}

import type { UseMutationResult } from '@tanstack/react-query';
import { toast } from 'sonner-native';
import { useIsOnline } from '../../state/connectivity';
import { useCaseSync } from '../../state/my-case';
import { useAction } from '../../state/use-action';

/** The action's input is the case id. */
export function useDeleteCase(onDeleted: () => void): UseMutationResult<void, Error, string> {
  const caseSync = useCaseSync();
  const isOnline = useIsOnline();
  return useAction(async (caseId: string) => {
    if (!isOnline) {
      toast.error("You're offline. Deleting a case needs a connection.");
      return;
    }
    await caseSync.deleteCase(caseId);
    toast.success('Case deleted');
    onDeleted();
  });
}

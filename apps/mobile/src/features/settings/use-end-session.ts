import type { UseMutationResult } from '@tanstack/react-query';
import { deleteSharedFile } from '../../platform/shared-files';
import { EXPORT_FILE_NAME } from '../../state/data-export';
import { useCaseSync } from '../../state/my-case';
import { useAction } from '../../state/use-action';

/** Runs `endSession`, then clears what an expired session would keep, such as unsent edits. */
export function useEndSession(
  endSession: () => Promise<void>,
): UseMutationResult<void, Error, void> {
  const caseSync = useCaseSync();
  return useAction(async () => {
    await endSession();
    await caseSync.clearRecord();
    deleteSharedFile(EXPORT_FILE_NAME);
  });
}

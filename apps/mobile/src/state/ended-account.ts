import type { Persister } from '@tanstack/react-query-persist-client';
import type { KeyValueStorage } from '../platform/key-value-storage';
import { clearAccountValues } from './account-values';
import { clearConfirmedCase } from './sync/record-store';

// The id is stored so that the next start finishes a clean-up that was interrupted.
const LAST_ACCOUNT_KEY = 'last-account.v1';

/** Clears what the device holds for the account before `userId`, except its unsent edits. */
export async function clearEndedAccount(
  storage: KeyValueStorage,
  persister: Persister,
  userId: string | null,
  previousUserId: string | undefined,
): Promise<void> {
  const endedUserId = previousUserId ?? (await storage.get(LAST_ACCOUNT_KEY));
  if (endedUserId !== null && endedUserId !== userId) {
    await Promise.all([
      clearConfirmedCase(storage, endedUserId),
      clearAccountValues(storage, endedUserId),
      persister.removeClient(),
    ]);
  }
  await storage.update(LAST_ACCOUNT_KEY, () => userId);
}

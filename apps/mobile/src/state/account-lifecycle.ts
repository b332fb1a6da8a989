import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { Persister } from '@tanstack/react-query-persist-client';
import type { User } from '@visa-timeline/core/api/users';
import { randomUUID } from 'expo-crypto';
import type { createStore } from 'jotai';
import type { Services } from '../services/services';
import { clearEndedAccount } from './ended-account';
import { caseSyncAtom, deviceRecordAtom, syncErrorAtom } from './my-case';
import { removeOtherAccountQueries } from './query-client';
import { userAtom } from './session';
import { CaseSync } from './sync/case-sync';
import type { DeviceRecord } from './sync/device-record';

function hasBackendCaseChanged(previous: DeviceRecord, { confirmed }: DeviceRecord): boolean {
  const isFirstRead = previous.syncCount === 0 && previous.pending.length === 0;
  return (
    !isFirstRead &&
    (previous.confirmed?.id !== confirmed?.id ||
      previous.confirmed?.revision !== confirmed?.revision)
  );
}

/** Keeps `store` and `queryClient` in step with the session. Returns the function that stops it. */
export function startAccountLifecycle(
  { auth, data, storage }: Services,
  store: ReturnType<typeof createStore>,
  queryClient: QueryClient,
  persister: Persister,
): () => void {
  function handleRecordChange(record: DeviceRecord): void {
    const previous = store.get(deviceRecordAtom);
    store.set(deviceRecordAtom, record);
    if (previous && hasBackendCaseChanged(previous, record)) void queryClient.invalidateQueries();
  }

  function switchAccount(userId: string | null): void {
    store.get(caseSyncAtom)?.stop();
    removeOtherAccountQueries(queryClient, userId);
    // After a storage failure the data stays unread under its owner's id.
    clearEndedAccount(storage, persister, userId, store.get(userAtom)?.id).catch(() => undefined);

    const caseSync =
      userId === null
        ? null
        : new CaseSync({
            userId,
            data,
            storage,
            createId: randomUUID,
            onRecordChange: handleRecordChange,
            onSyncEnd: (error) => store.set(syncErrorAtom, error),
          });
    store.set(deviceRecordAtom, null);
    store.set(syncErrorAtom, null);
    store.set(caseSyncAtom, caseSync);
    void caseSync?.start();
  }

  function handleSessionChange(user: User | null): void {
    const previousUser = store.get(userAtom);
    if (previousUser === undefined || previousUser?.id !== user?.id)
      switchAccount(user?.id ?? null);
    store.set(userAtom, user);
  }

  function refreshAccount(isAvailable: boolean): void {
    if (!isAvailable) return;
    void store.get(caseSyncAtom)?.sync();
    // On failure the stored user stays in use until the next refresh.
    auth.refreshUser().catch(() => undefined);
  }

  const subscriptions = [
    auth.onSessionChange(handleSessionChange),
    onlineManager.subscribe(refreshAccount),
    focusManager.subscribe(refreshAccount),
  ];
  refreshAccount(true);

  return () => {
    for (const unsubscribe of subscriptions) unsubscribe();
    store.get(caseSyncAtom)?.stop();
    store.set(caseSyncAtom, null);
    store.set(userAtom, undefined);
  };
}

import { focusManager, onlineManager, type QueryClient } from '@tanstack/react-query';
import type { User } from '@visa-timeline/core/api/users';
import { randomUUID } from 'expo-crypto';
import type { createStore } from 'jotai';
import type { Services } from '../services/services';
import { clearAccountValues } from './account-values';
import { caseSyncAtom, deviceRecordAtom } from './my-case';
import { removeOtherAccountQueries } from './query-client';
import { userAtom } from './session';
import { CaseSync } from './sync/case-sync';
import type { DeviceRecord } from './sync/device-record';

/** Keeps `store` and `queryClient` in step with the session. Returns the function that stops it. */
export function startAccountLifecycle(
  { auth, data, storage }: Services,
  store: ReturnType<typeof createStore>,
  queryClient: QueryClient,
): () => void {
  function handleRecordChange(record: DeviceRecord): void {
    const previous = store.get(deviceRecordAtom);
    store.set(deviceRecordAtom, record);
    if (previous?.syncCount && previous.confirmed?.revision !== record.confirmed?.revision) {
      void queryClient.invalidateQueries();
    }
  }

  function switchAccount(userId: string | null): void {
    const previousSync = store.get(caseSyncAtom);
    previousSync?.stop();
    void previousSync?.clearConfirmedCase();
    const previousUser = store.get(userAtom);
    if (previousUser) void clearAccountValues(storage, previousUser.id);
    removeOtherAccountQueries(queryClient, userId);

    const caseSync =
      userId === null
        ? null
        : new CaseSync({
            userId,
            data,
            storage,
            createId: randomUUID,
            onRecordChange: handleRecordChange,
          });
    store.set(deviceRecordAtom, null);
    store.set(caseSyncAtom, caseSync);
    void caseSync?.start();
  }

  function handleSessionChange(user: User | null): void {
    if (store.get(userAtom)?.id !== user?.id) switchAccount(user?.id ?? null);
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

import { useAtomValue, useStore } from 'jotai';
import { useCallback, useEffect } from 'react';
import { readAccountValue, writeAccountValue } from './account-values';
import { useServices } from './services-context';
import { atomWithAccountReset, userAtom, useUser } from './session';

const valuesAtom = atomWithAccountReset<Record<string, string | null>>({});

/**
 * Returns an account value as state that every screen shares: undefined while it is being read,
 * and null if it is not set. If storage fails, the value lasts until the app closes.
 */
export function useAccountValue(
  name: string,
): [string | null | undefined, (value: string | null) => void] {
  const { storage } = useServices();
  const store = useStore();
  const userId = useUser()?.id;

  useEffect(() => {
    if (!userId) return;
    let isCurrent = true;
    void readAccountValue(storage, userId, name)
      .catch(() => undefined)
      .then((stored) => {
        // A value that was set during the read is the newer one.
        if (isCurrent) store.set(valuesAtom, { [name]: stored ?? null, ...store.get(valuesAtom) });
      });
    return () => {
      isCurrent = false;
    };
  }, [name, storage, store, userId]);

  const setValue = useCallback(
    (value: string | null) => {
      if (!userId || store.get(userAtom)?.id !== userId) return;
      store.set(valuesAtom, { ...store.get(valuesAtom), [name]: value });
      writeAccountValue(storage, userId, name, value ?? undefined).catch(() => undefined);
    },
    [name, storage, store, userId],
  );
  return [useAtomValue(valuesAtom)[name], setValue];
}

import type { User } from '@visa-timeline/core/api/users';
import { atom, useAtomValue, type WritableAtom } from 'jotai';

/** Undefined until the stored session has been read; null for a visitor. */
export const userAtom = atom<User | null | undefined>(undefined);

export function useUser(): User | null {
  return useAtomValue(userAtom) ?? null;
}

/** Returns an atom that reads as `initialValue` for any account but the one that last set it. */
export function atomWithAccountReset<T>(initialValue: T): WritableAtom<T, [T], void> {
  const entryAtom = atom<{ userId?: string; value: T }>({ value: initialValue });
  return atom(
    (get) => (get(entryAtom).userId === get(userAtom)?.id ? get(entryAtom).value : initialValue),
    (get, set, value) => set(entryAtom, { userId: get(userAtom)?.id, value }),
  );
}

import { atom, useSetAtom } from 'jotai';
import type { KeyValueStorage } from '../platform/key-value-storage';
import { useServices } from './services-context';

export const DISCLAIMER_KEY = 'disclaimer.v1';

/** Undefined until storage has been read. */
export const isDisclaimerAcceptedAtom = atom<boolean | undefined>(undefined);

// A storage failure only makes the disclaimer appear again, so it is not reported.

export async function readDisclaimerAcceptance(storage: KeyValueStorage): Promise<boolean> {
  return (await storage.get(DISCLAIMER_KEY).catch(() => null)) !== null;
}

export function useAcceptDisclaimer(): () => Promise<void> {
  const { storage } = useServices();
  const setIsAccepted = useSetAtom(isDisclaimerAcceptedAtom);
  return async () => {
    await storage.update(DISCLAIMER_KEY, () => 'accepted').catch(() => undefined);
    setIsAccepted(true);
  };
}

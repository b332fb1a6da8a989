import { useIsRestoring, useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { rollCacheOver } from './date-rollover';
import { isDisclaimerAcceptedAtom } from './disclaimer';
import { useServices } from './services-context';
import { userAtom } from './session';
import { useToday } from './today';
import { useOfflineToast } from './use-offline-toast';

/** Runs the app-wide effects. Returns true once the device's stored state has been read. */
export function useAppStartup(): boolean {
  const { auth } = useServices();
  const queryClient = useQueryClient();
  const user = useAtomValue(userAtom);
  const isDisclaimerAccepted = useAtomValue(isDisclaimerAcceptedAtom);
  const isCacheRestored = !useIsRestoring();
  const today = useToday();
  useOfflineToast();

  const isAcceptanceUnrecorded = isDisclaimerAccepted && user?.acceptedDisclaimerAt === null;
  useEffect(() => {
    // After a failure, the next start tries again.
    if (isAcceptanceUnrecorded)
      auth.updateUser({ acceptedDisclaimer: true }).catch(() => undefined);
  }, [auth, isAcceptanceUnrecorded]);

  useEffect(() => {
    if (isCacheRestored) rollCacheOver(queryClient, today);
  }, [queryClient, today, isCacheRestored]);

  return isCacheRestored && user !== undefined && isDisclaimerAccepted !== undefined;
}

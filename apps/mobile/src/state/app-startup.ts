import { useQueryClient } from '@tanstack/react-query';
import { useAtomValue } from 'jotai';
import { useEffect } from 'react';
import { isDisclaimerAcceptedAtom } from './disclaimer';
import { useServices } from './services-context';
import { userAtom } from './session';
import { useToday } from './today';

/** Runs the app-wide effects. Returns true once the device's stored state has been read. */
export function useAppStartup(): boolean {
  const { auth } = useServices();
  const queryClient = useQueryClient();
  const user = useAtomValue(userAtom);
  const isDisclaimerAccepted = useAtomValue(isDisclaimerAcceptedAtom);
  const today = useToday();

  const isAcceptanceUnrecorded = isDisclaimerAccepted && user?.acceptedDisclaimerAt === null;
  useEffect(() => {
    // After a failure, the next start tries again.
    if (isAcceptanceUnrecorded)
      auth.updateUser({ acceptedDisclaimer: true }).catch(() => undefined);
  }, [auth, isAcceptanceUnrecorded]);

  useEffect(() => {
    const midnight = new Date(`${today}T00:00:00`).getTime();
    void queryClient.invalidateQueries({
      predicate: ({ state }) => state.data !== undefined && state.dataUpdatedAt < midnight,
    });
  }, [queryClient, today]);

  return user !== undefined && isDisclaimerAccepted !== undefined;
}

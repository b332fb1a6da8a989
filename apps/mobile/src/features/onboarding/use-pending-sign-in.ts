import { useEffect, useState } from 'react';
import type { PendingSignIn } from '../../services/auth-service';
import { useServices } from '../../state/services-context';

/** Holds the sign-in that this device awaits a code for; undefined until storage has been read. */
export function usePendingSignIn(): [
  PendingSignIn | null | undefined,
  (pending: PendingSignIn | null) => void,
] {
  const { auth } = useServices();
  const [pending, setPending] = useState<PendingSignIn | null>();
  useEffect(() => {
    auth.getPendingSignIn().then(setPending, () => setPending(null));
  }, [auth]);
  return [pending, setPending];
}

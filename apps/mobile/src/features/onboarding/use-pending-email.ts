import { useEffect, useState } from 'react';
import { useServices } from '../../state/services-context';

/** Holds the address that this device awaits a code for; undefined until storage has been read. */
export function usePendingEmail(): [string | null | undefined, (email: string | null) => void] {
  const { auth } = useServices();
  const [email, setEmail] = useState<string | null>();
  useEffect(() => {
    auth.getPendingEmail().then(setEmail, () => setEmail(null));
  }, [auth]);
  return [email, setEmail];
}

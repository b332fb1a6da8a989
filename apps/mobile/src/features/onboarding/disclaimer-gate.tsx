import { Redirect, usePathname } from 'expo-router';
import { useAtomValue } from 'jotai';
import { type ReactNode, useState } from 'react';
import { isDisclaimerAcceptedAtom, useAcceptDisclaimer } from '../../state/disclaimer';
import { WelcomeScreen } from './welcome-screen';

/** Shows the disclaimer in place of `children`, so a link still opens its screen after Accept. */
export function DisclaimerGate({ children }: { children: ReactNode }): ReactNode {
  const isAccepted = useAtomValue(isDisclaimerAcceptedAtom);
  const acceptDisclaimer = useAcceptDisclaimer();
  const pathname = usePathname();
  const [isSignInNext, setIsSignInNext] = useState(false);

  function handleAccept(): void {
    setIsSignInNext(pathname === '/');
    void acceptDisclaimer();
  }

  if (!isAccepted) return <WelcomeScreen onAccept={handleAccept} />;
  return isSignInNext ? <Redirect href="/sign-in" /> : children;
}

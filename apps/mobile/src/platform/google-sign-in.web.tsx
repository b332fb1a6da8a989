/// <reference types="google.accounts" />
import { type ReactNode, useEffect, useRef, useState } from 'react';
import type * as native from './google-sign-in';
import { createNonce, type GoogleButtonProps } from './provider-sign-in';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';

let scriptLoad: Promise<boolean> | null = null;

/** Loads Google's script, so Google hears only of visitors who open the sign-in screen. */
export const isGoogleSignInAvailable: typeof native.isGoogleSignInAvailable = () => {
  // Both Google and the nonce's digest require https or localhost.
  if (!isSecureContext) return Promise.resolve(false);
  scriptLoad ??= new Promise((resolve) => {
    const script = document.createElement('script');
    script.src = SCRIPT_URL;
    script.onload = () => resolve(true);
    script.onerror = () => {
      script.remove();
      scriptLoad = null;
      resolve(false);
    };
    document.head.append(script);
  });
  return scriptLoad;
};

export function GoogleButton({
  webClientId,
  width,
  isDark,
  onSignIn,
}: GoogleButtonProps): ReactNode {
  const containerRef = useRef<HTMLDivElement>(null);
  // A nonce works once, so each credential renders the button again with a new one.
  const [credentialCount, setCredentialCount] = useState(0);

  useEffect(() => {
    let isCurrent = true;
    void createNonce().then(({ nonce, digest }) => {
      if (!isCurrent || !containerRef.current) return;
      google.accounts.id.initialize({
        client_id: webClientId,
        nonce: digest,
        callback: ({ credential: idToken }) => {
          setCredentialCount(credentialCount + 1);
          onSignIn(() => Promise.resolve({ type: 'google', idToken, nonce }));
        },
      });
      google.accounts.id.renderButton(containerRef.current, {
        type: 'standard',
        size: 'large',
        theme: isDark ? 'filled_black' : 'outline',
        logo_alignment: 'center',
        width,
      });
    });
    return () => {
      isCurrent = false;
    };
  }, [webClientId, width, isDark, onSignIn, credentialCount]);

  // A frame whose colour scheme differs from its parent's gets an opaque background.
  return <div ref={containerRef} style={{ minHeight: 44, colorScheme: 'light' }} />;
}

import { compact } from 'es-toolkit';
import { createIdTokenVerifier, type VerifyIdToken } from './id-token-verifier';
import type { ProviderSettings } from './provider-settings';

export interface GoogleProvider {
  verifyIdToken: VerifyIdToken;
}

/** Returns null if Google is not configured. */
export function createGoogleProvider(
  { GOOGLE_CLIENT_ID, GOOGLE_IOS_CLIENT_ID }: ProviderSettings,
  keySetUrl: string,
): GoogleProvider | null {
  if (!GOOGLE_CLIENT_ID) return null;
  return {
    verifyIdToken: createIdTokenVerifier({
      provider: 'google',
      keySetUrl,
      issuers: ['https://accounts.google.com', 'accounts.google.com'],
      audiences: compact([GOOGLE_CLIENT_ID, GOOGLE_IOS_CLIENT_ID]),
      // The `hd` claim marks a Google Workspace account.
      isEmailAuthority: (email, { hd }) => email.endsWith('@gmail.com') || Boolean(hd),
    }),
  };
}

import { APPLE_ISSUER, type AppleTokenClient, createAppleTokenClient } from './apple-token-client';
import { createIdTokenVerifier, type VerifyIdToken } from './id-token-verifier';
import type { ProviderSettings } from './provider-settings';

const APPLE_MAILBOX_PATTERN = /[@.](icloud|me|mac|privaterelay\.appleid)\.com$/;

export interface AppleProvider extends AppleTokenClient {
  verifyIdToken: VerifyIdToken;
}

/** Returns null if Apple is not configured. */
export function createAppleProvider(
  settings: ProviderSettings,
  baseUrl: string,
): AppleProvider | null {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: privateKey,
  } = settings;
  if (!clientId || !teamId || !keyId || !privateKey) return null;
  return {
    ...createAppleTokenClient({ baseUrl, clientId, teamId, keyId, privateKey }),
    verifyIdToken: createIdTokenVerifier({
      provider: 'apple',
      keySetUrl: `${baseUrl}/auth/keys`,
      issuers: [APPLE_ISSUER],
      audiences: [clientId],
      isEmailAuthority: (email) => APPLE_MAILBOX_PATTERN.test(email),
    }),
  };
}

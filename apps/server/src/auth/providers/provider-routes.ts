import {
  appleSignInRequestSchema,
  googleSignInRequestSchema,
  type IdTokenProof,
} from '@visa-timeline/core/api/auth';
import {
  createInvalidCredentialError,
  createProviderDisabledError,
  createProviderUnavailableError,
} from '@visa-timeline/core/api/auth-errors';
import type { ServerContext } from '../../context';
import type { RateLimit } from '../../http/rate-limiter';
import { defineRoute, type Route } from '../../http/route';
import { getNetworkAddress } from '../network-address';
import { startSession } from '../request-session';
import type { VerifiedIdToken, VerifyIdToken } from './id-token-verifier';
import { findOrCreateIdentityUser, recordTokenUse } from './identity-store';
import { encryptRefreshToken } from './refresh-tokens';

const TOKENS_PER_NETWORK: RateLimit = { name: 'id-token-ip', maxCount: 60, windowSeconds: 3600 };

async function redeemIdToken(
  { db, rateLimiter, getNow }: ServerContext,
  verifyIdToken: VerifyIdToken,
  proof: IdTokenProof,
  ipAddress: string,
): Promise<VerifiedIdToken> {
  await rateLimiter.consume(TOKENS_PER_NETWORK, getNetworkAddress(ipAddress));
  const token = await verifyIdToken(proof, getNow());
  if (!(await recordTokenUse(db, token))) throw createInvalidCredentialError(token.provider);
  return token;
}

export const providerRoutes: Route[] = [
  defineRoute({
    method: 'POST',
    url: '/v1/auth/google',
    summary: 'Exchange a Google ID token for a session',
    access: 'public',
    body: googleSignInRequestSchema,
    handle: async ({ body, request, reply }, context) => {
      const { google } = context.providers;
      if (!google) throw createProviderDisabledError('google');
      const token = await redeemIdToken(context, google.verifyIdToken, body, request.ip);
      return startSession(reply, context, body, (transaction) =>
        findOrCreateIdentityUser(transaction, token, null),
      );
    },
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/auth/apple',
    summary: 'Exchange an Apple ID token and authorisation code for a session',
    access: 'public',
    body: appleSignInRequestSchema,
    handle: async ({ body, request, reply }, context) => {
      const { apple } = context.providers;
      if (!apple) throw createProviderDisabledError('apple');
      const token = await redeemIdToken(context, apple.verifyIdToken, body, request.ip);
      // Apple requires a revocation on account deletion, which needs this refresh token.
      const refreshToken = await apple
        .fetchRefreshToken(body.authorizationCode, token.subject)
        .catch((cause: unknown) => {
          throw createProviderUnavailableError('apple', cause);
        });
      if (!refreshToken) throw createInvalidCredentialError('apple');
      const encryptedToken = await encryptRefreshToken(context.settings.SECRET, refreshToken);
      return startSession(reply, context, body, (transaction) =>
        findOrCreateIdentityUser(transaction, token, encryptedToken),
      );
    },
  }),
];

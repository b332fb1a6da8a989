import { createHash } from 'node:crypto';
import { emailSchema, type IdTokenProof, type Provider } from '@visa-timeline/core/api/auth';
import {
  createInvalidCredentialError,
  createProviderUnavailableError,
} from '@visa-timeline/core/api/auth-errors';
import { createRemoteJWKSet, errors, type JWTPayload, jwtVerify, type JWTVerifyGetKey } from 'jose';
import { computeSha256 } from '../hashing';

const CLOCK_TOLERANCE_SECONDS = 60;

interface VerifierOptions {
  provider: Provider;
  keySetUrl: string;
  issuers: string[];
  audiences: string[];
  /** Returns true if the provider hosts the mailbox of the verified address `email`. */
  isEmailAuthority: (email: string, claims: JWTPayload) => boolean;
}

export interface VerifiedIdToken {
  provider: Provider;
  subject: string;
  /** Null if the token has no verified address. */
  email: string | null;
  /** If false, `email` was verified once but may have another owner now. */
  isEmailAuthoritative: boolean;
  /** Equal for two uses of one nonce, or of one token that has no nonce. */
  replayKey: string;
  expiresAt: Date;
}

export type VerifyIdToken = (proof: IdTokenProof, now: Date) => Promise<VerifiedIdToken>;

/** Separates a key set that cannot be fetched (503) from a token that names no key in it (400). */
function createKeyResolver({ provider, keySetUrl }: VerifierOptions): JWTVerifyGetKey {
  const resolveKey = createRemoteJWKSet(new URL(keySetUrl));
  return (header, token) =>
    resolveKey(header, token).catch((error: unknown) => {
      const isTokenFault =
        error instanceof errors.JWKSNoMatchingKey ||
        error instanceof errors.JWKSMultipleMatchingKeys;
      throw isTokenFault ? error : createProviderUnavailableError(provider, error);
    });
}

function readVerifiedEmail(claims: JWTPayload): string | null {
  // Apple sends this claim as a boolean or as a string.
  const isVerified = claims.email_verified === true || claims.email_verified === 'true';
  const result = emailSchema.validate(claims.email);
  return isVerified && !result.error ? result.value : null;
}

function computeReplayKey({ idToken, nonce }: IdTokenProof): string {
  // The signature is excluded, because one signature has several base64url encodings.
  return computeSha256(nonce ?? idToken.slice(0, idToken.lastIndexOf('.')));
}

export function createIdTokenVerifier(options: VerifierOptions): VerifyIdToken {
  const { provider, issuers, audiences, isEmailAuthority } = options;
  const resolveKey = createKeyResolver(options);
  return async (proof, now) => {
    const { payload } = await jwtVerify<{ sub: string; exp: number }>(proof.idToken, resolveKey, {
      algorithms: ['RS256'],
      issuer: issuers,
      audience: audiences,
      requiredClaims: ['sub', 'exp'],
      currentDate: now,
      clockTolerance: CLOCK_TOLERANCE_SECONDS,
    }).catch((error: unknown) => {
      throw error instanceof errors.JOSEError ? createInvalidCredentialError(provider) : error;
    });

    // The token holds only the nonce's digest, so an intercepted token is not sufficient.
    const expectedNonce = proof.nonce && createHash('sha256').update(proof.nonce).digest('hex');
    if (payload.nonce !== expectedNonce) throw createInvalidCredentialError(provider);

    const email = readVerifiedEmail(payload);
    return {
      provider,
      subject: payload.sub,
      email,
      isEmailAuthoritative: email !== null && isEmailAuthority(email, payload),
      replayKey: computeReplayKey(proof),
      expiresAt: new Date((payload.exp + CLOCK_TOLERANCE_SECONDS) * 1000),
    };
  };
}

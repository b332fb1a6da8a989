import { createPrivateKey } from 'node:crypto';
import { decodeJwt, SignJWT } from 'jose';

export const APPLE_ISSUER = 'https://appleid.apple.com';

const EXCHANGE_TIMEOUT_MS = 8000;
// Account deletion waits for the revocation.
const REVOCATION_TIMEOUT_MS = 2500;

interface AppleClientOptions {
  baseUrl: string;
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
}

export interface AppleTokenClient {
  /** Resolves to null if Apple refuses the code, or issued it for another `subject`. */
  fetchRefreshToken: (authorizationCode: string, subject: string) => Promise<string | null>;
  revokeRefreshToken: (refreshToken: string) => Promise<void>;
}

class AppleResponseError extends Error {
  override readonly name = 'AppleResponseError';

  /** `code` is the OAuth error code, such as `invalid_client`. */
  constructor(readonly code: string) {
    super(`Apple answered with the error ${code}`);
  }
}

function signClientSecret(options: AppleClientOptions): Promise<string> {
  return new SignJWT()
    .setProtectedHeader({ alg: 'ES256', kid: options.keyId })
    .setIssuer(options.teamId)
    .setSubject(options.clientId)
    .setAudience(APPLE_ISSUER)
    .setIssuedAt()
    .setExpirationTime('5 minutes')
    .sign(createPrivateKey(options.privateKey));
}

export function createAppleTokenClient(options: AppleClientOptions): AppleTokenClient {
  async function postForm(
    path: string,
    fields: Record<string, string>,
    timeoutMs: number,
  ): Promise<Response> {
    const client = { client_id: options.clientId, client_secret: await signClientSecret(options) };
    const response = await fetch(`${options.baseUrl}${path}`, {
      method: 'POST',
      body: new URLSearchParams({ ...client, ...fields }),
      signal: AbortSignal.timeout(timeoutMs),
    });
    if (response.ok) return response;
    throw new AppleResponseError(((await response.json()) as { error: string }).error);
  }

  return {
    async fetchRefreshToken(code, subject) {
      try {
        const fields = { grant_type: 'authorization_code', code };
        const response = await postForm('/auth/token', fields, EXCHANGE_TIMEOUT_MS);
        const tokens = (await response.json()) as { id_token: string; refresh_token: string };
        // This ID token came directly from Apple over TLS, so its signature needs no check.
        return decodeJwt(tokens.id_token).sub === subject ? tokens.refresh_token : null;
      } catch (error) {
        if (error instanceof AppleResponseError && error.code === 'invalid_grant') return null;
        throw error;
      }
    },
    async revokeRefreshToken(token) {
      const fields = { token, token_type_hint: 'refresh_token' };
      await postForm('/auth/revoke', fields, REVOCATION_TIMEOUT_MS);
    },
  };
}

import { hkdfSync } from 'node:crypto';
import type { FastifyBaseLogger } from 'fastify';
import { compactDecrypt, CompactEncrypt } from 'jose';
import type { ServerContext } from '../../context';

const KEY_BYTE_COUNT = 32;

function deriveKey(secret: string): Uint8Array {
  return new Uint8Array(hkdfSync('sha256', secret, '', 'refresh-token', KEY_BYTE_COUNT));
}

export function encryptRefreshToken(secret: string, refreshToken: string): Promise<string> {
  return new CompactEncrypt(new TextEncoder().encode(refreshToken))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM' })
    .encrypt(deriveKey(secret));
}

/** Never rejects: the identities are already deleted, so a failure is only logged. */
export async function revokeRefreshTokens(
  { providers, settings }: Pick<ServerContext, 'providers' | 'settings'>,
  encryptedTokens: string[],
  logger: Pick<FastifyBaseLogger, 'warn'>,
): Promise<void> {
  const revocations = encryptedTokens.map(async (encryptedToken) => {
    try {
      const { plaintext } = await compactDecrypt(encryptedToken, deriveKey(settings.SECRET));
      await providers.apple?.revokeRefreshToken(new TextDecoder().decode(plaintext));
    } catch (error) {
      logger.warn({ err: error }, 'Apple token revocation failed');
    }
  });
  await Promise.all(revocations);
}

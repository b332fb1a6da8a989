import { createUnauthenticatedError } from '@visa-timeline/core/api/errors';
import { compact } from 'es-toolkit';
import type { FastifyBaseLogger } from 'fastify';
import { jsonArrayFrom } from 'kysely/helpers/postgres';
import { deleteAddressRecords } from '../auth/email-codes';
import { revokeRefreshTokens } from '../auth/providers/refresh-tokens';
import type { ServerContext } from '../context';
import { deleteRateLimits } from '../http/rate-limiter';

export async function deleteUser(
  context: Pick<ServerContext, 'db' | 'settings' | 'providers'>,
  userId: string,
  logger: Pick<FastifyBaseLogger, 'warn'>,
): Promise<void> {
  const { db, settings } = context;
  const refreshTokens = await db.transaction().execute(async (transaction) => {
    // This statement is first, because its trigger takes a lock that must precede all row locks.
    // Foreign keys cascade to the user's other rows; "returning" reads them before that.
    const { email, identities } = await transaction
      .deleteFrom('users')
      .where('id', '=', userId)
      .returning((builder) => [
        'email',
        jsonArrayFrom(
          builder
            .selectFrom('identities')
            .select('encryptedRefreshToken')
            .where('userId', '=', userId),
        ).as('identities'),
      ])
      .executeTakeFirstOrThrow(() => createUnauthenticatedError());
    await deleteRateLimits(transaction, settings.SECRET, userId);
    if (email !== null) await deleteAddressRecords(transaction, settings.SECRET, email);
    return compact(identities.map(({ encryptedRefreshToken }) => encryptedRefreshToken));
  });
  await revokeRefreshTokens(context, refreshTokens, logger);
}

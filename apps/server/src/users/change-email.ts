import { createEmailInUseError } from '@visa-timeline/core/api/auth-errors';
import type { FastifyRequest } from 'fastify';
import pg from 'pg';
import { deleteAddressRecords } from '../auth/email-codes';
import { deleteIdentities } from '../auth/providers/identity-store';
import { revokeRefreshTokens } from '../auth/providers/refresh-tokens';
import { endOtherSessions } from '../auth/request-session';
import type { ServerContext } from '../context';
import type { Database } from '../db/connection';
import { getUser, lockUser } from './user-store';

async function updateEmail(db: Database, userId: string, email: string): Promise<void> {
  try {
    await db.updateTable('users').set({ email }).where('id', '=', userId).execute();
  } catch (error) {
    const isInUse = error instanceof pg.DatabaseError && error.constraint === 'users_email_key';
    throw isInUse ? createEmailInUseError() : error;
  }
}

/** Sets a confirmed address, and removes every access that the old address gave. */
export async function changeEmail(
  context: ServerContext,
  request: FastifyRequest,
  userId: string,
  newEmail: string,
): Promise<void> {
  const refreshTokens = await context.db.transaction().execute(async (transaction) => {
    await lockUser(transaction, userId);
    const { email: oldEmail } = await getUser(transaction, userId);
    await updateEmail(transaction, userId, newEmail);
    await transaction.deleteFrom('signInCodes').where('userId', '=', userId).execute();
    await endOtherSessions(request, transaction, userId);
    if (oldEmail === null) return [];
    await deleteAddressRecords(transaction, context.settings.SECRET, oldEmail);
    return deleteIdentities(transaction, { userId, email: oldEmail });
  });
  await revokeRefreshTokens(context, refreshTokens, request.log);
}

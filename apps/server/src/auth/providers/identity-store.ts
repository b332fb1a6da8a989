import type { User } from '@visa-timeline/core/api/users';
import { compact } from 'es-toolkit';
import { sql } from 'kysely';
import type { Database } from '../../db/connection';
import { findOrCreateUser, getUser } from '../../users/user-store';
import type { VerifiedIdToken } from './id-token-verifier';

/** Returns false if the token or its nonce was used before. */
export async function recordTokenUse(
  db: Database,
  { replayKey, expiresAt }: VerifiedIdToken,
): Promise<boolean> {
  const inserted = await db
    .insertInto('usedIdTokens')
    .values({ replayKey, expiresAt: expiresAt.toISOString() })
    .onConflict((conflict) => conflict.doNothing())
    .returning('replayKey')
    .executeTakeFirst();
  return inserted !== undefined;
}

/** A new identity joins the account with its address only if that address is authoritative. */
export async function findOrCreateIdentityUser(
  transaction: Database,
  { provider, subject, email, isEmailAuthoritative }: VerifiedIdToken,
  encryptedRefreshToken: string | null,
): Promise<User> {
  // Without the lock, two concurrent first sign-ins would each create an account.
  await sql`select pg_advisory_xact_lock(hashtext(${provider}), hashtext(${subject}))`.execute(
    transaction,
  );
  const identity = await transaction
    .selectFrom('users')
    .innerJoin('identities', 'identities.userId', 'users.id')
    .select('userId')
    .where('provider', '=', provider)
    .where('subject', '=', subject)
    .forNoKeyUpdate()
    .executeTakeFirst();
  const user = identity
    ? await getUser(transaction, identity.userId)
    : await findOrCreateUser(transaction, isEmailAuthoritative ? email : null);

  await transaction
    .insertInto('identities')
    .values({ provider, subject, userId: user.id, email, encryptedRefreshToken })
    .onConflict((conflict) =>
      conflict.columns(['provider', 'subject']).doUpdateSet({ encryptedRefreshToken }),
    )
    .execute();
  return user;
}

/** Deletes the matching identities, and returns their encrypted refresh tokens for revocation. */
export async function deleteIdentities(
  db: Database,
  filter: { userId: string; email?: string },
): Promise<string[]> {
  const deleted = await db
    .deleteFrom('identities')
    .where((builder) => builder.and(filter))
    .returning('encryptedRefreshToken')
    .execute();
  return compact(deleted.map(({ encryptedRefreshToken }) => encryptedRefreshToken));
}

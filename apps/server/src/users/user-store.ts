import { createUnauthenticatedError } from '@visa-timeline/core/api/errors';
import type { User, UserPatch } from '@visa-timeline/core/api/users';
import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { Database } from '../db/connection';

const USER_COLUMNS = [
  'id',
  'email',
  'displayName',
  'isModerator',
  'acceptedDisclaimerAt',
  'createdAt',
] as const;

export function getUser(db: Database, userId: string): Promise<User> {
  return db
    .selectFrom('users')
    .select(USER_COLUMNS)
    .where('id', '=', userId)
    .executeTakeFirstOrThrow(() => createUnauthenticatedError());
}

/** Serialises the user's writes. Throws 401 if the account was deleted during the request. */
export async function lockUser(transaction: Database, userId: string): Promise<void> {
  await transaction
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forNoKeyUpdate()
    .executeTakeFirstOrThrow(() => createUnauthenticatedError());
}

/** An `email` of null always creates a user. */
export function findOrCreateUser(db: Database, email: string | null): Promise<User> {
  return (
    db
      .insertInto('users')
      .values({ email })
      // Unlike "do nothing", a no-op update returns the existing row.
      .onConflict((conflict) => conflict.column('email').doUpdateSet({ email }))
      .returning(USER_COLUMNS)
      .executeTakeFirstOrThrow()
  );
}

export async function updateUser(
  db: Database,
  userId: string,
  { displayName, acceptedDisclaimer }: UserPatch,
  now: Timestamp,
): Promise<User> {
  const query = db.updateTable('users').where('id', '=', userId);
  if (displayName !== undefined) await query.set({ displayName }).execute();
  if (acceptedDisclaimer) {
    await query
      .set({ acceptedDisclaimerAt: now })
      .where('acceptedDisclaimerAt', 'is', null)
      .execute();
  }
  return getUser(db, userId);
}

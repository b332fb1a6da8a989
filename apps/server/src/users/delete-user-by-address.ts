import { emailSchema } from '@visa-timeline/core/api/auth';
import { parseInput } from '@visa-timeline/core/api/validation';
import { createProviders } from '../auth/providers/providers';
import { type Database, withDatabase } from '../db/connection';
import { readSettings } from '../settings';
import { deleteUser } from './delete-user';

/** Prefers the account that has `email` to one with no address whose provider reported it. */
async function getUserId(db: Database, email: string): Promise<string> {
  const { id } = await db
    .selectFrom('users')
    .leftJoin('identities', 'identities.userId', 'users.id')
    .select('id')
    .where((builder) => builder.fn.coalesce('users.email', 'identities.email'), '=', email)
    .orderBy('users.email', (order) => order.nullsLast())
    .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}.`));
  return id;
}

export async function deleteUserByAddress(
  environment: NodeJS.ProcessEnv,
  address: string,
): Promise<void> {
  const email = parseInput(emailSchema, address);
  const settings = readSettings(environment);
  await withDatabase(settings.DATABASE_URL, async (db) => {
    const context = { db, settings, providers: createProviders(settings) };
    await deleteUser(context, await getUserId(db, email), console);
  });
}

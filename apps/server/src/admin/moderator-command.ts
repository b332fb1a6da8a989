import { Command } from 'commander';

async function setModerator(address: string, isModerator: boolean): Promise<void> {
  const { emailSchema } = await import('@visa-timeline/core/api/auth');
  const { parseInput } = await import('@visa-timeline/core/api/validation');
  const { readSettings } = await import('../settings');
  const { withDatabase } = await import('../db/connection');
  const { migrateDatabase } = await import('../db/migrate');
  const { findOrCreateUser } = await import('../users/user-store');

  const email = parseInput(emailSchema, address);
  const { DATABASE_URL } = readSettings(process.env, ['DATABASE_URL']);
  await withDatabase(DATABASE_URL, async (db) => {
    await migrateDatabase(db);
    if (isModerator) await findOrCreateUser(db, email);
    await db
      .updateTable('users')
      .set({ isModerator })
      .where('email', '=', email)
      .returning('id')
      .executeTakeFirstOrThrow(() => new Error(`No account has the address ${email}.`));
  });
  console.log(`${email} is ${isModerator ? 'now' : 'no longer'} a moderator.`);
}

export function createModeratorCommand(): Command {
  const command = new Command('moderator').description('Choose who moderates.');
  command
    .command('add')
    .description('Make an account a moderator, and create the account if it does not exist.')
    .argument('<email>')
    .action((email: string) => setModerator(email, true));
  command
    .command('remove')
    .description('Make a moderator an ordinary user.')
    .argument('<email>')
    .action((email: string) => setModerator(email, false));
  return command;
}

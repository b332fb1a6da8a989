import { type Migration, Migrator } from 'kysely/migration';
import type { Database } from './connection';
import * as accounts from './migrations/001-accounts';
import * as cases from './migrations/002-cases';
import * as imports from './migrations/003-imports';
import * as publishedTimes from './migrations/004-published-times';
import * as comments from './migrations/005-comments';
import * as identities from './migrations/006-identities';
import * as importMatching from './migrations/007-import-matching';
import * as deletedContent from './migrations/008-deleted-content';

const MIGRATIONS: Record<string, Migration> = {
  '001-accounts': accounts,
  '002-cases': cases,
  '003-imports': imports,
  '004-published-times': publishedTimes,
  '005-comments': comments,
  '006-identities': identities,
  '007-import-matching': importMatching,
  '008-deleted-content': deletedContent,
};

/** Safe to run from several processes at once: Kysely holds an advisory lock while it migrates. */
export async function migrateDatabase(db: Database): Promise<void> {
  const migrator = new Migrator({
    db,
    provider: { getMigrations: () => Promise.resolve(MIGRATIONS) },
  });
  const { error } = await migrator.migrateToLatest();
  if (error) throw new Error('Database migration failed', { cause: error });
}

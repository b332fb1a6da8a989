import type { CaseRecord } from '@visa-timeline/core/case/types';
import { insertCases } from '@visa-timeline/server/cases/case-store';
import type { Database } from '@visa-timeline/server/db/connection';
import { chunk } from 'es-toolkit';
import { getOwnerEmail } from './sample-accounts';

const USER_BATCH_SIZE = 5000;

/** Inserts `records`, and an account for each one that has an owner. */
export async function seedCases(db: Database, records: readonly CaseRecord[]): Promise<void> {
  const users = records.flatMap((record) =>
    record.ownerId
      ? [{ id: record.ownerId, email: getOwnerEmail(record), createdAt: record.createdAt }]
      : [],
  );
  await db.transaction().execute(async (transaction) => {
    for (const batch of chunk(users, USER_BATCH_SIZE)) {
      await transaction.insertInto('users').values(batch).execute();
    }
    await insertCases(transaction, records);
  });
}

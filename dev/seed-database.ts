import type { CaseRecord } from '@visa-timeline/core/case/types';
import { insertCases } from '@visa-timeline/server/cases/case-store';
import type { Database } from '@visa-timeline/server/db/connection';
import { chunk } from 'es-toolkit';

const USER_BATCH_SIZE = 5000;

/** Returns the address that signs in as the owner of a seeded case. */
export function getOwnerEmail({ labelNumber }: Pick<CaseRecord, 'labelNumber'>): string {
  return `applicant-${labelNumber}@example.com`;
}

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

import { withDatabase } from '@visa-timeline/server/db/connection';
import { migrateDatabase } from '@visa-timeline/server/db/migrate';
import { expect, test } from 'vitest';
import { createTestDatabase } from '../support/test-database';

test('concurrent migrations of an empty database run once', async () => {
  const { url, db } = await createTestDatabase('template0');
  await Promise.all([1, 2, 3, 4].map(() => withDatabase(url, migrateDatabase)));
  expect(await db.selectFrom('changeCounter').selectAll().execute()).toEqual([{ stamp: 0 }]);
});

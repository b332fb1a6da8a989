import { randomUUID } from 'node:crypto';
import { createDatabase, createPool } from '@visa-timeline/server/db/connection';
import { inject, onTestFinished } from 'vitest';
import { dropDatabase, ensureDatabase } from '../../dev/local-postgres';

/** Creates a migrated database that is dropped when the calling test ends. */
export async function createTestDatabase(templateName = inject('templateDatabaseName')) {
  const name = `visa_timeline_test_${randomUUID().slice(0, 8)}`;
  const url = await ensureDatabase(name, templateName);
  const pool = createPool(url);
  onTestFinished(async () => {
    await pool.end();
    await dropDatabase(name);
  });
  return { url, pool, db: createDatabase(pool) };
}

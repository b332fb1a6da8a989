import { randomUUID } from 'node:crypto';
import { withDatabase } from '@visa-timeline/server/db/connection';
import { migrateDatabase } from '@visa-timeline/server/db/migrate';
import { dropDatabase, ensureDatabase } from '../../dev/local-postgres';

/** Migrates one template database, which each test file clones. */
export default async function createTemplateDatabase(project) {
  const name = `visa_timeline_template_${randomUUID().slice(0, 8)}`;
  await withDatabase(await ensureDatabase(name), migrateDatabase);
  project.provide('templateDatabaseName', name);
  return () => dropDatabase(name);
}

import { randomUUID } from 'node:crypto';
import { test as baseTest } from '@playwright/test';
import { createDatabase, createPool } from '@visa-timeline/server/db/connection';
import { migrateDatabase } from '@visa-timeline/server/db/migrate';
import { dropDatabase, ensureDatabase } from '../../../dev/local-postgres';
import { startMailInbox } from '../../../dev/mail-inbox';
import { createSampleCases } from '../../../dev/sample-data';
import { seedCases } from '../../../dev/seed-database';
import { findFreePort, startServerProcess } from '../../support/server-process';

export const test = baseTest.extend({
  hasSampleCommunity: [false, { option: true }],

  /** The production server on a database and an SMTP inbox of the test's own. */
  backend: async ({ hasSampleCommunity }, provide) => {
    const databaseName = `visa_timeline_e2e_${randomUUID().slice(0, 8)}`;
    const DATABASE_URL = await ensureDatabase(databaseName);
    const pool = createPool(DATABASE_URL);
    const db = createDatabase(pool);
    if (hasSampleCommunity) {
      await migrateDatabase(db);
      await seedCases(db, createSampleCases());
    }
    const inbox = await startMailInbox();
    const settings = { DATABASE_URL, SMTP_URL: inbox.smtpUrl, PORT: await findFreePort() };
    let server = await startServerProcess(settings);

    async function restartServer() {
      await server.stop();
      server = await startServerProcess(settings);
    }

    await provide({
      url: server.url,
      settings,
      db,
      inbox,
      stopServer: () => server.stop(),
      restartServer,
    });
    await Promise.all([server.stop('SIGKILL'), inbox.close(), pool.end()]);
    await dropDatabase(databaseName);
  },

  baseURL: ({ backend }, provide) => provide(backend.url),
});

import fastifyHttpProxy from '@fastify/http-proxy';
import { createServer } from '@visa-timeline/server/create-server';
import { createPool, type Database, withDatabase } from '@visa-timeline/server/db/connection';
import { migrateDatabase } from '@visa-timeline/server/db/migrate';
import { createSmtpMailer } from '@visa-timeline/server/mail/mailer';
import { readSettings, type Settings } from '@visa-timeline/server/settings';
import type { FastifyInstance } from 'fastify';
import { LOCAL_SETTINGS } from './local-settings';
import { MODERATOR_EMAIL } from './sample-accounts';
import { simulateContent } from './sample-community/simulate-content';
import { createSampleCases, SAMPLE_NOTICE } from './sample-data';
import { seedContent } from './seed-content';
import { seedCases } from './seed-database';

async function seedEmptyDatabase(db: Database): Promise<void> {
  if (await db.selectFrom('users').select('id').limit(1).executeTakeFirst()) return;
  const records = createSampleCases();
  await seedCases(db, records);
  await seedContent(db, simulateContent(records, new Date()));
  await db.insertInto('users').values({ email: MODERATOR_EMAIL, isModerator: true }).execute();
}

/** Builds the real server, after filling an empty database with the sample community. */
export async function createSampleServer(settings: Settings): Promise<FastifyInstance> {
  await withDatabase(settings.DATABASE_URL, async (db) => {
    await migrateDatabase(db);
    await seedEmptyDatabase(db);
  });

  const pool = createPool(settings.DATABASE_URL);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await createServer(
    { settings, pool, mailer, notice: SAMPLE_NOTICE },
    { level: 'error' },
  );
  server.addHook('onClose', () => pool.end());
  return server;
}

/** Serves the API, and proxies the web app from `bundlerUrl`. */
export async function startDevServer(
  environment: NodeJS.ProcessEnv,
  bundlerUrl: string,
): Promise<FastifyInstance> {
  const settings = readSettings({ ...LOCAL_SETTINGS, ...environment });
  const server = await createSampleServer(settings);
  // One origin for the app and the API, as in production, keeps the session cookie first-party.
  await server.register(fastifyHttpProxy, {
    upstream: bundlerUrl,
    websocket: true,
    // The server has its own JSON parser, and Fastify refuses a second one.
    proxyPayloads: false,
    preHandler(_request, reply, done) {
      // The bundler's hot reload evaluates code, which the production policy forbids.
      reply.raw.removeHeader('content-security-policy');
      done();
    },
  });
  await server.listen({ port: settings.PORT, host: settings.HOST });
  return server;
}

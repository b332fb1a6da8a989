import closeWithGrace from 'close-with-grace';
import { createServer } from './create-server';
import { createPool, withDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { createLoggerOptions } from './http/logging';
import { serveWebApp } from './http/web-app';
import { createSmtpMailer } from './mail/mailer';
import { readSettings, SettingsError } from './settings';

const STATEMENT_TIMEOUT_MS = 10_000;

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  await withDatabase(settings.DATABASE_URL, migrateDatabase);

  const pool = createPool(settings.DATABASE_URL, { statement_timeout: STATEMENT_TIMEOUT_MS });
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await createServer(
    { settings, pool, mailer },
    createLoggerOptions(process.stdout),
  );
  await serveWebApp(server, settings.WEB_DIRECTORY);
  await server.listen({ port: settings.PORT, host: settings.HOST });

  closeWithGrace(async ({ err }) => {
    if (err) server.log.fatal({ err }, 'uncaught error');
    await server.close();
    await pool.end();
  });
}

await startServer().catch((error: unknown) => {
  console.error(error instanceof SettingsError ? error.message : error);
  process.exit(1);
});

import closeWithGrace from 'close-with-grace';
import { createServer } from './create-server';
import { createRequestPool, withDatabase } from './db/connection';
import { migrateDatabase } from './db/migrate';
import { createLoggerOptions } from './http/logging';
import { REQUEST_LIMITS } from './http/request-limits';
import { assertWebBuildExists, serveWebApp } from './http/web-app';
import { createSmtpMailer } from './mail/mailer';
import { readSettings } from './settings';
import { describeError } from './system/describe-error';
import { exitWithError } from './system/serialize-error';

const SHUTDOWN_TIMEOUT_MS = REQUEST_LIMITS.handlerTimeout + 3000;

async function startServer(): Promise<void> {
  const settings = readSettings(process.env);
  assertWebBuildExists(settings.WEB_DIRECTORY);
  await withDatabase(settings.DATABASE_URL, migrateDatabase);

  const pool = createRequestPool(settings.DATABASE_URL);
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await createServer(
    { settings, pool, mailer },
    createLoggerOptions(process.stdout),
  );
  await serveWebApp(server, settings.WEB_DIRECTORY);

  closeWithGrace({ delay: SHUTDOWN_TIMEOUT_MS, onSecondError: exitWithError }, async ({ err }) => {
    if (err) server.log.fatal({ err }, 'uncaught error');
    server.log.info('shutting down');
    // A connection with a request in progress would otherwise stay open after its response.
    server.server.keepAliveTimeout = 1;
    await server.close();
    await pool.end();
  });
  await server.listen({ port: settings.PORT, host: settings.HOST });
}

await startServer().catch((error: unknown) => {
  console.error(describeError(error));
  process.exit(1);
});

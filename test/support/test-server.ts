import { createSession } from '@visa-timeline/server/auth/session-store';
import { createServer } from '@visa-timeline/server/create-server';
import { createSmtpMailer } from '@visa-timeline/server/mail/mailer';
import { readSettings } from '@visa-timeline/server/settings';
import { findOrCreateUser } from '@visa-timeline/server/users/user-store';
import { onTestFinished } from 'vitest';
import { LOCAL_SETTINGS } from '../../dev/local-settings';
import { startMailInbox } from '../../dev/mail-inbox';
import { createTestDatabase } from './test-database';

export const PUBLIC_URL = 'https://tracker.example';

/** Starts the real server on its own database and SMTP inbox, until the calling test ends. */
export async function startTestServer({ environment = {}, logger = false, ...dependencies } = {}) {
  const { url, pool, db } = await createTestDatabase();
  const inbox = await startMailInbox();
  const settings = readSettings({
    ...LOCAL_SETTINGS,
    DATABASE_URL: url,
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL,
    ...environment,
  });
  let fixedNow = null;
  const getNow = () => fixedNow ?? new Date();
  const mailer = createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM);
  const server = await createServer({ settings, pool, mailer, getNow, ...dependencies }, logger);
  onTestFinished(() => Promise.all([server.close(), inbox.close()]));

  async function sendRequest(method, path, { body, token, headers, remoteAddress } = {}) {
    const authorization = token ? { authorization: `Bearer ${token}` } : {};
    const response = await server.inject({
      method,
      url: path,
      payload: body,
      headers: { ...authorization, ...headers },
      remoteAddress,
    });
    return {
      status: response.statusCode,
      headers: response.headers,
      body: response.body ? response.json() : undefined,
    };
  }

  /** Creates an account and a session directly, which is faster than signing in by e-mail. */
  async function createUser(email, { isModerator = false } = {}) {
    const { id } = await findOrCreateUser(db, email);
    await db.updateTable('users').set({ isModerator }).where('id', '=', id).execute();
    return { id, email, token: await createSession(db, id, getNow()) };
  }

  function setNow(timestamp) {
    fixedNow = new Date(timestamp);
  }

  return { server, settings, db, inbox, sendRequest, createUser, setNow };
}

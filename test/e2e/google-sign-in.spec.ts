import { fileURLToPath } from 'node:url';
import { expect } from '@playwright/test';
import { createProviders } from '@visa-timeline/server/auth/providers/providers';
import { createServer } from '@visa-timeline/server/create-server';
import { createPool } from '@visa-timeline/server/db/connection';
import { serveWebApp } from '@visa-timeline/server/http/web-app';
import { createSmtpMailer } from '@visa-timeline/server/mail/mailer';
import { readSettings } from '@visa-timeline/server/settings';
import { LOCAL_SETTINGS } from '../../dev/local-settings';
import { PROVIDER_SETTINGS, startLoopbackIssuer } from '../support/loopback-issuer';
import { findFreePort } from '../support/server-process';
import { expectText, openApp, pressControl, signIn } from './support/actions';
import { test as baseTest } from './support/fixtures';

const SCRIPT_URL = 'https://accounts.google.com/gsi/client';
const STAND_IN_PATH = fileURLToPath(new URL('support/google-script.js', import.meta.url));

const test = baseTest.extend({
  // A service worker's requests would bypass the interception of Google's script.
  serviceWorkers: 'block',

  /** Runs the server in this process, because no setting changes Google's key set URL. */
  google: async ({ backend, page }, provide) => {
    const issuer = await startLoopbackIssuer();
    const port = await findFreePort();
    const url = `http://localhost:${port}`;
    const settings = readSettings({
      ...LOCAL_SETTINGS,
      ...PROVIDER_SETTINGS,
      ...backend.settings,
      PUBLIC_URL: url,
    });
    const pool = createPool(settings.DATABASE_URL);
    const server = await createServer({
      settings,
      pool,
      mailer: createSmtpMailer(settings.SMTP_URL, settings.MAIL_FROM),
      providers: createProviders(settings, issuer.urls),
    });
    await serveWebApp(server, process.env.WEB_DIRECTORY);
    await server.listen({ host: '127.0.0.1', port });

    const claims = { email: 'applicant@gmail.com' };
    await page.route(SCRIPT_URL, (route) => route.fulfill({ path: STAND_IN_PATH }));
    await page.exposeFunction('signGoogleIdToken', (requested) =>
      issuer.signIdToken('google', { ...requested, ...claims }),
    );
    await provide({ url, claims });
    await page.close();
    server.server.closeAllConnections();
    await Promise.all([server.close(), issuer.close()]);
    await pool.end();
  },
});

test("Google's button starts a cookie session", async ({ page, google }) => {
  await openApp(page, google.url);
  await pressControl(page, 'Sign in with Google');
  await expectText(page, 'Case Details');
  const response = await page.goto(`${google.url}/v1/users/me`);
  expect(await response.json()).toMatchObject({ email: 'applicant@gmail.com' });
});

test('a refused token shows an inline error', async ({ page, google }) => {
  google.claims.aud = 'other.apps.googleusercontent.com';
  await openApp(page, google.url);
  await pressControl(page, 'Sign in with Google');
  await expect(page.getByRole('alert')).toHaveText(/couldn't confirm your Google sign-in/);
});

test("e-mail sign-in works when Google's script is blocked", async ({ page, backend, google }) => {
  await page.route(SCRIPT_URL, (route) => route.abort());
  await openApp(page, google.url);
  await signIn(page, backend, 'applicant@example.com');
  await expectText(page, 'Case Details');
});

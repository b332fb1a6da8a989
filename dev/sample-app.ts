import { randomUUID } from 'node:crypto';
import { chromium, type Page } from '@playwright/test';
import { addDays, toLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { assertWebBuildExists, serveWebApp } from '@visa-timeline/server/http/web-app';
import { readSettings } from '@visa-timeline/server/settings';
import { getLaunchOptions } from './chromium';
import { createSampleServer } from './dev-server';
import { dropDatabase, ensureDatabase, getDatabaseUrl } from './local-postgres';
import { LOCAL_SETTINGS } from './local-settings';
import { type MailInbox, startMailInbox } from './mail-inbox';

const APPLICANT_EMAIL = 'applicant@example.com';

export interface SampleApp {
  page: Page;
  inbox: MailInbox;
}

/** Runs `action` in Chromium at phone size, on the web build and a temporary sample community. */
export async function withSampleApp(action: (app: SampleApp) => Promise<void>): Promise<void> {
  const databaseName = `visa_timeline_sample_${randomUUID().slice(0, 8)}`;
  const inbox = await startMailInbox();
  const settings = readSettings({
    ...LOCAL_SETTINGS,
    WEB_DIRECTORY: process.env.WEB_DIRECTORY,
    DATABASE_URL: getDatabaseUrl(databaseName),
    SMTP_URL: inbox.smtpUrl,
    PUBLIC_URL: 'http://localhost',
  });
  assertWebBuildExists(settings.WEB_DIRECTORY);
  await ensureDatabase(databaseName);
  const server = await createSampleServer(settings);
  await serveWebApp(server, settings.WEB_DIRECTORY);
  const baseURL = await server.listen({ host: '127.0.0.1', port: 0 });
  const browser = await chromium.launch(getLaunchOptions());
  try {
    const page = await browser.newPage({
      baseURL,
      viewport: { width: 390, height: 844 },
      deviceScaleFactor: 2,
    });
    await action({ page, inbox });
  } finally {
    await browser.close();
    await Promise.all([server.close(), inbox.close()]);
    await dropDatabase(databaseName);
  }
}

/** Goes from the welcome screen to My Timeline, with a case lodged 268 days ago. */
export async function createSampleApplicant({ page, inbox }: SampleApp): Promise<void> {
  const pressButton = (name: string): Promise<void> =>
    page.getByRole('button', { name, exact: true }).click();
  const getDateDaysAgo = (dayCount: number): string => addDays(toLocalDate(new Date()), -dayCount);

  await pressButton('Accept');
  await page.getByLabel('E-mail address').fill(APPLICANT_EMAIL);
  await pressButton('Send code');
  await page.getByText('Check your e-mail').waitFor();
  await page
    .getByLabel('Code', { exact: true })
    .fill(inbox.getLatestMessage(APPLICANT_EMAIL).code ?? '');
  await pressButton('Paste my timeline');
  await page.getByLabel('Your forum signature or note').fill(
    `DE, 261313, NSW
     Nomination lodged ${getDateDaysAgo(273)}
     Visa lodged ${getDateDaysAgo(268)}
     Medicals ${getDateDaysAgo(250)}`,
  );
  await pressButton('Use this timeline');
  await page.getByRole('radio', { name: /^Anonymous/ }).click();
  await pressButton('Save');
  await page.getByText('All changes synced').waitFor();
  await page.getByText('Case saved').waitFor({ state: 'hidden' });
}

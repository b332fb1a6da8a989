import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import { getDateDaysAgo } from '../support/case-builders';
import {
  addMilestone,
  enterText,
  expectText,
  openApp,
  pressControl,
  requestCode,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';

const EMAIL = 'applicant@example.com';

test.use({ hasSampleCommunity: true, permissions: ['clipboard-read', 'clipboard-write'] });

async function pasteTimeline(page, backend) {
  await openApp(page);
  await signIn(page, backend, EMAIL);
  await pressControl(page, 'Paste my timeline');
  await expect(page.getByRole('textbox', { name: 'Your forum signature or note' })).toBeFocused();
  await page.keyboard.insertText(
    `186 DE | 261313 | NSW\nVisa lodged: ${getDateDaysAgo(200)}\nMedicals: ${getDateDaysAgo(180)}`,
  );
  await pressControl(page, 'Use this timeline');
  await pressControl(page, /^Anonymous/, 'radio');
  await pressControl(page, 'Save');
  await expectText(page, 'All changes synced');
}

test('a new user browses, signs in by link, records a case and keeps it after a restart', async ({
  page,
  backend,
}) => {
  await openApp(page);
  await pressControl(page, 'Browse');
  await expectText(page, /timelines · Recently updated/);

  await pressControl(page, 'My Timeline', 'tab');
  await pressControl(page, 'Sign in');
  await page.goto((await requestCode(page, backend, EMAIL)).link);

  await pressControl(page, 'Direct Entry', 'radio');
  await pressControl(page, /^Occupation/);
  await enterText(page, 'Search by title or ANZSCO code', '2613');
  await pressControl(page, /^Software Engineer/);
  await pressControl(page, 'NSW', 'radio');
  await enterText(page, 'Visa lodged', getDateDaysAgo(268));
  await pressControl(page, /^Anonymous/, 'radio');
  await pressControl(page, 'Save');
  await addMilestone(page, 'Nomination approved', getDateDaysAgo(10));
  await expectText(page, '258 days later · 10 days so far');
  await expectText(page, 'All changes synced');

  await pressControl(page, /ahead of you here/);
  await expectText(page, 'You · 268');
  await expectText(page, /P90 · \d+/);

  await backend.restartServer();
  await page.goto('/community');
  await pressControl(page, /268 days.*Nomination approved You/);
  await expectText(page, '258 days later · 10 days so far');
});

test('one paste and four taps lead from sign-in to a forecast', async ({ page, backend }) => {
  await pasteTimeline(page, backend);
  await expectText(page, '20 days later · 180 days so far');
  await expectText(page, /^Around /);
});

test('the link in shared text opens the timeline for a visitor', async ({
  page,
  backend,
  browser,
}) => {
  await pasteTimeline(page, backend);
  await pressControl(page, 'Share my timeline');
  await expectText(page, 'Copied');
  const sharedText = await page.evaluate(() => navigator.clipboard.readText());

  const visitorPage = await browser.newPage();
  await openApp(visitorPage, sharedText.split('\n').at(-1));
  await expectText(visitorPage, '20 days later · 180 days so far');
  await visitorPage.close();
});

test('a date to watch downloads as a calendar file', async ({ page, backend }) => {
  await pasteTimeline(page, backend);
  const download = page.waitForEvent('download');
  await pressControl(page, /^Add to calendar/);
  expect(await readFile(await (await download).path(), 'utf8')).toContain(
    'SUMMARY:186 visa: Health checks turn 12 months old',
  );
});

test('scrolling Community loads the next page', async ({ page }) => {
  await openApp(page, '/timelines?stream=TRT');
  const nextPage = page.waitForResponse(/stream=TRT.*cursor=/);
  await page.getByTestId('case-card').first().hover();
  await page.mouse.wheel(0, 3000);
  expect((await (await nextPage).json()).items).toHaveLength(20);
});

import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { createSampleCases } from '../../dev/sample-data';
import { seedContent } from '../../dev/seed-content';
import { seedCases } from '../../dev/seed-database';
import { buildCase, getDateDaysAgo } from '../support/case-builders';
import {
  addMilestone,
  enterText,
  expectText,
  openApp,
  pressControl,
  requestCode,
} from './support/actions';
import { auditPage } from './support/audit';
import { test } from './support/fixtures';
import { pressKeyOnControl, typeIntoField } from './support/keyboard';
import { openOwnCase } from './support/own-case';

const EMAIL = 'applicant@example.com';
const WIDE_TEXT = { visibility: 'public', nickname: 'W'.repeat(24), note: 'W'.repeat(280) };

test.use({ viewport: { width: 320, height: 568 } });

async function auditSheet(page, openerName, readyText) {
  await pressControl(page, openerName);
  await expect(page.getByRole('dialog')).toBeVisible();
  await auditPage(page, readyText);
  await pressControl(page, 'Close');
}

async function auditScreen(page, openerName, readyText) {
  await pressControl(page, openerName);
  await auditPage(page, readyText);
  await pressControl(page, 'Back');
}

test.describe('axe finds nothing, and no text overflows 320 points', () => {
  test('onboarding and broken links', async ({ page, backend }) => {
    await page.goto('/');
    await auditPage(page, 'Before you start');
    await auditScreen(page, 'Terms of use', 'What this is');
    await auditScreen(page, 'Privacy', 'What we store');
    await pressControl(page, 'Accept');
    await auditPage(page, 'Sign in or join');
    await page.goto('/verify#code=12345678');
    await auditPage(page, '12345678');
    await pressControl(page, 'Sign in on this device');
    await requestCode(page, backend, EMAIL);
    await auditPage(page, 'Check your e-mail');
    await page.goto('/missing');
    await auditPage(page, "There's nothing at this link");
    await page.goto(`/timeline/${randomUUID()}`);
    await auditPage(page, "You can't view this timeline");
  });

  test('a visitor in an empty community', async ({ page, context }) => {
    await openApp(page, '/community');
    await auditPage(page, 'No timelines yet');
    await pressControl(page, 'My Timeline', 'tab');
    await auditPage(page, 'Track your own application');
    await pressControl(page, 'Analytics', 'tab');
    await auditPage(page, 'No timelines to count yet');
    await context.setOffline(true);
    await pressControl(page, 'See the official times');
    await auditPage(page, "Couldn't load this");
  });

  test('My Timeline and its editors', async ({ page, backend }) => {
    const dates = { visa_lodged: '2025-03-01', further_info_requested: getDateDaysAgo(3) };
    await openOwnCase(page, backend, { ...WIDE_TEXT, dates });
    await auditPage(page, 'Not enough data');
    await pressControl(page, 'Edit case details');
    await auditPage(page, 'State or territory');
    await auditSheet(page, 'Paste my timeline', 'Your forum signature or note');
    await auditSheet(page, /^Occupation/, 'Accountant (General)');
    await auditSheet(page, 'Preview', 'What others will see');
    await auditSheet(page, 'Delete case', 'Delete this case?');
    await pressControl(page, 'Back');
    await addMilestone(page, 'Refused', '');
    await auditPage(page, 'Enter a date.');
    await pressControl(page, 'Today');
    await pressControl(page, 'Save');
    await auditPage(page, "We're sorry");
    await auditSheet(page, 'Start a new application', 'Export my data first');
  });

  test('Analytics', async ({ page, backend }) => {
    await seedCases(backend.db, createSampleCases());
    await backend.restartServer();
    await openApp(page, '/analytics');
    await auditPage(page, 'median days');
    await auditSheet(page, /^Stream/, 'Temporary Residence Transition');
    await page
      .getByRole('button', { name: /^\w{3} \d{4} \d+ of/ })
      .first()
      .click();
    await auditPage(page, 'All timelines');
    await auditScreen(page, /^All timelines/, /timelines · /);
    await pressControl(page, 'Place In Line', 'tab');
    await enterText(page, 'Visa lodged', getDateDaysAgo(300));
    await auditPage(page, /^P90/);
    await auditSheet(page, 'See these cases', 'Granted later');
    await auditSheet(page, /^All open cases/, 'by current status');
    await auditScreen(page, 'How it works', 'Its track record here');
  });

  test('Community and comments', async ({ page, backend }) => {
    const other = buildCase({ ...WIDE_TEXT, occupationCode: '351311' });
    await seedCases(backend.db, [other]);
    await openOwnCase(page, backend, WIDE_TEXT);
    await pressControl(page, 'Community', 'tab');
    await auditPage(page, '2 timelines');
    await auditSheet(page, 'Filters', 'Year of visa lodgement');
    await pressControl(page, /^Chef/);
    await auditSheet(page, 'Report nickname or notes', 'Send report');
    await enterText(page, 'Add a comment', 'W'.repeat(1000));
    await pressControl(page, 'Post');
    await auditPage(page, 'Be kind');
    await pressControl(page, 'Accept and post');
    await pressControl(page, /^Show actions/);
    await auditPage(page, 'Compared with yours');
  });

  test('Settings', async ({ page, backend }) => {
    await openOwnCase(page, backend);
    await pressControl(page, 'Settings', 'tab');
    await auditPage(page, 'Export my data');
    await auditScreen(page, /^Change e-mail/, 'New e-mail address');
    await auditScreen(page, /^Visibility/, 'Who can see your timeline?');
    await auditScreen(page, 'Community rules', 'Be kind');
    await auditScreen(page, 'Blocked people', "You haven't blocked anyone");
    await auditScreen(page, 'Delete account', 'What is deleted');
  });

  test('moderation', async ({ page, backend }) => {
    const author = buildCase(WIDE_TEXT);
    await seedCases(backend.db, [author]);
    const { ownerId } = await openOwnCase(page, backend, { isModerator: true });
    await seedContent(backend.db, {
      importedCases: [buildCase({ source: 'imported' })],
      reports: [{ caseId: author.id, reporterId: ownerId, reason: 'Spam' }],
    });
    await page.goto('/moderation');
    await auditPage(page, '1 report');
    await auditScreen(page, 'Review', '1 timeline to verify');
    await auditScreen(page, 'Hidden text', 'can be restored');
    await pressControl(page, 'Stop posting');
    await pressControl(page, 'Stop this author');
    await expectText(page, 'Author stopped from posting');
    await auditScreen(page, 'Stopped authors', 'Allow posting');
    await auditScreen(page, 'Action log', 'Stopped an author');
    await pressControl(page, 'Published times');
    await auditPage(page, 'Not entered');
    await auditScreen(page, /^Direct Entry/, 'Months for 50%');
  });
});

test.describe('with the keyboard only', () => {
  test('a new user signs in, saves a case and adds a milestone', async ({ page, backend }) => {
    await page.goto('/');
    await pressKeyOnControl(page, 'Enter', 'Accept');
    await typeIntoField(page, 'E-mail address', EMAIL);
    await page.keyboard.press('Enter');
    await expectText(page, 'Check your e-mail');
    await typeIntoField(page, 'Code', (await backend.inbox.getLatestMessage(EMAIL)).code);

    await pressKeyOnControl(page, 'Space', 'Direct Entry', 'radio');
    await pressKeyOnControl(page, 'Space', /^Occupation/);
    await expect(page.getByRole('textbox', { name: /^Search/ })).toBeFocused();
    await page.keyboard.type('261313');
    await expect(page.getByRole('dialog').getByRole('button')).toHaveCount(2);
    await pressKeyOnControl(page, 'Enter', /^Software Engineer/);
    await pressKeyOnControl(page, 'Enter', 'NSW', 'radio');
    await typeIntoField(page, 'Visa lodged', getDateDaysAgo(100));
    await pressKeyOnControl(page, 'Space', /^Anonymous/, 'radio');
    await pressKeyOnControl(page, 'Enter', 'Save');

    await pressKeyOnControl(page, 'Enter', 'Add milestone');
    await pressKeyOnControl(page, 'Space', 'Health checks', 'radio');
    await typeIntoField(page, 'Date', getDateDaysAgo(10));
    await pressKeyOnControl(page, 'Space', 'Save');
    await expectText(page, '90 days later · 10 days so far');
  });

  test('Escape returns the focus from a sheet with a text field, every time', async ({ page }) => {
    await openApp(page, '/analytics');
    for (let openCount = 0; openCount < 2; openCount++) {
      await pressKeyOnControl(page, 'Enter', /^Occupation/);
      await expect(page.getByRole('dialog').getByRole('textbox')).toBeFocused();
      await page.keyboard.press('Escape');
      await expect(page.getByRole('button', { name: /^Occupation/ })).toBeFocused();
    }
  });

  test('Back returns the focus to the control that opened the screen', async ({ page }) => {
    await openApp(page, '/settings');
    await pressKeyOnControl(page, 'Enter', 'Privacy');
    await pressKeyOnControl(page, 'Enter', 'Back');
    await expect(page.getByRole('button', { name: 'Privacy' })).toBeFocused();
  });

  test('Tab follows the order of a long list', async ({ page, backend }) => {
    const records = Array.from({ length: 20 }, (_, index) =>
      buildCase({ dates: { visa_lodged: getDateDaysAgo(index + 10) } }),
    );
    await seedCases(backend.db, records);
    await openApp(page, '/timelines?sort=lodged');
    await page.getByTestId('case-card').first().focus();
    for (const { labelNumber } of records.slice(1)) {
      const card = page.getByRole('button', { name: `#${labelNumber}` });
      await card.waitFor();
      await page.keyboard.press('Tab');
      await expect(card).toBeFocused();
    }
  });
});

import { randomUUID } from 'node:crypto';
import { expect } from '@playwright/test';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { seedContent } from '../../dev/seed-content';
import { seedCases } from '../../dev/seed-database';
import { buildCase } from '../support/case-builders';
import { enterText, expectText, openApp, pressControl, signIn } from './support/actions';
import { test } from './support/fixtures';

const GRANTED_DATES = { visa_lodged: '2025-03-01', visa_granted: '2025-12-01' };
const thread = buildCase({ dates: GRANTED_DATES });
const [moderatorCase, authorCase, ...reporterCases] = Array.from({ length: 5 }, () => buildCase());

test.beforeEach(async ({ backend: { db } }) => {
  await seedCases(db, [thread, moderatorCase, authorCase, ...reporterCases]);
  await db
    .updateTable('users')
    .set({ isModerator: true })
    .where('id', '=', moderatorCase.ownerId)
    .execute();
});

async function signInAsOwner(page, backend, record) {
  await openApp(page);
  await signIn(page, backend, getOwnerEmail(record));
}

async function openModerationQueue(page) {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Moderation Queue');
}

test('acceptance 7: an imported grant counts only after a moderator verifies it', async ({
  page,
  backend,
}) => {
  await seedContent(backend.db, {
    importedCases: [buildCase({ dates: GRANTED_DATES, source: 'imported' })],
  });
  await signInAsOwner(page, backend, moderatorCase);
  await pressControl(page, 'Analytics', 'tab');
  await expect(page.getByLabel('1 grant', { exact: true })).toBeVisible();

  await openModerationQueue(page);
  await pressControl(page, 'Verify all');
  await pressControl(page, 'Verify import');
  await expectText(page, '0 of 1 unverified');
  await pressControl(page, 'Back');
  await pressControl(page, 'Analytics', 'tab');
  await expect(page.getByLabel('2 grants', { exact: true })).toBeVisible();
});

test('acceptance 11: a third report hides a comment and puts it in the Moderation Queue', async ({
  page,
  browser,
  backend,
}) => {
  const comment = {
    id: randomUUID(),
    caseId: thread.id,
    authorId: authorCase.ownerId,
    body: 'Visas for sale',
    createdAt: thread.createdAt,
  };
  const reports = reporterCases
    .slice(0, 2)
    .map(({ ownerId }) => ({ commentId: comment.id, reporterId: ownerId, reason: 'Spam' }));
  await seedContent(backend.db, { comments: [comment], reports });
  await signInAsOwner(page, backend, reporterCases[2]);
  await page.goto(`/timeline/${thread.id}`);
  await pressControl(page, /^Show actions/);
  await pressControl(page, 'Report');
  await pressControl(page, 'Spam or advertising', 'radio');
  await pressControl(page, 'Send report');
  await expectText(page, 'No comments yet');

  const moderatorPage = await browser.newPage({ baseURL: backend.url });
  await signInAsOwner(moderatorPage, backend, moderatorCase);
  await openModerationQueue(moderatorPage);
  await expectText(moderatorPage, 'Visas for sale');
  await expectText(moderatorPage, '3 reports');
  await moderatorPage.close();
});

test('markup in a comment is shown as text', async ({ page, backend }) => {
  const body = '<b>Any news?</b> <img src="x">';
  await signInAsOwner(page, backend, authorCase);
  await page.goto(`/timeline/${thread.id}`);
  await enterText(page, 'Add a comment', body);
  await pressControl(page, 'Post');
  await pressControl(page, 'Accept and post');
  await expectText(page, '1 comment');
  await expect(page.getByText(body, { exact: true })).toBeInViewport();
});

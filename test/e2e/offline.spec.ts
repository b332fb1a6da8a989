import { expect } from '@playwright/test';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { seedCases } from '../../dev/seed-database';
import { buildCase } from '../support/case-builders';
import { addMilestone, expectText, openApp, pressControl, signIn } from './support/actions';
import { test } from './support/fixtures';
import { cutNetwork, restoreNetwork, waitForServiceWorker } from './support/offline';

const CASE = buildCase({ dates: { visa_lodged: '2025-03-01' }, note: 'Lodged by my agent' });

test.use({ timezoneId: 'Australia/Sydney', serviceWorkers: 'allow' });

test.beforeEach(async ({ page, backend }) => {
  await seedCases(backend.db, [CASE]);
  await openApp(page);
  await signIn(page, backend, getOwnerEmail(CASE));
  await expectText(page, 'All changes synced');
  await waitForServiceWorker(page);
});

async function openSecondTab(context) {
  const tab = await context.newPage();
  await tab.goto('/');
  await expectText(tab, 'All changes synced');
  return tab;
}

function selectRows({ db }, table) {
  return db.selectFrom(table).selectAll().execute();
}

async function signOut(page) {
  await pressControl(page, 'Settings', 'tab');
  await pressControl(page, 'Sign out');
  await expectText(page, 'Sign in');
}

test('acceptance 12: an offline milestone survives a reload and syncs on reconnect', async ({
  page,
  context,
  backend,
}) => {
  await cutNetwork(context, backend);
  await addMilestone(page, 'Biometrics', '1/4/25');
  const pendingRow = page.getByRole('button', { name: /^Biometrics.*Pending/ });
  await expect(pendingRow).toBeVisible();
  await page.waitForURL('/');
  await page.reload();
  await expect(pendingRow).toBeVisible();
  expect(await selectRows(backend, 'milestones')).toHaveLength(1);

  await restoreNetwork(context, backend);
  await expectText(page, 'All changes synced');
  expect(await selectRows(backend, 'cases')).toMatchObject([
    { currentStage: 'biometrics', revision: 2 },
  ]);
});

test('two tabs neither lose nor double an edit', async ({ page, context, backend }) => {
  const tabs = [page, await openSecondTab(context)];
  await cutNetwork(context, backend);
  await Promise.all([
    addMilestone(tabs[0], 'Health checks', '1/4/25'),
    addMilestone(tabs[1], 'Biometrics', '2/4/25'),
  ]);
  for (const tab of tabs) await expectText(tab, '2 changes waiting to sync');

  await restoreNetwork(context, backend);
  for (const tab of tabs) await expectText(tab, 'All changes synced');
  expect(await selectRows(backend, 'milestones')).toHaveLength(3);
  expect(await selectRows(backend, 'cases')).toMatchObject([{ revision: 3 }]);
});

test('signing out in one tab clears the other', async ({ page, context }) => {
  const secondTab = await openSecondTab(context);
  await signOut(page);
  await expectText(secondTab, 'Track your own application');
  await expect(secondTab.getByText('Lodged by my agent')).toHaveCount(0);
});

test('an offline sign-out ends the session and its cookie on reconnect', async ({
  page,
  context,
  backend,
}) => {
  await cutNetwork(context, backend);
  await signOut(page);
  await restoreNetwork(context, backend);
  await expect.poll(() => context.cookies()).toEqual([]);
  expect(await selectRows(backend, 'sessions')).toEqual([]);
});

test('day counts roll over at local midnight', async ({ page }) => {
  await page.clock.install({ time: '2025-03-11T23:00:00+11:00' });
  await page.reload();
  await expectText(page, '10 days so far');
  await page.clock.fastForward('01:00:00');
  await expectText(page, '11 days so far');
});

import { readFile } from 'node:fs/promises';
import { expect } from '@playwright/test';
import {
  enterText,
  expectText,
  openApp,
  pressControl,
  requestCode,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';

const EMAIL = 'applicant@example.com';

function listRows({ db }, table) {
  return db.selectFrom(table).selectAll().execute();
}

async function readStoredValues(context) {
  const { origins } = await context.storageState({ indexedDB: true });
  const stores = origins.flatMap(({ indexedDB }) => indexedDB).flatMap(({ stores }) => stores);
  return stores.flatMap(({ records }) => records.map(({ value }) => value)).join();
}

test('a new user goes from an empty database through sign-in, a case and export to deletion', async ({
  page,
  context,
  backend,
}) => {
  await openApp(page);
  await signIn(page, backend, EMAIL);
  await pressControl(page, 'Paste my timeline');
  await enterText(
    page,
    'Your forum signature or note',
    '186 DE | 261313 | NSW\nVisa lodged: 2025-03-01',
  );
  await pressControl(page, 'Use this timeline');
  await pressControl(page, /^Anonymous/, 'radio');
  await pressControl(page, 'Save');

  await pressControl(page, 'Settings', 'tab');
  const download = page.waitForEvent('download');
  await pressControl(page, 'Export my data');
  const exported = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(exported).toMatchObject({
    user: { email: EMAIL, acceptedDisclaimerAt: expect.any(String) },
    case: { occupationCode: '261313', milestones: [{ stage: 'visa_lodged', date: '2025-03-01' }] },
  });

  const tracePattern = new RegExp([EMAIL, exported.user.id, exported.case.id].join('|'));
  expect(await readStoredValues(context)).toMatch(tracePattern);
  await pressControl(page, 'Delete account');
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await expectText(page, 'Your account is deleted');

  for (const table of ['users', 'sessions', 'cases'])
    expect(await listRows(backend, table)).toEqual([]);
  expect(await context.cookies()).toEqual([]);
  await expect.poll(() => readStoredValues(context)).not.toMatch(tracePattern);
});

test('the public page leads through the e-mailed link to deletion', async ({ page, backend }) => {
  await backend.db.insertInto('users').values({ email: EMAIL }).execute();
  await page.goto('/delete-account');
  await pressControl(page, 'Sign in to continue');
  await pressControl(page, 'Accept');
  await page.goto((await requestCode(page, backend, EMAIL)).link);
  await pressControl(page, 'Delete my account');
  await pressControl(page, 'Delete for good');
  await expectText(page, 'Your account is deleted');
  expect(await listRows(backend, 'users')).toEqual([]);
});

test('a change of address is confirmed by the code sent to the new one', async ({
  page,
  backend,
}) => {
  await openApp(page);
  await signIn(page, backend, 'applicant@employer.example');
  await page.goto('/settings');
  await pressControl(page, /^Change e-mail address/);
  await enterText(page, 'New e-mail address', EMAIL);
  await pressControl(page, 'Send code');
  await expectText(page, 'Enter the code that we sent');
  await enterText(page, 'Code', backend.inbox.getLatestMessage(EMAIL).code);
  await expectText(page, 'E-mail address saved');
  expect(await listRows(backend, 'users')).toMatchObject([{ email: EMAIL }]);
});

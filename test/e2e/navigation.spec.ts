import { expect } from '@playwright/test';
import { seedCases } from '../../dev/seed-database';
import { buildCase } from '../support/case-builders';
import { enterText, expectText, openApp, pressControl } from './support/actions';
import { test } from './support/fixtures';
import { openOwnCase } from './support/own-case';

test.use({ permissions: ['clipboard-read', 'clipboard-write'] });

test('the document title follows the screen', async ({ page }) => {
  await openApp(page, '/settings');
  await pressControl(page, 'Privacy');
  await expect(page).toHaveTitle('Privacy · Visa Timeline Tracker');
  await page.goBack();
  await expect(page).toHaveTitle('Settings · Visa Timeline Tracker');
});

test('a reload stays on Place In Line', async ({ page }) => {
  await openApp(page, '/analytics');
  await pressControl(page, 'Place In Line', 'tab');
  await page.waitForURL(/tab=place-in-line/);
  await page.reload();
  await expectText(page, 'See where a case would stand');
});

test("the browser's Back asks before discarding input", async ({ page, backend }) => {
  await openOwnCase(page, backend);
  await pressControl(page, 'Add milestone');
  await enterText(page, 'Note (optional)', 'Booked for Tuesday');
  await page.goBack();
  await pressControl(page, 'Keep editing');
  await expect(page.getByRole('textbox', { name: 'Note' })).toHaveValue('Booked for Tuesday');
});

test("the browser's Back closes a confirmation with its screen", async ({ page, backend }) => {
  await openOwnCase(page, backend);
  await pressControl(page, 'Edit case details');
  await pressControl(page, 'Delete case');
  await expect(page.getByRole('dialog')).toBeVisible();
  await page.goBack();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a link to a filtered list opens it for a visitor', async ({ page, backend, browser }) => {
  await seedCases(backend.db, [buildCase({ state: 'TAS' }), buildCase()]);
  await openApp(page, '/community');
  await pressControl(page, 'Filters');
  await pressControl(page, 'TAS', 'radio');
  await pressControl(page, 'Show timelines');
  await pressControl(page, 'Share a link');
  await expectText(page, 'Copied');
  const link = await page.evaluate(() => navigator.clipboard.readText());

  const visitorPage = await browser.newPage();
  await openApp(visitorPage, link);
  await expect(visitorPage.getByTestId('case-card')).toHaveText([/TAS/]);
  await visitorPage.close();
});

test('every card follows repeated changes of the colour scheme', async ({ page, backend }) => {
  await seedCases(backend.db, [buildCase(), buildCase(), buildCase()]);
  await openApp(page, '/community');
  const cards = page.getByTestId('case-card');
  await cards.first().waitFor();
  const listCardColors = () =>
    cards.evaluateAll((elements) => [
      ...new Set(elements.map((card) => getComputedStyle(card).backgroundColor)),
    ]);
  const expectedColors = { dark: 'rgb(25, 33, 44)', light: 'rgb(255, 255, 255)' };
  for (const colorScheme of ['dark', 'light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    await expect.poll(listCardColors).toEqual([expectedColors[colorScheme]]);
  }
});

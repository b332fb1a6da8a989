import type { Page } from '@playwright/test';
import { createSampleApplicant, withSampleApp } from './sample-app';

// The chart engine draws asynchronously and has no completion event.
const RENDER_DELAY_MS = 3000;

async function captureScreen(
  page: Page,
  name: string,
  expectedText: string | RegExp,
): Promise<void> {
  await page.getByText(expectedText).first().waitFor();
  await page.waitForTimeout(RENDER_DELAY_MS);
  await page.screenshot({ path: `docs/screenshots/${name}.png` });
}

await withSampleApp(async (app) => {
  const { page } = app;
  const openTab = (name: string): Promise<void> => page.getByRole('tab', { name }).click();

  await page.goto('/');
  await createSampleApplicant(app);
  await captureScreen(page, 'my-timeline', /^Likely/);
  await openTab('Community');
  await captureScreen(page, 'community', 'Recently updated');
  await openTab('Analytics');
  await openTab('Place In Line');
  await captureScreen(page, 'place-in-line', 'Your estimate');
  await page.emulateMedia({ colorScheme: 'dark' });
  await openTab('Overview');
  await captureScreen(page, 'overview', 'median days');
});

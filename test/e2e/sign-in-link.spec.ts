import { expect } from '@playwright/test';
import { expectText, openApp, pressControl, requestCode } from './support/actions';
import { test } from './support/fixtures';

test('a mail scanner that opens the link gets no session and consumes nothing', async ({
  page,
  backend,
  browser,
}) => {
  await openApp(page);
  const { link, code } = await requestCode(page, backend, 'applicant@example.com');

  for (let visitCount = 0; visitCount < 2; visitCount++) {
    const scannerPage = await browser.newPage();
    await scannerPage.goto(link);
    await expectText(scannerPage, code);
    await pressControl(scannerPage, 'Open the app');
    await scannerPage.close();
  }
  await page.goto(link);

  await expectText(page, 'Case Details');
  expect(await backend.db.selectFrom('sessions').selectAll().execute()).toHaveLength(1);
});

import { expect } from '@playwright/test';
import {
  addMilestone,
  enterText,
  expectText,
  openApp,
  pressControl,
  signIn,
} from './support/actions';
import { test } from './support/fixtures';
import { openOwnCase } from './support/own-case';

for (const [title, reducedMotion, expectedCount] of [
  ['a grant shows confetti', 'no-preference', 1],
  ['a grant shows no confetti under reduced motion', 'reduce', 0],
]) {
  test(title, async ({ page, backend }) => {
    await page.emulateMedia({ reducedMotion });
    // The animation reads Date.now(), so a fixed time keeps it from ending.
    await page.clock.setFixedTime(new Date());
    await openOwnCase(page, backend);
    await addMilestone(page, 'Visa granted', '1/12/25');
    await expectText(page, 'Congratulations');
    await expect(page.getByTestId('confetti')).toHaveCount(expectedCount);
  });
}

test('a toast leaves the comment composer uncovered', async ({ page, context, backend }) => {
  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await openOwnCase(page, backend);
  await pressControl(page, /^Comments on your timeline/);
  const composerBox = await page.getByText('Add a comment').boundingBox();
  await pressControl(page, 'Share a link');
  const toastBox = await page.getByText('Copied').boundingBox();
  expect(toastBox.y + toastBox.height).toBeLessThan(composerBox.y);
});

test('Save scrolls to a missing answer', async ({ page, backend }) => {
  await openApp(page);
  await signIn(page, backend, 'applicant@example.com');
  await pressControl(page, 'Paste my timeline');
  await enterText(page, 'Your forum signature or note', '186 DE | 261313 | NSW');
  await pressControl(page, 'Use this timeline');
  await pressControl(page, 'Save');
  await expect(page.getByText('Choose who can see your timeline.')).toBeInViewport();
});

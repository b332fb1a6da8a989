import AxeBuilder from '@axe-core/playwright';
import { expect } from '@playwright/test';

/** Runs in the page. Returns each text that crosses an edge of the viewport or of its parent. */
function findOverflowingText() {
  const isInHorizontalScroller = (element) =>
    element !== null &&
    (getComputedStyle(element).overflowX === 'auto' ||
      isInHorizontalScroller(element.parentElement));
  return [...document.querySelectorAll('[dir=auto]')]
    .filter((element) => element.checkVisibility() && !isInHorizontalScroller(element))
    .filter((element) => {
      const { left, right } = element.getBoundingClientRect();
      const maxRight = Math.min(innerWidth, element.parentElement.getBoundingClientRect().right);
      return left < -1 || right > maxRight + 1;
    })
    .map((element) => element.textContent);
}

/** Waits for `readyText`, then checks the page for overflow, and with axe in light and dark. */
export async function auditPage(page, readyText) {
  await expect(page.getByText(readyText).filter({ visible: true }).first()).toBeVisible();
  await expect(page.getByRole('progressbar').filter({ visible: true })).not.toBeInViewport();
  for (const colorScheme of ['light', 'dark']) {
    await page.emulateMedia({ colorScheme });
    // A sheet or toast has too little contrast while it fades, so the check is retried.
    await expect(async () => {
      const { violations } = await new AxeBuilder({ page }).setLegacyMode().analyze();
      expect(violations.map(({ id, nodes }) => `${id}: ${nodes[0].html}`)).toEqual([]);
    }, `${readyText} (${colorScheme})`).toPass({ timeout: 30_000 });
  }
  await expect.poll(() => page.evaluate(findOverflowingText), `${readyText}`).toEqual([]);
}

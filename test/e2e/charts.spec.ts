import { chromium, expect } from '@playwright/test';
import { getLaunchOptions } from '../../dev/chromium';
import { expectText, openApp, pressControl } from './support/actions';
import { test } from './support/fixtures';

test.use({ hasSampleCommunity: true });

async function countColors(locator) {
  const base64 = (await locator.screenshot()).toString('base64');
  return locator.page().evaluate(async (source) => {
    const image = Object.assign(new Image(), { src: `data:image/png;base64,${source}` });
    await image.decode();
    const context = new OffscreenCanvas(image.width, image.height).getContext('2d');
    context.drawImage(image, 0, 0);
    return new Set(
      new Uint32Array(context.getImageData(0, 0, image.width, image.height).data.buffer),
    ).size;
  }, base64);
}

test('the histogram draws its bars', async ({ page }) => {
  await openApp(page, '/analytics');
  await expect.poll(() => countColors(page.locator('canvas'))).toBeGreaterThan(2);
});

test('a Backlog bar leads through its popup to a list of the same length', async ({ page }) => {
  await openApp(page, '/analytics');
  await pressControl(page, 'Place In Line', 'tab');
  await expect(page.locator('canvas')).toHaveCount(2);
  await page
    .getByRole('button', { name: /^\w{3} \d{4}: \d\d+ waiting$/ })
    .last()
    .click();
  const status = page.getByRole('button', { name: /^Visa lodged: \d+$/ });
  const [count] = (await status.getAttribute('aria-label')).match(/\d+/);
  await status.click();
  await expectText(page, new RegExp(`^${count} timelines? ·`));
});

test('the figures show as a list without WebGL', async ({ baseURL }) => {
  const browser = await chromium.launch(getLaunchOptions({ hasWebGl: false }));
  const page = await browser.newPage({ baseURL });
  await openApp(page, '/analytics');
  await expectText(page, 'median days');
  await expectText(page, /^\d+ to \d+ days$/);
  await browser.close();
});

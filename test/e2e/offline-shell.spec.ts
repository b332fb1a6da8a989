import { cp, readFile, rm, writeFile } from 'node:fs/promises';
import { join } from 'node:path';
import { expect } from '@playwright/test';
import { expectText, openApp, pressControl } from './support/actions';
import { test } from './support/fixtures';
import { cutNetwork, waitForServiceWorker } from './support/offline';

test.use({ serviceWorkers: 'allow' });

test.beforeEach(async ({ page }) => {
  await openApp(page, '/community');
  await expectText(page, 'No timelines yet');
  await waitForServiceWorker(page);
});

function listCachedPaths(page) {
  return page.evaluate(async () => {
    const openCaches = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(openCaches.map((cache) => cache.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
}

test('routes that were never visited open offline', async ({ page, context, backend }) => {
  await cutNetwork(context, backend);
  await page.goto('/settings');
  await expectText(page, 'Official information');
  await pressControl(page, 'My Timeline', 'tab');
  await expectText(page, 'Track your own application');
});

test('the service worker stores neither API responses nor the unused chart engine', async ({
  page,
}) => {
  const paths = await listCachedPaths(page);
  expect(paths).toContain('/index.html');
  expect(paths.filter((path) => /^\/v1\/|\.wasm$/.test(path))).toEqual([]);
});

test('a reload after a deploy gets the new page', async ({ page, backend }, testInfo) => {
  const directory = testInfo.outputPath('next-release');
  const indexPath = join(directory, 'index.html');
  await cp(process.env.WEB_DIRECTORY, directory, {
    recursive: true,
    filter: (path) => !/index\.html\./.test(path),
  });
  const html = await readFile(indexPath, 'utf8');
  await writeFile(indexPath, html.replace('<body>', '<body data-release="next">'));
  backend.settings.WEB_DIRECTORY = directory;
  await backend.restartServer();
  await page.goto('/');
  await expect(page.locator('body')).toHaveAttribute('data-release', 'next');
  await rm(directory, { recursive: true });
});

test('the browser finds the app installable', async ({ page, context }) => {
  const devTools = await context.newCDPSession(page);
  const manifest = await devTools.send('Page.getAppManifest');
  expect(manifest.errors).toEqual([]);
  const { display, icons } = JSON.parse(manifest.data);
  expect(display).toBe('standalone');
  for (const { src } of icons) await expect(await page.request.get(src)).toBeOK();
  const { installabilityErrors } = await devTools.send('Page.getInstallabilityErrors');
  // Every Playwright context is incognito.
  expect(installabilityErrors.filter(({ errorId }) => errorId !== 'in-incognito')).toEqual([]);
});

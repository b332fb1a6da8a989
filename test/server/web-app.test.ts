import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { brotliDecompressSync, gunzipSync } from 'node:zlib';
import { serveWebApp } from '@visa-timeline/server/http/web-app';
import { mapKeys } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { REPOSITORY_ROOT } from '../support/server-process';
import { createTemporaryDirectory } from '../support/temporary-directory';
import { startTestServer } from '../support/test-server';

const HASH = '0123456789abcdef0123456789abcdef';
const BUNDLE_PATH = `/_expo/static/js/web/index-${HASH}.js`;
const FILES = {
  '/index.html': '<title>Tracker</title>',
  '/service-worker.js': 'self.skipWaiting();',
  '/canvaskit.wasm': 'module '.repeat(1000),
  [BUNDLE_PATH]: 'start();'.repeat(1000),
};

let server, directory;
beforeEach(async () => {
  // A release directory is often named after its commit, which must not pass for a content hash.
  directory = join(createTemporaryDirectory(mapKeys(FILES, (_, path) => HASH + path)), HASH);
  ({ server } = await startTestServer());
  await serveWebApp(server, directory);
});

function compressWebBuild() {
  const script = 'apps/server/src/system/compress-web-build.ts';
  const env = { ...process.env, WEB_DIRECTORY: directory };
  execFileSync(process.execPath, ['--import', 'tsx', script], { cwd: REPOSITORY_ROOT, env });
}

test.for([
  ['br', 'br', brotliDecompressSync],
  ['gzip', 'gz', gunzipSync],
])("a client that accepts %s gets the build's copy", async ([encoding, extension, decompress]) => {
  compressWebBuild();
  const headers = { 'accept-encoding': encoding };
  const response = await server.inject({ url: '/canvaskit.wasm', headers });

  expect(response.headers).toMatchObject({
    'content-encoding': encoding,
    'content-type': 'application/wasm',
    vary: expect.stringMatching(/accept-encoding/i),
  });
  expect(response.rawPayload).toEqual(readFileSync(`${directory}/canvaskit.wasm.${extension}`));
  expect(String(decompress(response.rawPayload))).toBe(FILES['/canvaskit.wasm']);
});

test('a file with a content hash in its name is cached for a year', async () => {
  const { headers } = await server.inject(BUNDLE_PATH);
  expect(headers['cache-control']).toBe('public, max-age=31536000, immutable');
});

test.for(['/', '/community', '/service-worker.js', '/canvaskit.wasm'])(
  '%s is revalidated on each use',
  async (url) => {
    const { headers } = await server.inject(url);
    const revalidation = await server.inject({ url, headers: { 'if-none-match': headers.etag } });

    expect(headers['cache-control']).toBe('no-cache');
    expect(revalidation.statusCode).toBe(304);
  },
);

test.for(['/privacy', '/timeline/1', '/timelines?title=a.b'])('%s is the app', async (url) => {
  expect((await server.inject(url)).body).toBe(FILES['/index.html']);
});

test.for(['/_expo/static/js/web/old.js', '/v1/unknown', '/.well-known/unknown'])(
  '%s is a 404, not the app',
  async (url) => {
    expect((await server.inject(url)).json()).toMatchObject({ error: { code: 'not_found' } });
  },
);

test.for(['/', '/v1/config', '/v1/unknown'])('%s has the security headers', async (url) => {
  expect((await server.inject(url)).headers).toMatchObject({
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'strict-transport-security': expect.stringContaining('max-age'),
    'x-content-type-options': 'nosniff',
    'x-frame-options': 'SAMEORIGIN',
  });
});

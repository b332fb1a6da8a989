import { join } from 'node:path';
import { generateSW } from 'workbox-build';

// Usage: node build-service-worker.mjs DIRECTORY, on the output of `expo export`.
// Workbox copies the source text of the functions below, so they cannot use this file's variables.

const outputDirectory = process.argv[2];

/** A page comes from the server when it answers, so a reload always gets the latest release. */
const pageRoute = {
  urlPattern: ({ request, url }) =>
    request.mode === 'navigate' && !/^\/(v1\/|health$)/.test(url.pathname),
  handler: 'NetworkOnly',
  options: {
    precacheFallback: { fallbackURL: '/index.html' },
    plugins: [
      {
        requestWillFetch: async ({ request }) => {
          const timeoutMs = 3000;
          return new Request(request, { signal: AbortSignal.timeout(timeoutMs) });
        },
        fetchDidSucceed: async ({ response }) => {
          if (response.status >= 500) throw new Error(`The server answered ${response.status}`);
          return response;
        },
      },
    ],
  },
};

/** The chart engine is 8 MB, so it is stored only once a chart has needed it. */
const chartEngineRoute = {
  urlPattern: ({ url }) => url.pathname.endsWith('.wasm'),
  handler: 'NetworkFirst',
  options: { cacheName: 'chart-engine' },
};

const { count, size, warnings } = await generateSW({
  swDest: join(outputDirectory, 'service-worker.js'),
  globDirectory: outputDirectory,
  globPatterns: ['**/*.{html,js,css,ttf,woff2,png,ico,webmanifest}'],
  // The default skips node_modules, which is in the path of every exported font.
  globIgnores: [],
  dontCacheBustURLsMatching: /[0-9a-f]{32}/,
  maximumFileSizeToCacheInBytes: 6 * 1024 * 1024,
  // Leaves "/" to `pageRoute`.
  directoryIndex: '',
  runtimeCaching: [pageRoute, chartEngineRoute],
  clientsClaim: true,
  // An open tab of the previous release still needs its lazy routes, which the server has dropped.
  skipWaiting: false,
  inlineWorkboxRuntime: true,
  sourcemap: false,
});
// A warning means that a file was left out, which would break its route offline.
if (warnings.length > 0) throw new Error(warnings.join('\n'));
console.log(`service-worker.js precaches ${count} files, ${size} bytes`);

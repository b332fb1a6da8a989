import { existsSync } from 'node:fs';
import { basename, join } from 'node:path';
import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createNotFoundError } from './error-handler';

// Expo puts a content hash in the name of every bundle and asset.
const HASHED_FILE_PATTERN = /[0-9a-f]{32}/;
// No path of the app's pages is under /v1 or contains a full stop.
const NON_PAGE_URL_PATTERN = /^\/v1\/|^[^?]*\./;

export function assertWebBuildExists(directory: string): void {
  if (!existsSync(join(directory, 'index.html'))) {
    throw new Error(
      `There is no web build in ${directory}. Run "npm run build", or set WEB_DIRECTORY.`,
    );
  }
}

/** Serves the web build in `directory`, and its index page for every path that the app routes. */
export async function serveWebApp(server: FastifyInstance, directory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: directory,
    wildcard: false,
    preCompressed: true,
    globIgnore: ['**/*.{br,gz}'],
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.header(
        'cache-control',
        HASHED_FILE_PATTERN.test(basename(path))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache',
      );
    },
  });
  server.get('/*', (request, reply) => {
    if (NON_PAGE_URL_PATTERN.test(request.url)) throw createNotFoundError();
    return reply.sendFile('index.html');
  });
}

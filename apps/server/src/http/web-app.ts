import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';
import { createNotFoundError } from './error-handler';

// Expo puts a content hash in the name of every bundle and asset.
const HASHED_FILE_PATTERN = /[0-9a-f]{32}/;

/** Serves the web build in `directory`, and its index page for every path that the app routes. */
export async function serveWebApp(server: FastifyInstance, directory: string): Promise<void> {
  await server.register(fastifyStatic, {
    root: directory,
    wildcard: false,
    cacheControl: false,
    setHeaders: (reply, path) => {
      reply.header(
        'cache-control',
        HASHED_FILE_PATTERN.test(path) ? 'public, max-age=31536000, immutable' : 'no-cache',
      );
    },
  });
  server.get('/*', (request, reply) => {
    const isPageRequest =
      request.headers.accept?.includes('text/html') && !request.url.startsWith('/v1/');
    if (!isPageRequest) throw createNotFoundError();
    return reply.sendFile('index.html');
  });
}

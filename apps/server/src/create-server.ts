import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyHelmet from '@fastify/helmet';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { createContext, type ServerDependencies } from './context';
import { createNotFoundError, handleError } from './http/error-handler';
import { registerRoutes } from './http/register-routes';
import { ROUTES } from './routes';
import { registerStatsHooks } from './stats/stats-sources';

const MAX_BODY_BYTES = 256 * 1024;

/** Builds the API server. The caller adds the web app, listens, and closes the pool. */
export async function createServer(
  dependencies: ServerDependencies,
  logger: FastifyServerOptions['logger'] = false,
): Promise<FastifyInstance> {
  const context = createContext(dependencies);
  const server = fastify({
    logger,
    bodyLimit: MAX_BODY_BYTES,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: handleError,
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request, reply) => handleError(createNotFoundError(), request, reply));

  await server.register(fastifyHelmet, {
    contentSecurityPolicy: {
      directives: {
        // The chart engine is WebAssembly.
        scriptSrc: ["'self'", "'wasm-unsafe-eval'"],
        upgradeInsecureRequests: context.settings.PUBLIC_URL.startsWith('https:') ? [] : null,
      },
    },
  });
  await server.register(fastifyCookie);
  await server.register(fastifyCompress, { globalDecompression: false });
  await registerRoutes(server, ROUTES, context);
  registerStatsHooks(server, context);
  return server;
}

import fastifyCompress from '@fastify/compress';
import fastifyCookie from '@fastify/cookie';
import fastifyHelmet from '@fastify/helmet';
import fastify, { type FastifyInstance, type FastifyServerOptions } from 'fastify';
import { createContext, type ServerDependencies } from './context';
import { createNotFoundError, handleError } from './http/error-handler';
import { allowEmptyJsonBody } from './http/json-body';
import { PrivateLogController } from './http/logging';
import { registerRoutes } from './http/register-routes';
import { limitBodyDepth, limitRequestRate, REQUEST_LIMITS } from './http/request-limits';
import { createHelmetOptions } from './http/security-headers';
import { ROUTES } from './routes';
import { registerStatsHooks } from './stats/stats-sources';
import { scheduleCleanup } from './system/expired-rows';

/** Builds the API server. The caller adds the web app, listens, and closes the pool. */
export async function createServer(
  dependencies: ServerDependencies,
  logger: FastifyServerOptions['logger'] = false,
): Promise<FastifyInstance> {
  const context = createContext(dependencies);
  const server = fastify({
    logger,
    logController: new PrivateLogController(),
    ...REQUEST_LIMITS,
    trustProxy: context.settings.TRUST_PROXY,
    frameworkErrors: handleError,
  });
  server.setErrorHandler(handleError);
  server.setNotFoundHandler((request, reply) => handleError(createNotFoundError(), request, reply));

  await server.register(fastifyHelmet, createHelmetOptions(context.settings));
  await server.register(fastifyCookie);
  await server.register(fastifyCompress, { globalDecompression: false });
  limitRequestRate(server, context.settings.REQUESTS_PER_MINUTE);
  limitBodyDepth(server);
  allowEmptyJsonBody(server);
  await registerRoutes(server, ROUTES, context);
  registerStatsHooks(server, context);
  scheduleCleanup(server, context);
  return server;
}

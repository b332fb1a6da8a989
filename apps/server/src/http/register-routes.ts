import fastifySwagger from '@fastify/swagger';
import type { FastifyInstance, FastifySchema } from 'fastify';
import type Joi from 'joi';
import type { ServerContext } from '../context';
import { API_COMPRESSION } from './compression';
import type { Route } from './route';

declare module 'fastify' {
  interface FastifyContextConfig {
    route?: Route;
  }
}

function toJsonSchema(schema: Joi.Schema | undefined): unknown {
  return schema?.['~standard'].jsonSchema.input({ target: 'draft-2020-12' });
}

function describeRoute(route: Route | undefined): FastifySchema {
  if (!route) return { hide: true };
  const needsSession = route.access === 'user' || route.access === 'moderator';
  return {
    summary: route.summary,
    security: needsSession ? [{ session: [] }] : [],
    params: toJsonSchema(route.params),
    querystring: toJsonSchema(route.query),
    body: toJsonSchema(route.body),
  };
}

/** Registers `routes` and serves their OpenAPI description. */
export async function registerRoutes(
  server: FastifyInstance,
  routes: readonly Route[],
  context: ServerContext,
): Promise<void> {
  await server.register(fastifySwagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Visa Timeline Tracker API', version: '1' },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
    },
    transform: ({ url, route }) => ({ url, schema: describeRoute(route.config?.route) }),
  });

  for (const route of routes) {
    server.route({
      method: route.method,
      url: route.url,
      config: { route },
      compress: API_COMPRESSION,
      async handler(request, reply) {
        reply.header('cache-control', 'no-store');
        const body = await route.run(request, reply, context);
        return reply.code(body === undefined ? 204 : 200).send(body);
      },
    });
  }
}

import type { Viewer } from '@visa-timeline/core/access/case-access';
import { parseInput } from '@visa-timeline/core/api/validation';
import type { FastifyReply, FastifyRequest } from 'fastify';
import type Joi from 'joi';
import type { ServerContext } from '../context';
import { type AccessLevel, authorizeRequest } from './authorize';

type ViewerFor<Access> = Access extends 'user' | 'moderator' ? Viewer : Viewer | null;

interface RouteInput<Access, Params, Query, Body> {
  viewer: ViewerFor<Access>;
  params: Params;
  query: Query;
  body: Body;
  request: FastifyRequest;
  reply: FastifyReply;
}

interface RouteDescription<
  Access = AccessLevel,
  Params = unknown,
  Query = unknown,
  Body = unknown,
> {
  method: 'GET' | 'POST' | 'PUT' | 'PATCH' | 'DELETE';
  url: string;
  summary: string;
  /** Required, so that no route is open by omission. */
  access: Access;
  params?: Joi.ObjectSchema<Params>;
  query?: Joi.ObjectSchema<Query>;
  body?: Joi.ObjectSchema<Body>;
}

interface RouteDefinition<Access, Params, Query, Body> extends RouteDescription<
  Access,
  Params,
  Query,
  Body
> {
  /** Returns the response body, or undefined for a 204. */
  handle: (input: RouteInput<Access, Params, Query, Body>, context: ServerContext) => unknown;
}

export interface Route extends RouteDescription {
  run: (request: FastifyRequest, reply: FastifyReply, context: ServerContext) => Promise<unknown>;
}

function parseRequestPart<T>(schema: Joi.ObjectSchema<T> | undefined, input: unknown): T {
  return schema ? parseInput(schema, input ?? {}) : (undefined as T);
}

/** Wraps `handle` so that it runs only on an authorised request with validated input. */
export function defineRoute<
  Access extends AccessLevel,
  Params = undefined,
  Query = undefined,
  Body = undefined,
>({ handle, ...description }: RouteDefinition<Access, Params, Query, Body>): Route {
  return {
    ...description,
    async run(request, reply, context) {
      const viewer = (await authorizeRequest(
        description.access,
        reply,
        context,
      )) as ViewerFor<Access>;
      const params = parseRequestPart(description.params, request.params);
      const query = parseRequestPart(description.query, request.query);
      const body = parseRequestPart(description.body, request.body);
      return handle({ viewer, params, query, body, request, reply }, context);
    },
  };
}

import type { AppConfig } from '@visa-timeline/core/api/config';
import { sql } from 'kysely';
import { createDatabaseUnavailableError } from '../db/database-errors';
import { defineRoute, type Route } from '../http/route';

export const systemRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/health',
    summary: 'Check the server and its database',
    access: 'public',
    handle: async (_input, { db }) => {
      await sql`select 1`.execute(db).catch((cause: unknown) => {
        throw createDatabaseUnavailableError(cause);
      });
      return { status: 'ok', database: 'ok' };
    },
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/config',
    summary: "Get the server's public settings",
    access: 'public',
    handle: (_input, { settings, notice, providers }): AppConfig => ({
      contactEmail: settings.CONTACT_EMAIL,
      publicUrl: settings.PUBLIC_URL,
      notice,
      googleClientId: settings.GOOGLE_CLIENT_ID ?? null,
      hasAppleSignIn: providers.apple !== null,
    }),
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/openapi.json',
    summary: 'Get the OpenAPI description of this API',
    access: 'public',
    handle: ({ request }) => request.server.swagger(),
  }),
];

import fastify from 'fastify';
import { expect, onTestFinished, test } from 'vitest';
import { startDevServer } from '../../dev/dev-server';
import { SAMPLE_NOTICE } from '../../dev/sample-data';
import { createTestDatabase } from '../support/test-database';

test('the development server serves the API and the bundler on one origin', async () => {
  const { url } = await createTestDatabase('template0');
  const bundler = fastify().get('/community', () => 'bundled page');
  const bundlerUrl = await bundler.listen({ host: '127.0.0.1', port: 0 });
  const environment = {
    DATABASE_URL: url,
    SMTP_URL: 'smtp://127.0.0.1',
    PUBLIC_URL: 'http://localhost',
    HOST: '127.0.0.1',
    PORT: '0',
  };
  const server = await startDevServer(environment, bundlerUrl);
  onTestFinished(() => Promise.all([server.close(), bundler.close()]));

  expect((await server.inject('/v1/config')).json().notice).toBe(SAMPLE_NOTICE);
  expect((await server.inject('/community')).body).toBe('bundled page');
});

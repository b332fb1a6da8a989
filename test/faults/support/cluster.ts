import pg from 'pg';
import { onTestFinished, vi } from 'vitest';
import { startMailInbox } from '../../../dev/mail-inbox';
import { startServerProcess } from '../../support/server-process';
import { createTemporaryDirectory } from '../../support/temporary-directory';
import { createTestDatabase } from '../../support/test-database';
import { startFaultProxy } from './fault-proxy';

/** Repeats `getValue` until its result is truthy, and returns that result. */
export function waitUntil(getValue) {
  return vi.waitUntil(getValue, { timeout: 50_000, interval: 50 });
}

async function startDatabaseProxy(databaseUrl) {
  // The client resolves the PG* variables, and does not connect.
  const { host, port } = new pg.Client(databaseUrl);
  const isUnixSocket = host.startsWith('/');
  const proxy = await startFaultProxy(
    isUnixSocket ? { path: `${host}/.s.PGSQL.${port}` } : { host, port },
  );
  const url = new URL(databaseUrl);
  url.searchParams.set('host', '127.0.0.1');
  url.searchParams.set('port', proxy.port);
  return { ...proxy, url: url.href };
}

async function sendRequest(url, method, { body, token, headers } = {}) {
  const response = await fetch(url, {
    method,
    body: body && JSON.stringify(body),
    headers: {
      ...(body && { 'content-type': 'application/json' }),
      ...(token && { authorization: `Bearer ${token}` }),
      ...headers,
    },
  });
  return { status: response.status, body: response.status === 204 ? null : await response.json() };
}

/** Starts production server processes that reach one database and one inbox through proxies. */
export async function startCluster({ serverCount = 2, settings = {} } = {}) {
  const { url, pool, db } = await createTestDatabase();
  const inbox = await startMailInbox();
  onTestFinished(() => inbox.close());
  const databaseProxy = await startDatabaseProxy(url);
  const mailProxy = await startFaultProxy({ host: '127.0.0.1', port: new URL(inbox.smtpUrl).port });
  const webDirectory = createTemporaryDirectory({ 'index.html': '' });

  async function startServer() {
    const server = await startServerProcess({
      DATABASE_URL: databaseProxy.url,
      SMTP_URL: `smtp://127.0.0.1:${mailProxy.port}`,
      PUBLIC_URL: 'https://tracker.example',
      PORT: 0,
      WEB_DIRECTORY: webDirectory,
      ...settings,
    });
    onTestFinished(() => server.stop('SIGKILL'));
    return {
      ...server,
      sendRequest: (method, path, options) => sendRequest(server.url + path, method, options),
    };
  }

  const servers = await Promise.all(Array.from({ length: serverCount }, startServer));
  return { servers, startServer, pool, db, inbox, databaseProxy, mailProxy };
}

import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { createApplicant } from './support/applicant';
import { startCluster, waitUntil } from './support/cluster';

// More than the connections in a server's database pool.
const STALLED_REQUEST_COUNT = 15;

let cluster, server;
beforeEach(async () => {
  cluster = await startCluster({ serverCount: 1 });
  [server] = cluster.servers;
  cluster.mailProxy.stallConnections();
});

function requestCode(email) {
  return server.sendRequest('POST', '/v1/auth/email', { body: { email } });
}

test('a stalled mail server times out with "try again", and trying again works', async () => {
  const response = await requestCode('applicant@example.com');
  cluster.mailProxy.restoreForwarding();
  const retry = await requestCode('applicant@example.com');

  expect(response).toEqual({
    status: 503,
    body: { error: { code: 'mail_failed', message: expect.stringContaining('Try again') } },
  });
  expect(retry.status).toBe(200);
  expect(cluster.inbox.messages).toHaveLength(1);
});

test('sign-ins that wait for the mail server do not block an edit', async () => {
  const applicant = await createApplicant(cluster);
  const signIns = range(STALLED_REQUEST_COUNT).map((index) => requestCode(`a${index}@example.com`));
  await waitUntil(() => cluster.mailProxy.getConnectionCount() === STALLED_REQUEST_COUNT);

  const edit = applicant.sendEdit(server, applicant.buildNoteEdit());
  const firstResponse = await Promise.race([edit, ...signIns]);
  cluster.mailProxy.cutConnections();
  await Promise.all(signIns);

  expect(firstResponse.body.case.revision).toBe(2);
});

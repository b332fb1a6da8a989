import { expect, test } from 'vitest';
import { createApplicant } from './support/applicant';
import { startCluster } from './support/cluster';
import { PAUSE_POINTS, pauseWrite } from './support/pause-write';

const UNAVAILABLE = { status: 503, body: { error: { code: 'database_unavailable' } } };

/** Sends each server a request for each way in which routes reach the database. */
function sendRequests({ servers }, applicant) {
  return Promise.all(
    servers.flatMap((server) => [
      server.sendRequest('GET', '/health'),
      server.sendRequest('GET', '/v1/cases'),
      server.sendRequest('GET', '/v1/stats/DE/261313'),
      server.sendRequest('GET', `/v1/cases/${applicant.caseId}`),
      server.sendRequest('POST', '/v1/auth/email', { body: { email: 'applicant@example.com' } }),
      applicant.sendEdit(server, applicant.buildNoteEdit()),
    ]),
  );
}

test('both servers answer 503 while the database is unreachable, and recover unaided', async () => {
  const cluster = await startCluster();
  const applicant = await createApplicant(cluster);

  cluster.databaseProxy.cutConnections();
  for (const response of await sendRequests(cluster, applicant)) {
    expect(response).toMatchObject(UNAVAILABLE);
  }

  cluster.databaseProxy.restoreForwarding();
  for (const { status } of await sendRequests(cluster, applicant)) expect(status).toBe(200);
});

test.for(Object.keys(PAUSE_POINTS))(
  'an edit whose connection is cut at %s gets a 503, and applies once when it is retried',
  async (pausePoint) => {
    const cluster = await startCluster({ serverCount: 1 });
    const [server] = cluster.servers;
    const applicant = await createApplicant(cluster);
    const edit = applicant.buildNoteEdit('Saved once');

    const response = await pauseWrite(cluster, pausePoint, {
      startWrite: () => applicant.sendEdit(server, edit),
      whilePaused: () => cluster.databaseProxy.cutConnections(),
    });
    cluster.databaseProxy.restoreForwarding();
    await applicant.deliverEdit(() => server, edit);

    expect(response).toMatchObject(UNAVAILABLE);
    expect(await applicant.getStoredCase()).toEqual({ revision: 2, note: 'Saved once' });
  },
);

test('a connection that dies silently mid-write times out and releases its locks', async () => {
  const cluster = await startCluster({ serverCount: 1 });
  const [server] = cluster.servers;
  const applicant = await createApplicant(cluster);
  const edit = applicant.buildNoteEdit('Saved once');

  const response = await pauseWrite(cluster, 'beforeCommit', {
    startWrite: () => applicant.sendEdit(server, edit),
    whilePaused: () => cluster.databaseProxy.stallConnections(),
  });
  cluster.databaseProxy.restoreForwarding();
  await applicant.deliverEdit(() => server, edit);

  expect(response).toMatchObject(UNAVAILABLE);
  expect(await applicant.getStoredCase()).toEqual({ revision: 2, note: 'Saved once' });
});

test('an edit that waits too long for a lock gets a 503 and changes nothing', async () => {
  const cluster = await startCluster({ serverCount: 1 });
  const applicant = await createApplicant(cluster);

  const response = await pauseWrite(cluster, 'beforeCommit', {
    startWrite: () => applicant.sendEdit(cluster.servers[0], applicant.buildNoteEdit()),
    whilePaused: (pendingResponse) => pendingResponse,
  });

  expect(response).toMatchObject(UNAVAILABLE);
  expect(await applicant.getStoredCase()).toEqual({ revision: 1, note: null });
});

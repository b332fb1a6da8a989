import { range } from 'es-toolkit';
import { expect, test } from 'vitest';
import { createApplicant } from './support/applicant';
import { startCluster, waitUntil } from './support/cluster';

const WRITER_COUNT = 6;
const EDIT_COUNT = 20;
const FAULT_EDIT_INDEX = 5;

const FAULTS = {
  'a server is killed and replaced': async ({ servers, startServer }) => {
    await servers[0].stop('SIGKILL');
    servers[0] = await startServer();
  },
  'the database is cut off and restored': async ({ databaseProxy }) => {
    const minConnectionCount = databaseProxy.getConnectionCount() + WRITER_COUNT;
    databaseProxy.cutConnections();
    await waitUntil(() => databaseProxy.getConnectionCount() >= minConnectionCount);
    databaseProxy.restoreForwarding();
  },
};

test.for(Object.keys(FAULTS))('no edit is lost or doubled while %s', async (faultName) => {
  const cluster = await startCluster();
  const applicants = await Promise.all(range(WRITER_COUNT).map(() => createApplicant(cluster)));
  let requestCount = 0;
  const chooseServer = () => cluster.servers[requestCount++ % cluster.servers.length];
  let fault;

  async function sendEdits(applicant) {
    for (const index of range(1, EDIT_COUNT + 1)) {
      if (index === FAULT_EDIT_INDEX) fault ??= FAULTS[faultName](cluster);
      const response = await applicant.deliverEdit(
        chooseServer,
        applicant.buildNoteEdit(`Edit ${index}`),
      );
      expect(response).toMatchObject({ status: 200, body: { case: { revision: index + 1 } } });
    }
  }

  await Promise.all(applicants.map(sendEdits));
  await fault;

  const expectedCase = { revision: EDIT_COUNT + 1, note: `Edit ${EDIT_COUNT}` };
  for (const applicant of applicants) expect(await applicant.getStoredCase()).toEqual(expectedCase);
});

test('an edit that reaches both servers at the same time applies once', async () => {
  const cluster = await startCluster();
  const applicant = await createApplicant(cluster);
  const edit = applicant.buildNoteEdit('Saved once');

  const responses = await Promise.all(
    range(8).map((index) => applicant.sendEdit(cluster.servers[index % 2], edit)),
  );

  for (const { body } of responses) expect(body.outcomes[0].status).toBe('applied');
  expect(await applicant.getStoredCase()).toEqual({ revision: 2, note: 'Saved once' });
});

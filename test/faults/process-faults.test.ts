import { expect, test } from 'vitest';
import { createApplicant } from './support/applicant';
import { startCluster, waitUntil } from './support/cluster';
import { PAUSE_POINTS, pauseWrite } from './support/pause-write';

test.for(Object.keys(PAUSE_POINTS))(
  'an edit whose server is killed at %s applies once when it is retried on the other',
  async (pausePoint) => {
    const cluster = await startCluster();
    const [killedServer, otherServer] = cluster.servers;
    const applicant = await createApplicant(cluster);
    const edit = applicant.buildNoteEdit('Saved once');

    const result = await pauseWrite(cluster, pausePoint, {
      startWrite: () => applicant.sendEdit(killedServer, edit),
      whilePaused: () => killedServer.stop('SIGKILL'),
    });
    const retry = await applicant.sendEdit(otherServer, edit);

    expect(result).toBeInstanceOf(Error);
    expect(retry.body.outcomes).toEqual([{ id: edit.id, status: 'applied' }]);
    expect(await applicant.getStoredCase()).toEqual({ revision: 2, note: 'Saved once' });
  },
);

test('on SIGTERM the server finishes the write in progress, then exits with code 0', async () => {
  const cluster = await startCluster({ serverCount: 1 });
  const [server] = cluster.servers;
  const applicant = await createApplicant(cluster);
  let exitCode;

  const response = await pauseWrite(cluster, 'beforeCommit', {
    startWrite: () => applicant.sendEdit(server, applicant.buildNoteEdit()),
    async whilePaused() {
      exitCode = server.stop('SIGTERM');
      await waitUntil(() => server.getOutput().includes('shutting down'));
    },
  });

  expect(response.body.case.revision).toBe(2);
  expect(await exitCode).toBe(0);
});

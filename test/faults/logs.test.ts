import { beforeEach, expect, test } from 'vitest';
import { createApplicant } from './support/applicant';
import { startCluster } from './support/cluster';

const EMAIL = 'private.person@example.com';
const CLIENT_ADDRESS = '203.0.113.77';
const NOTE = 'My employer does not know';
const LODGEMENT_DATE = '2025-03-01';

let cluster, server;
beforeEach(async () => {
  cluster = await startCluster({ serverCount: 1, settings: { TRUST_PROXY: '127.0.0.1' } });
  [server] = cluster.servers;
});

/** Stops the server and parses its output. Throws if any line is not JSON. */
async function readLogEntries() {
  await server.stop();
  const lines = server.getOutput().trim().split('\n');
  return lines.map((line) => JSON.parse(line));
}

test('a request is logged by route and status, with no address, token, id, query or body', async () => {
  const applicant = await createApplicant(cluster);
  const headers = { 'x-forwarded-for': CLIENT_ADDRESS };
  await server.sendRequest('POST', '/v1/auth/email', { body: { email: EMAIL }, headers });
  await server.sendRequest('GET', `/v1/cases?similarTo=${LODGEMENT_DATE}`);
  await server.sendRequest('POST', `/unknown/${EMAIL}`);
  await server.sendRequest('GET', `/v1/cases/%E0${EMAIL}`);
  await applicant.sendEdit(server, applicant.buildNoteEdit(NOTE));

  const entries = await readLogEntries();

  const { reqId } = entries.find(({ req }) => req?.url === '/v1/cases/:id/edits');
  expect(entries).toContainEqual(expect.objectContaining({ reqId, res: { statusCode: 200 } }));
  const { token, caseId } = applicant;
  for (const value of [EMAIL, CLIENT_ADDRESS, NOTE, LODGEMENT_DATE, token, caseId]) {
    expect(server.getOutput()).not.toContain(value);
  }
});

test('a database error is logged with its code, constraint and stack, without the row', async () => {
  const applicant = await createApplicant(cluster);
  await cluster.pool.query('alter table milestones add constraint no_note check (note is null)');
  await applicant.sendEdit(server, applicant.buildNoteEdit(NOTE));

  const entries = await readLogEntries();

  expect(entries.find(({ msg }) => msg === 'request failed').err).toMatchObject({
    type: 'DatabaseError',
    message: '23514',
    constraint: 'no_note',
    stack: expect.stringContaining('case-store.ts'),
  });
  expect(server.getOutput()).not.toContain(NOTE);
});

test("a forecast job's error is logged with its code, without its message", async () => {
  const applicant = await createApplicant(cluster);
  await applicant.sendEdit(server, applicant.buildNoteEdit(NOTE));
  // Reading this view fails with a message that quotes the note.
  await cluster.pool.query(`
    alter table milestones rename to stored_milestones;
    create view milestones as
      select case_id, stage, note::date as date, recorded_at from stored_milestones`);
  await server.sendRequest('GET', '/v1/stats/track-record');

  const entries = await readLogEntries();

  expect(entries.find(({ msg }) => msg === 'uncaught error').err.message).toBe('22007');
  expect(server.getOutput()).not.toContain(NOTE);
});

import { randomUUID } from 'node:crypto';
import { createSession } from '@visa-timeline/server/auth/session-store';
import { seedCases } from '../../../dev/seed-database';
import { buildCase, buildEdit } from '../../support/case-builders';
import { waitUntil } from './cluster';

/** Creates a signed-in user whose anonymous case is at revision 1. */
export async function createApplicant({ db }) {
  const record = buildCase();
  await seedCases(db, [record]);
  const token = await createSession(db, record.ownerId, new Date());

  function sendEdit(server, edit) {
    const body = { userId: record.ownerId, edits: [edit] };
    return server.sendRequest('POST', `/v1/cases/${record.id}/edits`, { token, body });
  }

  return {
    caseId: record.id,
    token,
    sendEdit,

    buildNoteEdit(note = randomUUID()) {
      const [{ id, stage, date }] = record.milestones;
      return buildEdit({ baseRevision: 1, put: [{ id, stage, date, note }] });
    },

    /** Retries after a network error or a 503, as the app does, and returns the last response. */
    deliverEdit(chooseServer, edit) {
      return waitUntil(async () => {
        const response = await sendEdit(chooseServer(), edit).catch(() => null);
        return response?.status !== 503 && response;
      });
    },

    /** Each applied edit adds one to the revision, so a lost or repeated edit shows in it. */
    getStoredCase() {
      return db
        .selectFrom('cases')
        .innerJoin('milestones', 'milestones.caseId', 'cases.id')
        .select(['revision', 'note'])
        .where('cases.id', '=', record.id)
        .executeTakeFirstOrThrow();
    },
  };
}

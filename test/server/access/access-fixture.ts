import { randomUUID } from 'node:crypto';
import { mapValues } from 'es-toolkit';
import { expect } from 'vitest';
import { getOwnerEmail } from '../../../dev/sample-accounts';
import { seedContent } from '../../../dev/seed-content';
import { seedCases } from '../../../dev/seed-database';
import { buildCase } from '../../support/case-builders';
import { startTestServer } from '../../support/test-server';

// The owner's case starts Public, so that the others can comment on it and report it.
const INITIAL_VISIBILITIES = {
  owner: 'public',
  other: 'anonymous',
  blocked: 'private',
  moderator: 'anonymous',
  author: 'private',
};

function buildPerson(visibility, role) {
  const [nickname, note] = [`nickname of ${role}`, `note of ${role}`];
  const record = buildCase({ visibility, nickname, note });
  const email = getOwnerEmail(record);
  return {
    id: record.ownerId,
    email,
    displayName: `display name of ${role}`,
    nickname,
    note,
    record,
  };
}

/** Starts a server with a row in every community table, then applies `caseFields` to the owner's case. */
export async function createAccessFixture(caseFields) {
  const api = await startTestServer();
  const people = mapValues(INITIAL_VISIBILITIES, buildPerson);
  const imported = buildCase({ source: 'imported' });
  await seedCases(
    api.db,
    Object.values(people).map(({ record }) => record),
  );
  await seedContent(api.db, { importedCases: [imported] });
  for (const { id, displayName } of Object.values(people)) {
    await api.db.updateTable('users').set({ displayName }).where('id', '=', id).execute();
  }

  /** Each request has a new session, because some routes end it. */
  async function requestAs(role, method, path, body) {
    const isModerator = role === 'moderator';
    const user = people[role] && (await api.createUser(people[role].email, { isModerator }));
    return api.sendRequest(method, path, { body, token: user?.token });
  }

  async function sendSetupRequest(...args) {
    const { status, body } = await requestAs(...args);
    expect(status, args.join(' ')).toBeLessThan(300);
    return body;
  }

  const caseId = people.owner.record.id;
  const commentIds = mapValues(people, () => randomUUID());
  for (const [role, id] of Object.entries(commentIds)) {
    await sendSetupRequest(role, 'PUT', '/v1/users/me/rules-acceptance');
    await sendSetupRequest(role, 'POST', `/v1/cases/${caseId}/comments`, { id, body: 'Any news?' });
  }
  await sendSetupRequest('owner', 'POST', `/v1/cases/${imported.id}/comments`, {
    id: randomUUID(),
    body: 'Same dates',
  });
  await sendSetupRequest('owner', 'POST', '/v1/blocks', { commentId: commentIds.blocked });
  await sendSetupRequest('other', 'POST', '/v1/blocks', { commentId: commentIds.owner });
  await sendSetupRequest('author', 'POST', '/v1/reports', {
    commentId: commentIds.owner,
    reason: 'Spam',
  });
  await sendSetupRequest('author', 'POST', '/v1/reports', { caseId, reason: 'Spam' });
  await sendSetupRequest('author', 'POST', `/v1/cases/${imported.id}/claims`);
  await sendSetupRequest('moderator', 'POST', '/v1/bans', { commentId: commentIds.author });
  await api.db.updateTable('cases').set(caseFields).where('id', '=', caseId).execute();

  return { people, requestAs, caseId, importedId: imported.id, commentId: commentIds.owner };
}

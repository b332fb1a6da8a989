import { randomUUID } from 'node:crypto';
import { expect } from 'vitest';
import { seedCases } from '../../dev/seed-database';
import { buildCase, buildCreateEdit, buildEdit, buildMilestone } from './case-builders';

export const PERSONAL_TEXT = {
  email: 'applicant@icloud.com',
  pendingEmail: 'new-address@example.com',
  appleSubject: 'apple-subject',
  nickname: 'saltbush',
  note: 'Lodged by my agent',
  comment: 'Mine took nine months',
  reportReason: 'This is an advertisement',
};

/** Creates an account with rows in every table that references users. `api` has providers. */
export async function createBusyAccount(api) {
  async function sendAsUser({ token }, method, path, body) {
    const response = await api.sendRequest(method, path, { token, body });
    expect(response.body?.error).toBeUndefined();
    return response.body;
  }

  async function createCase(user, edits) {
    const caseId = randomUUID();
    await sendAsUser(user, 'POST', `/v1/cases/${caseId}/edits`, { userId: user.id, edits });
    return caseId;
  }

  async function postComment(user, caseId, body) {
    await sendAsUser(user, 'PUT', '/v1/users/me/rules-acceptance');
    return (
      await sendAsUser(user, 'POST', `/v1/cases/${caseId}/comments`, { id: randomUUID(), body })
    ).id;
  }

  const { email, pendingEmail, appleSubject, nickname, note, comment, reportReason } =
    PERSONAL_TEXT;
  const user = await api.createUser(email, { isModerator: true });
  const other = await api.createUser('other@example.com', { isModerator: true });
  const appleSignIn = await api.signInWithProvider('apple', { email, sub: appleSubject });
  await api.requestCode(email, { remoteAddress: '127.0.1.1' });
  await api.requestCode(email, { remoteAddress: '127.0.1.2' });
  await api.requestCode(pendingEmail, user);

  const removed = buildMilestone('health_checks', '2025-04-01');
  const caseId = await createCase(user, [
    buildCreateEdit({ visibility: 'public', nickname }, [
      buildMilestone('visa_lodged', '2025-03-01', { note }),
      removed,
    ]),
    buildEdit({ remove: [removed.id] }),
  ]);
  const otherCaseId = await createCase(other, [buildCreateEdit()]);
  const commentId = await postComment(user, otherCaseId, comment);
  const otherCommentId = await postComment(other, otherCaseId, 'Still waiting');
  await postComment(other, caseId, 'Good luck');
  await sendAsUser(user, 'POST', '/v1/reports', {
    commentId: otherCommentId,
    reason: reportReason,
  });
  await sendAsUser(user, 'PATCH', `/v1/cases/${otherCaseId}/comments/${otherCommentId}`, {
    hidden: false,
  });
  await sendAsUser(user, 'POST', '/v1/blocks', { commentId: otherCommentId });
  await sendAsUser(other, 'POST', '/v1/reports', { commentId, reason: 'Off topic' });
  await sendAsUser(other, 'POST', '/v1/bans', { commentId });
  await sendAsUser(other, 'POST', '/v1/blocks', { commentId });

  const imported = buildCase({ source: 'imported', labelNumber: 1 });
  await seedCases(api.db, [imported]);
  await api.db
    .insertInto('importClaims')
    .values({ caseId: imported.id, userId: user.id, createdAt: new Date() })
    .execute();

  return { ...user, appleToken: appleSignIn.body.token, caseId, commentId, otherCaseId };
}

import { randomUUID } from 'node:crypto';
import { MODERATOR_EMAIL } from '../../../dev/sample-accounts';
import { createDevice } from './render-app';

export function createMemberDevice(backend) {
  return createDevice(backend, `${randomUUID()}@example.com`);
}

export function createModeratorDevice(backend) {
  backend.findOrCreateAccount(MODERATOR_EMAIL).user.isModerator = true;
  return createDevice(backend, MODERATOR_EMAIL);
}

/** Posts `body` from a new account, and reports it from `reportCount` others. */
export async function addComment(backend, record, body, reportCount = 0) {
  const { data } = await createMemberDevice(backend);
  await data.acceptRules();
  const { id } = await data.postComment(record.id, { id: randomUUID(), body });
  for (let index = 0; index < reportCount; index++) {
    const reporter = await createMemberDevice(backend);
    await reporter.data.reportContent({ commentId: id, reason: 'Spam' });
  }
}

import { randomUUID } from 'node:crypto';
import { exportUserContent } from '@visa-timeline/server/comments/export-user-content';
import { sql } from 'kysely';
import { beforeEach, expect, test } from 'vitest';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { seedCases } from '../../dev/seed-database';
import { waitUntil } from '../faults/support/cluster';
import { buildCase } from '../support/case-builders';
import { startTestServer } from '../support/test-server';

const records = Array.from({ length: 8 }, () => buildCase());
const THREAD_PATH = `/v1/cases/${records[0].id}/comments`;
let api;
let users;
let author;
let moderator;

beforeEach(async () => {
  api = await startTestServer();
  await seedCases(api.db, records);
  users = await Promise.all(records.map((record) => api.createUser(getOwnerEmail(record))));
  await Promise.all(
    users.map(({ token }) => api.sendRequest('PUT', '/v1/users/me/rules-acceptance', { token })),
  );
  author = users[1];
  moderator = await api.createUser('moderator@example.com', { isModerator: true });
});

function postComment({ token }, { path = THREAD_PATH, id = randomUUID() } = {}) {
  return api.sendRequest('POST', path, { token, body: { id, body: 'Any news?' } });
}

function reportComment({ token }, commentId) {
  return api.sendRequest('POST', '/v1/reports', { token, body: { commentId, reason: 'Spam' } });
}

async function postReportedComment(reporters) {
  const { body } = await postComment(author);
  await Promise.all(reporters.map((reporter) => reportComment(reporter, body.id)));
  return body.id;
}

function deleteUser({ id }) {
  return api.db.deleteFrom('users').where('id', '=', id).execute();
}

function selectRows(table) {
  return api.db.selectFrom(table).selectAll().execute();
}

async function hasWaitingSession() {
  const query = sql`
    select from pg_stat_activity where datname = current_database() and wait_event_type = 'Lock'`;
  return (await query.execute(api.db)).rows.length > 0;
}

async function getCommentCount() {
  return (await api.sendRequest('GET', `/v1/cases/${records[0].id}`)).body.commentCount;
}

test('racing reports, each sent twice, count each account once', async () => {
  await postReportedComment([...users.slice(2), ...users.slice(2)]);
  expect(await selectRows('comments')).toMatchObject([{ hidden: true, reportCount: 6 }]);
  expect(await getCommentCount()).toBe(0);
});

test("deleting an author subtracts only their shown comments from a case's count", async () => {
  await postReportedComment(users.slice(2, 5));
  await postComment(author);
  await postComment(users[2]);
  await deleteUser(author);
  expect(await getCommentCount()).toBe(1);
});

test('a hidden comment still awaits review after its reporters delete their accounts', async () => {
  const commentId = await postReportedComment(users.slice(2, 5));
  await Promise.all(users.slice(2, 5).map(deleteUser));
  expect(await selectRows('comments')).toMatchObject([{ hidden: true, reportCount: 0 }]);
  expect((await api.sendRequest('GET', '/v1/reports', moderator)).body.items).toMatchObject([
    { commentId },
  ]);
});

test("users who comment on each other's cases can be deleted at once", async () => {
  const paths = records.map(({ id }) => `/v1/cases/${id}/comments`);
  await Promise.all(users.flatMap((user) => paths.map((path) => postComment(user, { path }))));
  await Promise.all(users.slice(1).map(deleteUser));
  expect(await getCommentCount()).toBe(1);
});

test('the log keeps no id of a deleted moderator, owner or comment', async () => {
  const commentId = await postReportedComment([]);
  await api.sendRequest('PATCH', `${THREAD_PATH}/${commentId}`, {
    token: moderator.token,
    body: { hidden: true },
  });
  await Promise.all([moderator, users[0]].map(deleteUser));
  expect(await selectRows('moderationLog')).toMatchObject([
    { action: 'hide_comment', moderatorId: null, caseId: null, commentId: null, detail: null },
  ]);
});

test("a user's export lists a report and a block without the other account's id", async () => {
  const commentId = await postReportedComment([users[0]]);
  await api.sendRequest('POST', '/v1/blocks', { token: users[0].token, body: { commentId } });
  const content = await exportUserContent(api.db, users[0].id);
  expect(content).toMatchObject({
    reports: [{ commentId }],
    blocks: [{ name: expect.any(String) }],
  });
  expect(JSON.stringify(content)).not.toMatch(new RegExp(`${author.id}|${records[1].id}`));
});

test('the 31st comment in an hour is refused, but a retry is not', async () => {
  const responses = await Promise.all(Array.from({ length: 30 }, () => postComment(author)));
  expect((await postComment(author)).status).toBe(429);
  expect((await postComment(author, { id: responses[0].body.id })).status).toBe(200);
});

test('the 21st report in an hour is refused', async () => {
  const statuses = [];
  for (let index = 0; index < 21; index++) {
    statuses.push((await reportComment(users[2], await postReportedComment([]))).status);
  }
  expect(statuses).toEqual([...Array(20).fill(204), 429]);
});

test('a malformed cursor is a 400 on every list', async () => {
  const paths = [
    THREAD_PATH,
    '/v1/reports',
    '/v1/moderation-log',
    `/v1/imports/${randomUUID()}/cases`,
  ];
  const urls = paths.flatMap((path) =>
    ['x', '-1', '%00', '9'.repeat(30)].map((cursor) => `${path}?cursor=${cursor}`),
  );
  for (const url of urls)
    expect((await api.sendRequest('GET', url, moderator)).status, url).toBe(400);
});

test("deleting a case does not deadlock with the deletion of a commenter's account", async () => {
  await postComment(author);
  let response;
  await api.db.transaction().execute(async (transaction) => {
    // These are the locks that an account's deletion holds just before it updates the case's count.
    await transaction.deleteFrom('users').where('id', '=', randomUUID()).execute();
    await transaction.selectFrom('comments').select('id').forUpdate().execute();
    response = api.sendRequest('DELETE', `/v1/cases/${records[0].id}`, users[0]);
    await waitUntil(hasWaitingSession);
    await transaction.deleteFrom('users').where('id', '=', author.id).execute();
  });
  expect((await response).status).toBe(204);
});

test('past the comment limit, a saved id does not show whether its comment exists', async () => {
  const { body } = await postComment(author, { path: `/v1/cases/${records[2].id}/comments` });
  await Promise.all(Array.from({ length: 29 }, () => postComment(author)));
  expect((await postComment(author, { id: body.id })).status).toBe(429);
});

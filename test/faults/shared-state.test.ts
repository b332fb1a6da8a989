import { countBy, range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { buildEdit } from '../support/case-builders';
import { createApplicant } from './support/applicant';
import { startCluster } from './support/cluster';

const EMAIL = 'applicant@example.com';

let cluster;
beforeEach(async () => {
  cluster = await startCluster();
});

/** Sends `requestCount` requests at once, half to each server. */
async function countStatuses(requestCount, sendRequest) {
  const requests = range(requestCount).map((index) => sendRequest(cluster.servers[index % 2]));
  return countBy(await Promise.all(requests), ({ status }) => status);
}

function requestCode(server) {
  return server.sendRequest('POST', '/v1/auth/email', { body: { email: EMAIL } });
}

async function getPublicView(server, caseId) {
  const [detail, list, statistics] = await Promise.all([
    server.sendRequest('GET', `/v1/cases/${caseId}`),
    server.sendRequest('GET', '/v1/cases'),
    server.sendRequest('GET', '/v1/stats/DE/261313'),
  ]);
  return {
    detailStatus: detail.status,
    listedCount: list.body.total,
    waitingCount: statistics.body.waiting.count,
  };
}

test('the limit on sign-in e-mails holds across both servers', async () => {
  expect(await countStatuses(12, requestCode)).toEqual({ 200: 5, 429: 7 });
  expect(cluster.inbox.messages).toHaveLength(5);
});

test('a sign-in code works once across both servers', async () => {
  const { attemptId } = (await requestCode(cluster.servers[0])).body;
  const body = { attemptId, code: cluster.inbox.getLatestMessage(EMAIL).code };
  const verifyCode = (server) => server.sendRequest('POST', '/v1/auth/email/verify', { body });

  expect(await countStatuses(4, verifyCode)).toEqual({ 200: 1, 400: 3 });
});

test("the limit on a user's writes holds across both servers", async () => {
  const { token } = await createApplicant(cluster);
  const body = { acceptedDisclaimer: true };
  const updateUser = (server) => server.sendRequest('PATCH', '/v1/users/me', { token, body });

  expect(await countStatuses(130, updateUser)).toEqual({ 200: 120, 429: 10 });
});

test('a case turned private is gone from both servers at once', async () => {
  const applicant = await createApplicant(cluster);
  const getViews = () =>
    Promise.all(cluster.servers.map((server) => getPublicView(server, applicant.caseId)));
  const visible = { detailStatus: 200, listedCount: 1, waitingCount: 1 };
  const hidden = { detailStatus: 403, listedCount: 0, waitingCount: 0 };
  expect(await getViews()).toEqual([visible, visible]);

  const edit = buildEdit({ baseRevision: 1, details: { visibility: 'private' } });
  await applicant.sendEdit(cluster.servers[0], edit);

  expect(await getViews()).toEqual([hidden, hidden]);
});

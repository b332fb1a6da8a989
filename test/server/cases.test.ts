import { randomUUID } from 'node:crypto';
import { insertCases } from '@visa-timeline/server/cases/case-store';
import { allocateLabelNumbers } from '@visa-timeline/server/cases/label-allocator';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { buildCase, buildCreateEdit, buildEdit, buildMilestone } from '../support/case-builders';
import { startTestServer } from '../support/test-server';

const CASE_ID = randomUUID();
let api;
let user;

beforeEach(async () => {
  api = await startTestServer();
  // 09:00 on 7 January in Sydney.
  api.setNow('2027-01-06T22:00:00Z');
  user = await api.createUser('owner@example.com');
});

afterEach(() => vi.unstubAllEnvs());

async function sendEdit(edit, caseId = CASE_ID) {
  const body = { userId: user.id, edits: [edit] };
  return (await api.sendRequest('POST', `/v1/cases/${caseId}/edits`, { token: user.token, body }))
    .body;
}

test.each([
  ['2027-01-07', 'applied'],
  ['2027-01-08', 'refused'],
])('on 6 January in UTC, a grant dated %s is %s', async (date, expectedStatus) => {
  const put = [buildMilestone('visa_lodged', '2026-01-05'), buildMilestone('visa_granted', date)];
  const { outcomes } = await sendEdit(buildCreateEdit({}, put));
  expect(outcomes[0].status).toBe(expectedStatus);
});

test('a server in Sydney returns dates unshifted', async () => {
  vi.stubEnv('TZ', 'Australia/Sydney');
  await sendEdit(buildCreateEdit({}, [buildMilestone('visa_lodged', '2026-03-01')]));
  const { body } = await api.sendRequest('GET', `/v1/cases/${CASE_ID}`);
  expect(body.visaLodgedAt).toBe('2026-03-01');
});

test('the server records when the case was created and each milestone was reported', async () => {
  await sendEdit(buildCreateEdit({}, [buildMilestone('visa_lodged', '2026-03-01')]));
  api.setNow('2027-02-01T00:00:00Z');
  const response = await sendEdit(buildEdit({ put: [buildMilestone('biometrics', '2026-04-01')] }));
  expect(response.case).toMatchObject({
    createdAt: '2027-01-06T22:00:00.000Z',
    milestones: [
      { recordedAt: '2027-01-06T22:00:00.000Z' },
      { recordedAt: '2027-02-01T00:00:00.000Z' },
    ],
  });
});

test('one of two concurrent creates is applied', async () => {
  const responses = await Promise.all([1, 2].map(() => sendEdit(buildCreateEdit(), randomUUID())));
  expect(responses.map(({ outcomes }) => outcomes[0].status).sort()).toEqual([
    'applied',
    'refused',
  ]);
});

test('the database rejects a second case for one account', async () => {
  await sendEdit(buildCreateEdit());
  await expect(
    insertCases(api.db, [buildCase({ ownerId: user.id, labelNumber: 1 })]),
  ).rejects.toThrow(/cases_owner_id_key/);
});

test('deleting a case cascades to its milestones', async () => {
  await sendEdit(buildCreateEdit({}, [buildMilestone('visa_lodged', '2026-03-01')]));
  await api.sendRequest('DELETE', `/v1/cases/${CASE_ID}`, { token: user.token });
  expect(await api.db.selectFrom('milestones').selectAll().execute()).toEqual([]);
});

test('the OpenAPI description has the schema of an edit request', async () => {
  const { body } = await api.sendRequest('GET', '/v1/openapi.json');
  const { schema } =
    body.paths['/v1/cases/{id}/edits'].post.requestBody.content['application/json'];
  expect(Object.keys(schema.properties)).toEqual(['userId', 'edits']);
});

test('one of several accounts that create the same case id at once gets it', async () => {
  const users = await Promise.all([1, 2, 3].map((index) => api.createUser(`${index}@example.com`)));
  const responses = await Promise.all(
    users.map(({ id, token }) =>
      api.sendRequest('POST', `/v1/cases/${CASE_ID}/edits`, {
        token,
        body: { userId: id, edits: [buildCreateEdit()] },
      }),
    ),
  );
  expect(responses.map(({ status }) => status).sort()).toEqual([200, 403, 403]);
});

test("a first save does not wait for an import's label numbers", async () => {
  const { outcomes } = await api.db.transaction().execute(async (transaction) => {
    await allocateLabelNumbers(transaction, 'imported', 100);
    return sendEdit(buildCreateEdit());
  });
  expect(outcomes[0].status).toBe('applied');
});

test('users and imports are never allocated the same label number', async () => {
  const userNumbers = await allocateLabelNumbers(api.db, 'user', 1000);
  const importedNumbers = await allocateLabelNumbers(api.db, 'imported', 1000);
  expect(new Set([...userNumbers, ...importedNumbers]).size).toBe(2000);
});

test('a request with the JSON content type needs no body', async () => {
  await sendEdit(buildCreateEdit());
  const headers = { 'content-type': 'application/json' };
  const response = await api.sendRequest('DELETE', `/v1/cases/${CASE_ID}`, {
    token: user.token,
    headers,
  });
  expect(response.status).toBe(204);
});

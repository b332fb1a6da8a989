import { addDays } from '@visa-timeline/core/dates/calendar-date';
import { range } from 'es-toolkit';
import { beforeEach, expect, test } from 'vitest';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { seedCases } from '../../dev/seed-database';
import { buildCase } from '../support/case-builders';
import { startTestServer } from '../support/test-server';

let api;

beforeEach(async () => {
  api = await startTestServer();
});

async function listCases(query = {}, token = undefined) {
  return (await api.sendRequest('GET', `/v1/cases?${new URLSearchParams(query)}`, { token })).body;
}

test('pages hold 20 cases in order, and only the first has the total', async () => {
  const records = range(25).map((day) =>
    buildCase({ dates: { visa_lodged: addDays('2025-06-01', -day) } }),
  );
  await seedCases(api.db, records);

  const first = await listCases({ sort: 'lodged' });
  const second = await listCases({ sort: 'lodged', cursor: first.next });

  expect([first.items.length, first.total]).toEqual([20, 25]);
  expect([second.next, second.total]).toEqual([null, undefined]);
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    records.map(({ id }) => id),
  );
});

test('a list item equals the detail view without its milestones', async () => {
  const dates = { visa_lodged: '2025-03-01', visa_granted: '2025-09-01' };
  const record = buildCase({ dates, visibility: 'public', nickname: 'wattle', regional: true });
  await seedCases(api.db, [record]);
  const { milestones, ...summary } = (await api.sendRequest('GET', `/v1/cases/${record.id}`)).body;
  expect((await listCases()).items).toEqual([summary]);
  expect(summary.lastUpdatedAt).toBe(record.lastUpdatedAt);
});

test('an anonymous case is listed without its nickname, answers or owner', async () => {
  const record = buildCase({ nickname: 'wattle', regional: true });
  await seedCases(api.db, [record]);
  const page = await listCases();
  expect(page.items).toMatchObject([{ nickname: null, regional: null, isMine: false }]);
  expect(JSON.stringify(page)).not.toContain(record.ownerId);
});

test.each([
  ['anonymous', [{ isMine: true }]],
  ['private', []],
])("the owner's list holds their %s case as %j", async (visibility, expectedItems) => {
  const record = buildCase({ visibility });
  await seedCases(api.db, [record]);
  const { token } = await api.createUser(getOwnerEmail(record));
  expect((await listCases({}, token)).items).toMatchObject(expectedItems);
});

test.each([
  'cursor=abc',
  'cursor=%00',
  'cursor=lodged_1_00000000-0000-0000-0000-000000000000',
  'similarTo=2025-03-01&cursor=lodged_1_00000000-0000-0000-0000-000000000000',
  'stream=XX',
  'lodgedFrom=2025-02-30',
])('%s is a 400', async (query) => {
  expect((await api.sendRequest('GET', `/v1/cases?${query}`)).status).toBe(400);
});

test.each(['0000-01-01', '9999-12-31'])('the extreme date %s matches nothing', async (date) => {
  await seedCases(api.db, [buildCase()]);
  const page = await listCases({ similarTo: date, today: date, activeOnly: true });
  expect(page).toMatchObject({ items: [], total: 0 });
});

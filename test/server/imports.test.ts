import { getViewableCase, insertCases } from '@visa-timeline/server/cases/case-store';
import { findMatchingImports } from '@visa-timeline/server/imports/find-matching-imports';
import {
  listImportSources,
  listUnverifiedCaseIds,
  removeImport,
  setImportVerified,
} from '@visa-timeline/server/imports/import-moderation';
import { storeImport } from '@visa-timeline/server/imports/store-import';
import { findOrCreateUser } from '@visa-timeline/server/users/user-store';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildCase } from '../support/case-builders';
import { createTestDatabase } from '../support/test-database';

const GRANTED = { visa_lodged: '2025-03-01', visa_granted: '2026-01-19' };

let db;
beforeEach(async () => {
  ({ db } = await createTestDatabase());
});

function buildSheetCase({ dates = { visa_lodged: '2025-03-01' }, ...fields }, index = 0) {
  return {
    row: index + 2,
    reference: null,
    stream: 'DE',
    occupationCode: '351311',
    state: 'WA',
    onshore: null,
    regional: null,
    accredited: null,
    prioritySector: null,
    created: null,
    updated: null,
    milestones: Object.entries(dates).map(([stage, date]) => ({ stage, date })),
    ...fields,
  };
}

function importRows(rows, options) {
  const cases = rows.map(buildSheetCase);
  return storeImport(db, {
    sourceName: 'Group',
    cases,
    secret: 'one',
    now: new Date(),
    ...options,
  });
}

async function listCases() {
  const rows = await db.selectFrom('cases').select('id').orderBy('serial').execute();
  return Promise.all(rows.map(({ id }) => getViewableCase(db, id, null)));
}

async function getChangeStamp() {
  return (await db.selectFrom('changeCounter').select('stamp').executeTakeFirst()).stamp;
}

describe('storeImport', () => {
  test('stores an unverified anonymous case, last updated at its latest milestone', async () => {
    await importRows([{ dates: GRANTED }]);
    expect(await listCases()).toMatchObject([
      {
        source: 'imported',
        verified: false,
        visibility: 'anonymous',
        grantedAt: '2026-01-19',
        lastUpdatedAt: '2026-01-19T00:00:00.000Z',
        isActivityKnown: false,
      },
    ]);
  });

  test('stores no reference in plain text', async () => {
    await importRows([{ reference: 'wattle' }]);
    const rows = await db.selectFrom('importRows').selectAll().execute();
    expect(JSON.stringify([rows, await listCases()])).not.toContain('wattle');
  });

  test('writes no case for the same sheet in another order', async () => {
    const rows = [{}, {}, { stream: 'LA' }];
    await importRows(rows);
    const result = await importRows(rows.toReversed(), { sourceName: ' group' });
    expect(result).toMatchObject({ addedCount: 0, unchangedCount: 3, unverifiedCount: 3 });
    expect(await getChangeStamp()).toBe(1);
  });

  test('stores a sheet once when two imports race', async () => {
    await Promise.all([importRows([{}]), importRows([{}])]);
    expect(await listCases()).toHaveLength(1);
  });

  test('updates a changed case in place, which then needs verifying again', async () => {
    const { sourceId } = await importRows([{}, { stream: 'LA' }]);
    await setImportVerified(db, { sourceId }, true);
    const [{ id }] = await listCases();
    await importRows([{ dates: GRANTED, prioritySector: true }, { stream: 'LA' }]);
    expect(await listCases()).toMatchObject([
      {
        id,
        verified: false,
        prioritySector: true,
        currentStage: 'visa_granted',
        milestones: [{ date: '2025-03-01' }, { date: '2026-01-19' }],
      },
      { verified: true },
    ]);
  });

  test('keeps a case verified when only its updated date changes', async () => {
    const { sourceId } = await importRows([{}]);
    await setImportVerified(db, { sourceId }, true);
    await importRows([{ updated: '2026-05-01' }]);
    expect(await listCases()).toMatchObject([
      { verified: true, isActivityKnown: true, lastUpdatedAt: '2026-05-01T00:00:00.000Z' },
    ]);
  });

  test('reports and keeps a case whose row has vanished', async () => {
    await importRows([{}]);
    const { vanished } = await importRows([]);
    const [{ labelNumber }] = await listCases();
    expect(vanished).toEqual([`Applicant #${labelNumber}`]);
  });

  test('adds nothing after the secret changes', async () => {
    await importRows([{ reference: '1' }]);
    const result = await importRows([{ reference: '1' }], { secret: 'two' });
    expect(result).toMatchObject({ addedCount: 0, unchangedCount: 1 });
  });

  test('stores nothing if a later batch fails', async () => {
    const rows = [...Array(1000).fill({}), { stream: 'invalid' }];
    await expect(importRows(rows)).rejects.toThrow('check constraint');
    expect(await listCases()).toEqual([]);
  });
});

describe('import moderation', () => {
  test('counts the total and unverified cases of each source', async () => {
    await importRows([{}, {}, {}]);
    const [first, second] = await listCases();
    await setImportVerified(db, { caseId: first.id }, true);
    await removeImport(db, { caseId: second.id });
    expect(await listImportSources(db)).toMatchObject([
      { name: 'Group', caseCount: 2, unverifiedCount: 1 },
    ]);
  });

  test("pages through a source's unverified cases", async () => {
    await importRows([{}], { sourceName: 'Other' });
    const { sourceId } = await importRows(Array(25).fill({}));
    const first = await listUnverifiedCaseIds(db, sourceId);
    const second = await listUnverifiedCaseIds(db, sourceId, first.next);
    expect([first.total, second.next]).toEqual([25, null]);
    expect(new Set([...first.items, ...second.items]).size).toBe(25);
  });

  test.each(['Group', 'Another name'])(
    'an import as %j restores no removed case',
    async (sourceName) => {
      const { sourceId } = await importRows([{}, { stream: 'LA' }]);
      await removeImport(db, { sourceId });
      await importRows([{ stream: 'TRT' }, { stream: 'LA' }, { dates: GRANTED }], { sourceName });
      expect(await listCases()).toMatchObject([{ stream: 'TRT' }]);
    },
  );

  test('removes every case of a source that spans several batches', async () => {
    const { sourceId } = await importRows(Array(1001).fill({}));
    expect(await removeImport(db, { sourceId })).toBe(1001);
    expect(await listCases()).toEqual([]);
  });

  test("never removes a user's case", async () => {
    const owner = await findOrCreateUser(db, 'owner@example.com');
    const record = buildCase({ ownerId: owner.id });
    await insertCases(db, [record]);
    expect(await removeImport(db, { caseId: record.id })).toBe(0);
  });
});

test('findMatchingImports returns the compatible cases, the closest first', async () => {
  await importRows([
    { state: null },
    {},
    { state: 'NT' },
    { stream: 'LA' },
    { dates: { visa_lodged: '2025-03-02' } },
  ]);
  const [partial, exact] = await listCases();
  expect(await findMatchingImports(db, buildSheetCase({ dates: GRANTED }))).toEqual([
    exact.id,
    partial.id,
  ]);
});

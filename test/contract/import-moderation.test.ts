import { beforeEach, describe, expect, test } from 'vitest';
import { SAMPLE_SOURCE } from '../../dev/sample-community/sample-source';
import { buildCase } from '../support/case-builders';
import { COMMUNITY_BACKENDS } from './community-backends';

const GRANTED_DATES = { visa_lodged: '2025-03-01', visa_granted: '2025-12-01' };
const TIMES = {
  p50Months: 12,
  p90Months: 18,
  publishedAt: '2026-01-05',
  url: 'https://immi.homeaffairs.gov.au/',
};

describe.each(COMMUNITY_BACKENDS)('moderating figures $name', ({ startCommunity }) => {
  const ownCase = buildCase();
  const imported = buildCase({ source: 'imported', dates: GRANTED_DATES });
  const otherImported = buildCase({ source: 'imported', dates: GRANTED_DATES, state: 'VIC' });
  let moderator;
  let owner;

  beforeEach(async () => {
    const community = await startCommunity([ownCase, imported, otherImported]);
    moderator = community.moderator;
    owner = await community.connectOwner(ownCase);
  });

  async function countPooledGrants() {
    return (await owner.listCases({ poolOnly: true, stage: 'visa_granted' })).total;
  }

  test('verifying a case moves it from the unverified list to the statistics', async () => {
    await moderator.reviewCase(imported.id, { verified: true });
    expect(await countPooledGrants()).toBe(1);
    expect((await moderator.listUnverifiedCases(SAMPLE_SOURCE.id)).items).toMatchObject([
      { id: otherImported.id },
    ]);
  });

  test('verifying a source verifies all its cases', async () => {
    await moderator.verifyImportSource(SAMPLE_SOURCE.id);
    expect(await countPooledGrants()).toBe(2);
    expect((await moderator.listImportSources()).items).toMatchObject([
      { caseCount: 2, unverifiedCount: 0 },
    ]);
  });

  test("removing a source leaves the users' cases", async () => {
    await owner.postOn(imported);
    await moderator.removeImportSource(SAMPLE_SOURCE.id);
    expect((await owner.listCases({})).items).toMatchObject([{ id: ownCase.id }]);
  });

  test("a moderator can neither verify nor remove a user's case", async () => {
    await expect(moderator.reviewCase(ownCase.id, { verified: true })).rejects.toMatchObject({
      status: 403,
    });
    await expect(moderator.removeImportedCase(ownCase.id)).rejects.toMatchObject({ status: 403 });
  });

  test('a matching import is offered until it is claimed', async () => {
    expect(await owner.getOwnImports()).toEqual({ matchingIds: [imported.id], claimedIds: [] });
    await owner.claimImport(imported.id);
    expect(await owner.getOwnImports()).toEqual({ matchingIds: [], claimedIds: [imported.id] });
  });

  test('a repeated claim is queued once', async () => {
    await Promise.all([owner.claimImport(imported.id), owner.claimImport(imported.id)]);
    expect((await moderator.listQueue()).items).toMatchObject([
      { kind: 'claim', caseId: imported.id, claimCount: 1 },
    ]);
  });

  test.each(['removeImportedCase', 'dismissClaims'])('%s settles a claim', async (method) => {
    await owner.claimImport(imported.id);
    await moderator[method](imported.id);
    expect((await moderator.listQueue()).items).toEqual([]);
  });

  test('published times are stored, deleted and logged', async () => {
    await moderator.setPublishedTimes('DE', TIMES);
    expect((await owner.listPublishedTimes()).items).toEqual([{ ...TIMES, stream: 'DE' }]);
    await moderator.deletePublishedTimes('DE');
    expect((await moderator.listLogEntries()).items).toMatchObject([
      { action: 'delete_published_times', detail: 'DE' },
      { action: 'set_published_times', detail: 'DE' },
    ]);
  });
});

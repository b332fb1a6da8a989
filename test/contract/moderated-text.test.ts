import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildCase, buildCreateEdit, buildEdit } from '../support/case-builders';
import { COMMUNITY_BACKENDS } from './community-backends';

const PUBLIC_DETAILS = { visibility: 'public', nickname: 'saltbush' };

describe.each(COMMUNITY_BACKENDS)('moderated text $name', ({ startCommunity }) => {
  const record = buildCase({ ...PUBLIC_DETAILS, note: 'Via my agent' });
  const [lodgement] = record.milestones;
  let moderator;
  let owner;

  beforeEach(async () => {
    const community = await startCommunity([record]);
    moderator = community.moderator;
    owner = await community.connectOwner(record);
  });

  function sendEdit(edit, caseId = record.id) {
    return owner.sendEdits(caseId, { userId: record.ownerId, edits: [edit] });
  }

  async function replaceCase(caseId) {
    await owner.deleteCase(caseId);
    return sendEdit(buildCreateEdit(PUBLIC_DETAILS), randomUUID());
  }

  describe('a stopped author', () => {
    const BANNED_RESPONSE = { outcomes: [{ error: { code: 'posting_banned' } }] };
    beforeEach(() => moderator.banAuthor({ caseId: record.id }));

    test.each([
      ['nickname', { details: { nickname: 'wattle' } }],
      ['note', { put: [{ ...lodgement, note: 'Cheap visas here' }] }],
    ])('cannot publish a new %s', async (_field, change) => {
      expect(await sendEdit(buildEdit(change))).toMatchObject(BANNED_RESPONSE);
    });

    test('cannot turn a case Public', async () => {
      await owner.setVisibility('anonymous');
      expect(await sendEdit(buildEdit({ details: PUBLIC_DETAILS }))).toMatchObject(BANNED_RESPONSE);
    });

    test('cannot create a Public case', async () => {
      expect(await replaceCase(record.id)).toMatchObject(BANNED_RESPONSE);
    });

    test('can still change a date', async () => {
      const response = await sendEdit(buildEdit({ put: [{ ...lodgement, date: '2025-03-02' }] }));
      expect(response.case.visaLodgedAt).toBe('2025-03-02');
    });
  });

  describe('hidden text', () => {
    beforeEach(async () => {
      await moderator.reviewCase(record.id, { isTextHidden: true });
    });

    test("stays hidden in the owner's next case, which awaits review", async () => {
      const response = await replaceCase(record.id);
      expect((await moderator.listQueue()).items).toMatchObject([
        { caseId: response.case.id, isTextHidden: true },
      ]);
    });

    test('is not inherited after a moderator restores it', async () => {
      const response = await replaceCase(record.id);
      await moderator.reviewCase(response.case.id, { isTextHidden: false });
      expect((await replaceCase(response.case.id)).case.isTextHidden).toBe(false);
    });
  });
});

import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { getOwnerEmail } from '../../dev/sample-accounts';
import { buildCase } from '../support/case-builders';
import { BACKENDS } from './backends';

const PERSONAL_FIELDS = { nickname: 'saltbush', note: 'Lodged by my agent', regional: true };

describe.each(BACKENDS)('case views $name', ({ startBackend }) => {
  async function connectAsModerator(records) {
    const backend = await startBackend(records);
    return (await backend.connectDevice('moderator@example.com', { isModerator: true })).data;
  }

  test('a public case shows its nickname, notes and answers', async () => {
    const record = buildCase({ ...PERSONAL_FIELDS, visibility: 'public' });
    const view = await (await connectAsModerator([record])).getCase(record.id);
    expect(view).toMatchObject({
      nickname: 'saltbush',
      regional: true,
      milestones: [{ note: 'Lodged by my agent' }],
    });
  });

  test('an anonymous case hides its nickname, notes and answers', async () => {
    const record = buildCase(PERSONAL_FIELDS);
    const data = await connectAsModerator([record]);
    expect(await data.getCase(record.id)).toMatchObject({
      nickname: null,
      regional: null,
      milestones: [{ note: null }],
    });
    expect((await data.listCases({})).items).toMatchObject([{ nickname: null, regional: null }]);
  });

  test('a private case and a missing case get the same error', async () => {
    const record = buildCase({ visibility: 'private' });
    const data = await connectAsModerator([record]);
    const expectedError = {
      status: 403,
      detail: { code: 'forbidden', message: "You can't view this timeline" },
    };
    await expect(data.getCase(record.id)).rejects.toMatchObject(expectedError);
    await expect(data.getCase(randomUUID())).rejects.toMatchObject(expectedError);
  });

  test('an owner can read their private case', async () => {
    const record = buildCase({ ...PERSONAL_FIELDS, visibility: 'private' });
    const { data } = await (await startBackend([record])).connectDevice(getOwnerEmail(record));
    expect(await data.getCase(record.id)).toMatchObject({ isMine: true, nickname: 'saltbush' });
  });

  test('the list comes in pages of 20', async () => {
    const backend = await startBackend(Array.from({ length: 25 }, () => buildCase()));
    const { data } = await backend.connectDevice();
    const firstPage = await data.listCases({});
    const secondPage = await data.listCases({ cursor: firstPage.next });
    expect([
      firstPage.total,
      firstPage.items.length,
      secondPage.items.length,
      secondPage.next,
    ]).toEqual([25, 20, 5, null]);
  });
});

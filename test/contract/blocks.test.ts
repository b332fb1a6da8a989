import { beforeEach, describe, expect, test } from 'vitest';
import { buildCase } from '../support/case-builders';
import { COMMUNITY_BACKENDS } from './community-backends';

describe.each(COMMUNITY_BACKENDS)('blocks $name', ({ startCommunity }) => {
  const blockerCase = buildCase();
  const otherCase = buildCase();
  const authorCase = buildCase({ nickname: 'saltbush', visibility: 'public' });
  let blocker;
  let author;

  beforeEach(async () => {
    const { connectOwner } = await startCommunity([blockerCase, otherCase, authorCase]);
    [blocker, author] = await Promise.all([blockerCase, authorCase].map(connectOwner));
  });

  async function blockAuthorOn(record) {
    await blocker.blockAuthor((await author.postOn(record)).id);
  }

  test('a blocked nickname is hidden on every thread', async () => {
    await author.postOn(authorCase);
    await blockAuthorOn(otherCase);
    expect(await blocker.listComments(authorCase.id)).toEqual({ items: [], next: null, total: 0 });
  });

  test("blocking a nickname leaves its author's anonymous comments", async () => {
    await author.setVisibility('anonymous');
    await author.postOn(otherCase, 'Anonymous');
    await author.setVisibility('public');
    await blockAuthorOn(otherCase);
    expect(await blocker.listBodies(otherCase)).toEqual(['Anonymous']);
  });

  test("blocking a label leaves its author's comments on their own timeline", async () => {
    await author.setVisibility('anonymous');
    await author.postOn(authorCase, 'Mine');
    await blockAuthorOn(otherCase);
    expect(await blocker.listBodies(otherCase)).toEqual([]);
    expect(await blocker.listBodies(authorCase)).toEqual(['Mine']);
  });

  test('a block made on my timeline stops the person posting there under any name', async () => {
    await blockAuthorOn(blockerCase);
    await author.deleteCase(authorCase.id);
    await expect(author.postOn(blockerCase)).rejects.toMatchObject({ status: 403 });
  });

  test("a block made elsewhere does not reveal the blocker's timeline by closing it", async () => {
    await blockAuthorOn(otherCase);
    expect((await author.postOn(blockerCase)).isMine).toBe(true);
  });

  test('the list drops a nickname that its owner has withdrawn', async () => {
    await blockAuthorOn(otherCase);
    expect((await blocker.listBlocks()).items).toMatchObject([{ name: 'saltbush' }]);
    await author.setVisibility('anonymous');
    expect((await blocker.listBlocks()).items).toMatchObject([
      { name: 'A nickname no longer shown' },
    ]);
  });

  test('unblocking a name that was blocked twice shows its comments again', async () => {
    await blockAuthorOn(otherCase);
    await blockAuthorOn(otherCase);
    await blocker.deleteBlock((await blocker.listBlocks()).items[0].id);
    expect(await blocker.listBodies(otherCase)).toHaveLength(2);
  });

  test('the blocked person cannot delete the block', async () => {
    await blockAuthorOn(otherCase);
    await author.deleteBlock((await blocker.listBlocks()).items[0].id);
    expect((await blocker.listBlocks()).total).toBe(1);
  });
});

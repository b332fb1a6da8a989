import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test } from 'vitest';
import { buildCase } from '../support/case-builders';
import { COMMUNITY_BACKENDS } from './community-backends';

const THREAD_LABEL = expect.stringMatching(/^Commenter #\d{4}$/);

describe.each(COMMUNITY_BACKENDS)('comments $name', ({ startCommunity }) => {
  const thread = buildCase({ nickname: 'wattle', labelNumber: 4821 });
  const authorCase = buildCase({ nickname: 'saltbush', visibility: 'public' });
  let community;
  let author;

  beforeEach(async () => {
    community = await startCommunity([thread, authorCase]);
    author = await community.connectOwner(authorCase);
  });

  test('the first post needs the community rules accepted', async () => {
    const { data } = await community.connectDevice('new@example.com');
    await expect(
      data.postComment(thread.id, { id: randomUUID(), body: 'Hello' }),
    ).rejects.toMatchObject({
      detail: { code: 'rules_not_accepted' },
    });
  });

  test('concurrent requests with one id post once', async () => {
    const input = { id: randomUUID(), body: 'Any news?' };
    await Promise.all([1, 2, 3].map(() => author.postComment(thread.id, input)));
    expect((await author.getCase(thread.id)).commentCount).toBe(1);
  });

  test("another author's comment id is a conflict", async () => {
    const { id, body } = await author.postOn(thread);
    await expect(community.moderator.postComment(thread.id, { id, body })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('a body of 1,000 code points is stored trimmed', async () => {
    await author.postOn(thread, ` ${'🎉'.repeat(1000)} `);
    expect(await author.listBodies(thread)).toEqual(['🎉'.repeat(1000)]);
  });

  test('a blank, long, unstorable or abusive body is a 400', async () => {
    for (const body of [' ', '\u200b', 'a'.repeat(1001), 'a\0', '\ud800', 'Fuck off']) {
      await expect(author.postOn(thread, body)).rejects.toMatchObject({
        status: 400,
        detail: { field: 'body' },
      });
    }
  });

  test('a new comment does not shift the later pages', async () => {
    for (let index = 0; index < 22; index++) await author.postOn(thread, `Number ${index}`);
    const firstPage = await author.listComments(thread.id);
    await author.postOn(thread);
    expect(firstPage.total).toBe(22);
    expect(await author.listComments(thread.id, firstPage.next)).toMatchObject({
      items: [{ body: 'Number 1' }, { body: 'Number 0' }],
      next: null,
    });
  });

  test("a moderator cannot delete another person's comment", async () => {
    const { id } = await author.postOn(thread);
    await expect(community.moderator.deleteComment(thread.id, id)).rejects.toMatchObject({
      status: 403,
    });
  });

  test('an author can delete a comment on a timeline that has turned private', async () => {
    const { id } = await author.postOn(thread);
    const owner = await community.connectOwner(thread);
    await owner.setVisibility('private');
    await author.deleteComment(thread.id, id);
    expect((await owner.getOwnCase()).commentCount).toBe(0);
  });

  test("the owner's comments carry the case's current name", async () => {
    const owner = await community.connectOwner(thread);
    expect(await owner.postOn(thread)).toMatchObject({
      authorName: 'Applicant #4821',
      isByOwner: true,
    });
    await owner.setVisibility('public');
    expect(await author.listNames(thread)).toEqual(['wattle']);
  });

  test('a nickname shows only while the case is still Public', async () => {
    expect((await author.postOn(thread)).authorName).toBe('saltbush');
    await author.setVisibility('anonymous');
    expect(await author.listNames(thread)).toEqual([THREAD_LABEL]);
  });

  test('turning Public does not name an earlier comment', async () => {
    await author.setVisibility('anonymous');
    await author.postOn(thread);
    await author.setVisibility('public');
    expect(await author.listNames(thread)).toEqual([THREAD_LABEL]);
  });

  test('an anonymous author keeps one label on a thread, even after deleting a comment', async () => {
    await author.setVisibility('anonymous');
    const first = await author.postOn(thread);
    await author.deleteComment(thread.id, first.id);
    expect((await author.postOn(thread)).authorName).toBe(first.authorName);
  });

  test("a withdrawn nickname does not fall back to the label of the author's anonymous comments", async () => {
    await author.postOn(thread);
    await author.setVisibility('anonymous');
    await author.postOn(thread);
    expect(new Set(await author.listNames(thread)).size).toBe(2);
  });

  test('a nickname that moderation has hidden does not show on comments', async () => {
    await author.postOn(thread);
    await community.moderator.reviewCase(authorCase.id, { isTextHidden: true });
    expect(await author.listNames(thread)).toEqual([THREAD_LABEL]);
  });

  test("a comment's id is a conflict whether its timeline is private or deleted", async () => {
    const { id, body } = await author.postOn(thread);
    const reuseId = () => author.postComment(authorCase.id, { id, body });
    const owner = await community.connectOwner(thread);
    await owner.setVisibility('private');
    await expect(reuseId()).rejects.toMatchObject({ status: 409 });
    await owner.deleteCase(thread.id);
    await expect(reuseId()).rejects.toMatchObject({ status: 409 });
  });

  test('a late retry does not restore a deleted comment', async () => {
    const { id, body } = await author.postOn(thread);
    await author.deleteComment(thread.id, id);
    await expect(author.postComment(thread.id, { id, body })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('deleting a case deletes the comments on it', async () => {
    await author.postOn(thread);
    await (await community.connectOwner(thread)).deleteCase(thread.id);
    expect((await author.exportUserData()).comments).toEqual([]);
  });
});

import { beforeEach, describe, expect, test } from 'vitest';
import { buildCase } from '../support/case-builders';
import { COMMUNITY_BACKENDS } from './community-backends';

describe.each(COMMUNITY_BACKENDS)('reports and bans $name', ({ startCommunity }) => {
  const thread = buildCase({ visibility: 'public', nickname: 'saltbush', note: 'Via my agent' });
  const otherThread = buildCase();
  let community;
  let moderator;
  let author;
  let commentId;

  beforeEach(async () => {
    community = await startCommunity([thread, otherThread]);
    moderator = community.moderator;
    author = await community.connectMember();
    commentId = (await author.postOn(thread)).id;
  });

  test('two reports queue a comment and leave it shown', async () => {
    await community.sendReports({ commentId }, 2);
    expect((await moderator.listQueue()).items).toMatchObject([
      { commentId, reportCount: 2, reasons: ['Spam'], comment: { hidden: false } },
    ]);
  });

  test('three racing reports hide a comment from others and from the count', async () => {
    const [reporter] = await community.sendReports({ commentId }, 3);
    expect(await reporter.listBodies(thread)).toEqual([]);
    expect((await reporter.getCase(thread.id)).commentCount).toBe(0);
  });

  test('the author sees a hidden comment marked as hidden', async () => {
    await moderator.setCommentHidden(thread.id, commentId, true);
    expect((await author.listComments(thread.id)).items).toMatchObject([{ hidden: true }]);
  });

  test('an author cannot report their own comment', async () => {
    await expect(author.reportContent({ commentId, reason: 'Spam' })).rejects.toMatchObject({
      status: 403,
    });
  });

  test('Restore shows the comment and clears its count', async () => {
    await community.sendReports({ commentId }, 3);
    await moderator.setCommentHidden(thread.id, commentId, false);
    await community.sendReports({ commentId }, 1);
    expect((await moderator.listQueue()).items).toMatchObject([
      { reportCount: 1, comment: { hidden: false } },
    ]);
  });

  test('an account cannot report a restored comment again', async () => {
    const [reporter] = await community.sendReports({ commentId }, 1);
    await moderator.setCommentHidden(thread.id, commentId, false);
    await expect(reporter.reportContent({ commentId, reason: 'Spam' })).rejects.toMatchObject({
      status: 409,
    });
  });

  test('Hide moves a comment from the queue to the hidden list', async () => {
    await community.sendReports({ commentId }, 1);
    await moderator.setCommentHidden(thread.id, commentId, true);
    expect((await moderator.listQueue()).total).toBe(0);
    expect((await moderator.listQueue({ status: 'hidden' })).items).toMatchObject([{ commentId }]);
  });

  test("three reports hide a timeline's text, which stays readable in the queue", async () => {
    await community.sendReports({ caseId: thread.id }, 3);
    expect(await author.getCase(thread.id)).toMatchObject({
      nickname: null,
      milestones: [{ note: null }],
    });
    expect((await moderator.listQueue()).items).toMatchObject([
      { nickname: 'saltbush', notes: ['Via my agent'], isTextHidden: true },
    ]);
  });

  test('the queue omits content that its owner has withdrawn', async () => {
    await community.sendReports({ caseId: thread.id }, 1);
    await community.sendReports({ commentId }, 1);
    const owner = await community.connectOwner(thread);
    await owner.setVisibility('anonymous');
    expect((await moderator.listQueue()).items).toMatchObject([{ kind: 'comment' }]);
    await owner.setVisibility('private');
    expect((await moderator.listQueue()).items).toEqual([]);
  });

  test('a ban stops posting everywhere until it is lifted', async () => {
    await moderator.banAuthor({ commentId });
    await expect(author.postOn(otherThread)).rejects.toMatchObject({
      detail: { code: 'posting_banned' },
    });
    await moderator.liftBan((await moderator.listBans()).items[0].id);
    expect((await author.postOn(otherThread)).isMine).toBe(true);
  });

  test('a ban outlasts the comment and its thread', async () => {
    await moderator.banAuthor({ commentId });
    await (await community.connectOwner(thread)).deleteCase(thread.id);
    expect((await author.getPostingStatus()).isBanned).toBe(true);
  });

  test('two names of one account are banned and lifted apart', async () => {
    await moderator.banAuthor({ commentId: (await author.postOn(otherThread)).id });
    await moderator.banAuthor({ commentId });
    await moderator.liftBan((await moderator.listBans()).items[0].id);
    expect((await moderator.listBans()).total).toBe(1);
  });

  test('actions are logged, newest first', async () => {
    await moderator.setCommentHidden(thread.id, commentId, true);
    await moderator.banAuthor({ commentId });
    expect((await moderator.listLogEntries()).items).toMatchObject([
      { action: 'ban_author', caseId: thread.id, isMine: true },
      { action: 'hide_comment', caseId: thread.id, isMine: true },
    ]);
  });
});

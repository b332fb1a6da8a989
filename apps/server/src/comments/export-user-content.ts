import type { UserContent } from '@visa-timeline/core/api/comments';
import type { Database } from '../db/connection';
import { listBlocks } from './block-store';
import { getPostingStatus } from './posting-status';

export async function exportUserContent(db: Database, userId: string): Promise<UserContent> {
  return {
    comments: await db
      .selectFrom('comments')
      .select(['id', 'caseId', 'body', 'hidden', 'createdAt'])
      .where('authorId', '=', userId)
      .orderBy('serial')
      .execute(),
    reports: await db
      .selectFrom('reports')
      .select(['id', 'commentId', 'caseId', 'reason', 'createdAt'])
      .where('reporterId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    blocks: await listBlocks(db, userId),
    claims: await db
      .selectFrom('importClaims')
      .select(['caseId', 'createdAt'])
      .where('userId', '=', userId)
      .orderBy('createdAt')
      .execute(),
    postingStatus: await getPostingStatus(db, userId),
  };
}

import type { Viewer } from '@visa-timeline/core/access/case-access';
import type { LogEntry, ModerationAction } from '@visa-timeline/core/api/moderation';
import { type Page, PAGE_SIZE } from '@visa-timeline/core/api/page';
import { buildSerialPage, getSerialBound } from '@visa-timeline/core/comments/serial-page';
import type { CommunityWrite } from '../comments/community-transaction';
import type { Database } from '../db/connection';

export async function logAction(
  { transaction, viewer, now }: CommunityWrite,
  action: ModerationAction,
  subject: { caseId?: string; commentId?: string; detail?: string } = {},
): Promise<void> {
  await transaction
    .insertInto('moderationLog')
    .values({ ...subject, action, moderatorId: viewer.id, createdAt: now })
    .execute();
}

export async function listLogEntries(
  db: Database,
  moderator: Viewer,
  cursor: string | undefined,
): Promise<Page<LogEntry>> {
  const rows = await db
    .selectFrom('moderationLog as log')
    .leftJoin('cases', (join) =>
      join.onRef('cases.id', '=', 'log.caseId').on('cases.visibility', '!=', 'private'),
    )
    .select([
      'log.serial',
      'action',
      'cases.id as caseId',
      'detail',
      'moderatorId',
      'log.createdAt',
    ])
    .select(({ fn }) => fn.countAll<number>().over().as('total'))
    .where('log.serial', '<', getSerialBound(cursor))
    .orderBy('log.serial', 'desc')
    .limit(PAGE_SIZE + 1)
    .execute();
  const entries = rows.map(({ moderatorId, total, ...entry }) => ({
    ...entry,
    isMine: moderatorId === moderator.id,
  }));
  return buildSerialPage(entries, cursor, rows[0]?.total ?? 0);
}

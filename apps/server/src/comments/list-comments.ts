import { canViewCase, type Viewer } from '@visa-timeline/core/access/case-access';
import { buildCommentView } from '@visa-timeline/core/access/comment-views';
import type { CommentView } from '@visa-timeline/core/api/comments';
import { createCaseUnavailableError } from '@visa-timeline/core/api/errors';
import { type Page, PAGE_SIZE } from '@visa-timeline/core/api/page';
import { buildSerialPage, getSerialBound } from '@visa-timeline/core/comments/serial-page';
import type { CommentSource, NamingCase } from '@visa-timeline/core/comments/types';
import type { ServerContext } from '../context';
import { definePreparedQuery, formatColumns, formatTimestampColumns } from '../db/prepared-query';
import { listBlockedAliasIds } from './block-store';

const COMMENT_FIELDS = [
  'id',
  'serial',
  'caseId',
  'authorId',
  'aliasId',
  'body',
  'hidden',
  'labelNumber',
  'publicCase',
];

interface ThreadRow {
  thread: NamingCase;
  total: number;
  comments: Omit<CommentSource, 'thread'>[] | null;
}

// $1 is the case, $2 the viewer, $3 whether they moderate, and $4 their blocked aliases.
const LISTED_CONDITION =
  'case_id = $1 and (not hidden or author_id = $2 or $3) and alias_id <> all($4)';

const selectThread = definePreparedQuery<ThreadRow>(
  'select-thread',
  `select fields as thread,
     (select count(*) from comments where ${LISTED_CONDITION}) as total,
     (select json_agg(page order by serial desc) from (
        select ${formatColumns(COMMENT_FIELDS)}, ${formatTimestampColumns(['createdAt'])}
        from comment_sources where ${LISTED_CONDITION} and serial < $5
        order by serial desc limit ${PAGE_SIZE + 1}
      ) page) as comments
   from naming_cases where id = $1`,
);

export async function listComments(
  { db, pool }: ServerContext,
  viewer: Viewer | null,
  caseId: string,
  cursor: string | undefined,
): Promise<Page<CommentView>> {
  const [row] = await selectThread(
    pool,
    caseId,
    viewer?.id ?? null,
    viewer?.isModerator ?? false,
    viewer ? await listBlockedAliasIds(db, viewer.id, caseId) : [],
    getSerialBound(cursor),
  );
  if (!row || !canViewCase(viewer, row.thread)) throw createCaseUnavailableError();
  const page = buildSerialPage(row.comments ?? [], cursor, row.total);
  const items = page.items.map((comment) =>
    buildCommentView({ ...comment, thread: row.thread }, viewer),
  );
  return { ...page, items };
}

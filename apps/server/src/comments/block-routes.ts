import { buildBlock } from '@visa-timeline/core/access/comment-access';
import { blockInputSchema, idParamsSchema } from '@visa-timeline/core/api/comment-schemas';
import { buildSinglePage } from '@visa-timeline/core/comments/serial-page';
import { defineRoute, type Route } from '../http/route';
import { deleteBlock, insertBlock, listBlocks } from './block-store';
import { runCommunityWrite } from './community-transaction';
import { lockViewableComment } from './content-locks';

export const blockRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/v1/blocks',
    summary: 'List the names that the signed-in user has blocked',
    access: 'user',
    handle: async ({ viewer }, { db }) => buildSinglePage(await listBlocks(db, viewer.id)),
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/blocks',
    summary: 'Block the name that a comment is shown under',
    access: 'user',
    body: blockInputSchema,
    handle: ({ viewer, body }, context) =>
      runCommunityWrite(context, viewer, async (write) => {
        const comment = await lockViewableComment(write, body.commentId);
        await insertBlock(write.transaction, buildBlock(viewer, comment), write.now);
      }),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/blocks/:id',
    summary: "Delete one of the signed-in user's blocks",
    access: 'user',
    params: idParamsSchema,
    handle: ({ viewer, params }, { db }) => deleteBlock(db, viewer.id, params.id),
  }),
];

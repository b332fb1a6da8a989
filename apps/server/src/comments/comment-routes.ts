import { caseParamsSchema } from '@visa-timeline/core/api/case-schemas';
import {
  commentInputSchema,
  commentParamsSchema,
  commentPatchSchema,
  serialPageQuerySchema,
} from '@visa-timeline/core/api/comment-schemas';
import type { RateLimit } from '../http/rate-limiter';
import { defineRoute, type Route } from '../http/route';
import { reviewComment } from '../moderation/review-content';
import { deleteOwnComment, postComment } from './comment-service';
import { findComment } from './comment-store';
import { runCommunityWrite } from './community-transaction';
import { listComments } from './list-comments';
import { getPostingStatus, recordRulesAcceptance } from './posting-status';

const COMMENTS_PER_USER: RateLimit = { name: 'comment', maxCount: 30, windowSeconds: 3600 };

export const commentRoutes: Route[] = [
  defineRoute({
    method: 'GET',
    url: '/v1/cases/:id/comments',
    summary: "List a case's comments, newest first",
    access: 'optional-user',
    params: caseParamsSchema,
    query: serialPageQuerySchema,
    handle: ({ viewer, params, query }, context) =>
      listComments(context, viewer, params.id, query.cursor),
  }),
  defineRoute({
    method: 'POST',
    url: '/v1/cases/:id/comments',
    summary: 'Post a comment; a repeated id posts once',
    access: 'user',
    params: caseParamsSchema,
    body: commentInputSchema,
    handle: async ({ viewer, params, body }, context) => {
      const stored = await findComment(context.db, body.id);
      const isRepeated = stored?.authorId === viewer.id && stored.caseId === params.id;
      if (!isRepeated) await context.rateLimiter.consume(COMMENTS_PER_USER, viewer.id);
      return runCommunityWrite(context, viewer, (write) => postComment(write, params.id, body));
    },
  }),
  defineRoute({
    method: 'PATCH',
    url: '/v1/cases/:id/comments/:commentId',
    summary: 'Hide a comment, or restore it and clear its reports',
    access: 'moderator',
    params: commentParamsSchema,
    body: commentPatchSchema,
    handle: ({ viewer, params, body }, context) =>
      runCommunityWrite(context, viewer, (write) =>
        reviewComment(write, params.id, params.commentId, body.hidden),
      ),
  }),
  defineRoute({
    method: 'DELETE',
    url: '/v1/cases/:id/comments/:commentId',
    summary: "Delete one of the signed-in user's comments",
    access: 'user',
    params: commentParamsSchema,
    handle: ({ viewer, params }, context) =>
      runCommunityWrite(context, viewer, (write) =>
        deleteOwnComment(write, params.id, params.commentId),
      ),
  }),
  defineRoute({
    method: 'GET',
    url: '/v1/users/me/posting-status',
    summary: 'Get whether the signed-in user has accepted the rules, and is banned from posting',
    access: 'user',
    handle: ({ viewer }, { db }) => getPostingStatus(db, viewer.id),
  }),
  defineRoute({
    method: 'PUT',
    url: '/v1/users/me/rules-acceptance',
    summary: 'Accept the community rules',
    access: 'user',
    handle: ({ viewer }, context) =>
      runCommunityWrite(context, viewer, ({ transaction, now }) =>
        recordRulesAcceptance(transaction, viewer.id, now),
      ),
  }),
];

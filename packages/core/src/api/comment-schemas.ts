import Joi from 'joi';
import { containsAbusiveWords } from '../text/abusive-words';
import { hasVisibleCharacters } from '../text/invisible-characters';
import {
  type CommentInput,
  type ContentTarget,
  MAX_COMMENT_LENGTH,
  type ReportInput,
} from './comments';
import { type CasePatch, QUEUE_STATUSES, type QueueQuery } from './moderation';
import { createTextSchema, uuidSchema } from './validation';

const MAX_REASON_LENGTH = 280;

const serialCursorSchema = Joi.string()
  .pattern(/^\d{1,15}$/)
  .message('{{#label}} must be the "next" value of the previous page');

const commentBodySchema = createTextSchema(MAX_COMMENT_LENGTH)
  .custom((body: string, helpers) => {
    if (!hasVisibleCharacters(body)) return helpers.error('string.empty');
    return containsAbusiveWords(body) ? helpers.error('string.abusive') : body;
  })
  .required()
  .messages({
    'string.empty': 'Write a comment first.',
    'string.abusive': "That comment has words that the community rules don't allow.",
  });

const targetKeys = { commentId: uuidSchema, caseId: uuidSchema };

export const idParamsSchema = Joi.object<{ id: string }>({ id: uuidSchema.required() });

export const commentParamsSchema = Joi.object<{ id: string; commentId: string }>({
  id: uuidSchema.required(),
  commentId: uuidSchema.required(),
});

export const serialPageQuerySchema = Joi.object<{ cursor?: string }>({
  cursor: serialCursorSchema,
});

export const idPageQuerySchema = Joi.object<{ cursor?: string }>({ cursor: uuidSchema });

export const commentInputSchema = Joi.object<CommentInput>({
  id: uuidSchema.required(),
  body: commentBodySchema,
});

export const commentPatchSchema = Joi.object<{ hidden: boolean }>({
  hidden: Joi.boolean().required(),
});

export const blockInputSchema = Joi.object<{ commentId: string }>({
  commentId: uuidSchema.required(),
});

export const contentTargetSchema = Joi.object<ContentTarget>(targetKeys).xor('commentId', 'caseId');

export const reportInputSchema = Joi.object<ReportInput>({
  ...targetKeys,
  reason: createTextSchema(MAX_REASON_LENGTH).required(),
}).xor('commentId', 'caseId');

export const queueQuerySchema = Joi.object<QueueQuery>({
  status: Joi.string().valid(...QUEUE_STATUSES),
  cursor: serialCursorSchema,
});

export const casePatchSchema = Joi.object<CasePatch>({
  verified: Joi.boolean(),
  isTextHidden: Joi.boolean(),
}).xor('verified', 'isTextHidden');

export const importPatchSchema = Joi.object<{ verified: true }>({
  verified: Joi.boolean().valid(true).required(),
});

import Joi from 'joi';
import { OPTIONAL_ANSWERS } from '../case/enums';
import { stageSchema, stateSchema, streamSchema, visibilitySchema } from './case-schemas';
import { type CaseEdit, type EditsRequest, MAX_EDITS_PER_REQUEST } from './edits';
import { storableTextSchema, uuidSchema } from './validation';

const MAX_MILESTONES_PER_EDIT = 40;
const MAX_READ_ONLY_LENGTH = 200;

const nullableTextSchema = storableTextSchema.allow(null, '');
// Accepted and ignored, so that a client can send back a field that it received.
const readOnlySchema = nullableTextSchema.max(MAX_READ_ONLY_LENGTH).strip();

/**
 * Checks structure only. `applyEdit` checks the values, so that an edit with an invalid value is
 * refused alone and does not fail the request that carries it.
 */
const caseEditSchema = Joi.object<CaseEdit>({
  id: uuidSchema.required(),
  deviceId: uuidSchema.required(),
  baseRevision: Joi.number().integer().min(0).required(),
  create: Joi.boolean(),
  details: Joi.object({
    stream: streamSchema,
    occupationCode: storableTextSchema,
    occupationTitle: readOnlySchema,
    state: stateSchema,
    visibility: visibilitySchema,
    nickname: nullableTextSchema,
    ...Object.fromEntries(OPTIONAL_ANSWERS.map((answer) => [answer, Joi.boolean().allow(null)])),
  }).messages({ 'object.unknown': '{{#label}} is not allowed. A date is a milestone in "put".' }),
  put: Joi.array()
    .items(
      Joi.object({
        id: uuidSchema.required(),
        stage: stageSchema.required(),
        date: storableTextSchema.required(),
        note: nullableTextSchema.default(null),
        dueDate: storableTextSchema.allow(null),
        caseId: readOnlySchema,
        recordedAt: readOnlySchema,
      }),
    )
    .max(MAX_MILESTONES_PER_EDIT)
    .unique('id'),
  remove: Joi.array().items(uuidSchema).max(MAX_MILESTONES_PER_EDIT),
});

export const editsRequestSchema = Joi.object<EditsRequest>({
  userId: uuidSchema.required(),
  edits: Joi.array().items(caseEditSchema).max(MAX_EDITS_PER_REQUEST).required(),
});

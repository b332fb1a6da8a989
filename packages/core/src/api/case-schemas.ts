import Joi from 'joi';
import { STAGES, STATES, STREAMS, VISIBILITIES } from '../case/enums';
import type { CaseDetails, Milestone } from '../case/types';
import { isOccupationCode } from '../occupations/occupations';
import { calendarDateSchema, createTextSchema, uuidSchema } from './validation';

export const MAX_NOTE_LENGTH = 280;
const MAX_NICKNAME_LENGTH = 30;

export const streamSchema = Joi.string().valid(...STREAMS);
export const stateSchema = Joi.string().valid(...STATES);
export const stageSchema = Joi.string().valid(...STAGES);
export const visibilitySchema = Joi.string().valid(...VISIBILITIES);
export const occupationCodeSchema = Joi.string().custom((value: string, helpers) =>
  isOccupationCode(value)
    ? value
    : helpers.message({
        custom: '{{#label}} must be a six-digit ANZSCO code from the occupation list',
      }),
);

export const caseParamsSchema = Joi.object<{ id: string }>({ id: uuidSchema.required() });

function requireChoice(schema: Joi.StringSchema, message: string): Joi.StringSchema {
  return schema.empty(null).required().messages({ 'any.required': message });
}

/** The rules for the details of a user's case. Other keys of the validated object are ignored. */
export const caseDetailsSchema = Joi.object<CaseDetails>({
  stream: requireChoice(streamSchema, 'Choose a stream.'),
  occupationCode: requireChoice(occupationCodeSchema, 'Choose an occupation.'),
  state: requireChoice(stateSchema, 'Choose a state or territory.'),
  visibility: requireChoice(visibilitySchema, 'Choose who can see your timeline.'),
  nickname: createTextSchema(MAX_NICKNAME_LENGTH).allow(null, ''),
}).unknown();

/** The rules for a milestone's fields. `case/milestone-rules` has those for its date and order. */
export const milestoneSchema = Joi.object<Milestone>({
  stage: requireChoice(stageSchema, 'Choose a stage.'),
  note: createTextSchema(MAX_NOTE_LENGTH).allow(null, ''),
  dueDate: calendarDateSchema.allow(null),
}).unknown();

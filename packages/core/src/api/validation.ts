import Joi from 'joi';
import { isCalendarDate } from '../dates/calendar-date';
import { countCodePoints, isStorableText } from '../text/code-points';
import { formatNumber } from '../text/format-count';
import { ApiError, type ErrorDetail } from './errors';

const UUID_PATTERN = /^[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$/;

// Joi's guid() accepts braces and other separators, which PostgreSQL would normalise or reject.
export const uuidSchema = Joi.string()
  .lowercase()
  .pattern(UUID_PATTERN)
  .message('{{#label}} must be a UUID');

// Joi's isoDate() converts 30 February to 2 March.
export const calendarDateSchema = Joi.string().custom((value: string, helpers) =>
  isCalendarDate(value)
    ? value
    : helpers.message({ custom: '{{#label}} must be a calendar date in the form YYYY-MM-DD' }),
);

export const storableTextSchema = Joi.string()
  .trim()
  .custom((value: string, helpers) =>
    isStorableText(value)
      ? value
      : helpers.message({ custom: "That text has characters that can't be saved." }),
  );

/** Returns a schema for trimmed text of at most `maxLength` code points. */
export function createTextSchema(maxLength: number): Joi.StringSchema {
  return storableTextSchema.custom((value: string, helpers) =>
    countCodePoints(value) <= maxLength
      ? value
      : helpers.message({ custom: `Use ${formatNumber(maxLength)} characters at most.` }),
  );
}

function toErrorDetail({ message, details }: Joi.ValidationError): ErrorDetail {
  const field = details[0]?.path.join('.');
  return { code: 'invalid_input', message, ...(field ? { field } : {}) };
}

export function findSchemaError(schema: Joi.Schema, input: unknown): ErrorDetail | null {
  const { error } = schema.validate(input);
  return error ? toErrorDetail(error) : null;
}

/** Returns `input` with the schema's conversions and defaults, or throws a 400 `ApiError`. */
export function parseInput<T>(schema: Joi.Schema<T>, input: unknown): T {
  const result = schema.validate(input);
  if (result.error) throw new ApiError(400, toErrorDetail(result.error));
  return result.value;
}

import Joi from 'joi';
import type { Stream } from '../case/enums';
import { MIN_MILESTONE_DATE } from '../case/milestone-rules';
import type { CalendarDate } from '../dates/calendar-date';
import { streamSchema } from './case-schemas';
import { createInvalidInputError } from './errors';
import { calendarDateSchema } from './validation';

const MAX_MONTHS = 120;
const MAX_URL_LENGTH = 500;
// A pattern, because React Native's URL class does not parse hosts as browsers do.
const DEPARTMENT_URL_PATTERN = /^https:\/\/([a-z0-9-]+\.)*homeaffairs\.gov\.au([/?#][!-~]*)?$/i;

/** The department's processing times for one stream, as a moderator copied them. */
export interface PublishedTimesInput {
  /** The months within which 50% of applications were decided. It may be fractional. */
  p50Months: number;
  p90Months: number;
  publishedAt: CalendarDate;
  url: string;
}

export interface PublishedTimes extends PublishedTimesInput {
  stream: Stream;
}

const monthsSchema = Joi.number()
  .positive()
  .max(MAX_MONTHS)
  .required()
  .messages({
    'months.order': "The 90% time can't be shorter than the 50% time.",
    '*': `Enter a number of months above 0, up to ${MAX_MONTHS}.`,
  });

export const publishedTimesParamsSchema = Joi.object<{ stream: Stream }>({
  stream: streamSchema.required(),
});

export const publishedTimesInputSchema = Joi.object<PublishedTimesInput>({
  p50Months: monthsSchema,
  p90Months: monthsSchema.custom((value: number, helpers) => {
    const [{ p50Months }] = helpers.state.ancestors as [PublishedTimesInput];
    return value < p50Months ? helpers.error('months.order') : value;
  }),
  publishedAt: calendarDateSchema.required(),
  url: Joi.string()
    .trim()
    .max(MAX_URL_LENGTH)
    .pattern(DEPARTMENT_URL_PATTERN)
    .required()
    .messages({ '*': 'Enter an https link to a page on homeaffairs.gov.au.' }),
});

/** Throws a 400 unless `publishedAt` is from 2000 to `today`. The schema has no clock. */
export function assertPublishedDate(publishedAt: CalendarDate, today: CalendarDate): void {
  if (publishedAt < MIN_MILESTONE_DATE || publishedAt > today) {
    throw createInvalidInputError('Enter a date between 2000 and today.', 'publishedAt');
  }
}

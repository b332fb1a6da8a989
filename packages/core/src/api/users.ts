import Joi from 'joi';
import type { Timestamp } from '../dates/calendar-date';
import { createTextSchema } from './validation';

const MAX_DISPLAY_NAME_LENGTH = 100;

/** Sent to its own user only. */
export interface User {
  id: string;
  /** Null if the account's sign-in provider is not the authority for an address. */
  email: string | null;
  /** The app never asks for it, and others see only a case's nickname or label. */
  displayName: string | null;
  isModerator: boolean;
  acceptedDisclaimerAt: Timestamp | null;
  createdAt: Timestamp;
}

export interface UserPatch {
  displayName?: string | null;
  /** The server records the time, because device clocks are not trusted. */
  acceptedDisclaimer?: true;
}

export const userPatchSchema = Joi.object<UserPatch>({
  displayName: createTextSchema(MAX_DISPLAY_NAME_LENGTH).allow(null),
  acceptedDisclaimer: Joi.boolean().valid(true),
}).messages({
  'object.unknown': '{{#label}} is not allowed. Send "displayName" or "acceptedDisclaimer": true.',
});

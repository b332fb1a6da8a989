import Joi from 'joi';
import type { Timestamp } from '../dates/calendar-date';

/** Sent to its own user only. */
export interface User {
  id: string;
  /** Null if a sign-in provider gave no address. */
  email: string | null;
  displayName: string | null;
  isModerator: boolean;
  acceptedDisclaimerAt: Timestamp | null;
  createdAt: Timestamp;
}

export interface UserPatch {
  /** The server records the time, because device clocks are not trusted. */
  acceptedDisclaimer?: true;
}

export const userPatchSchema = Joi.object<UserPatch>({
  acceptedDisclaimer: Joi.boolean().valid(true),
});

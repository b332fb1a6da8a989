import Joi from 'joi';
import type { Timestamp } from '../dates/calendar-date';

/** Sent to its own user only. */
export interface User {
  id: string;
  /** Null if the account's sign-in provider is not the authority for an address. */
  email: string | null;
  /** Always null: the app asks for no name, and others see only a case's nickname or label. */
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

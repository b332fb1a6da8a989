import type { Timestamp } from '@visa-timeline/core/dates/calendar-date';
import type { Generated } from 'kysely';

export interface UserTables {
  users: {
    id: Generated<string>;
    email: string | null;
    displayName: string | null;
    isModerator: Generated<boolean>;
    /** The `isTextHidden` of the last deleted case, which the user's next case inherits. */
    wasTextHidden: Generated<boolean>;
    acceptedDisclaimerAt: Timestamp | null;
    createdAt: Generated<Timestamp>;
  };
}

import type { Timestamp } from '../dates/calendar-date';
import type { Provider } from './auth';
import type { OwnCase } from './cases';
import type { UserContent } from './comments';
import type { User } from './users';

/** Omits the credentials: the hashes of codes and tokens, and Apple's refresh token. */
export interface SignInRecords {
  identities: { provider: Provider; subject: string; email: string | null; createdAt: Timestamp }[];
  sessions: { lastUsedAt: Timestamp }[];
  pendingCodes: { email: string; expiresAt: Timestamp }[];
}

/** What the backend keeps to apply each edit and comment exactly once. */
export interface SyncRecords {
  edits: { id: string; errorCode: string | null }[];
  deletedIds: string[];
  /** Includes the ids of deleted comments. */
  commentIds: string[];
}

export interface UserDataExport extends UserContent {
  exportedAt: Timestamp;
  user: User;
  case: OwnCase | null;
  /** What the user did as a moderator, newest first. */
  moderatorActions: { action: string; createdAt: Timestamp }[];
  signIn: SignInRecords;
  sync: SyncRecords;
}

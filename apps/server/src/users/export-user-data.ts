import type {
  SignInRecords,
  SyncRecords,
  UserDataExport,
} from '@visa-timeline/core/api/user-data-export';
import type { User } from '@visa-timeline/core/api/users';
import { findOwnCase } from '../cases/own-case-service';
import { exportUserContent } from '../comments/export-user-content';
import type { Database } from '../db/connection';
import { getUser } from './user-store';

async function exportSignInRecords(db: Database, { id, email }: User): Promise<SignInRecords> {
  return {
    identities: await db
      .selectFrom('identities')
      .select(['provider', 'subject', 'email', 'createdAt'])
      .where('userId', '=', id)
      .orderBy('createdAt')
      .execute(),
    sessions: await db
      .selectFrom('sessions')
      .select('lastUsedAt')
      .where('userId', '=', id)
      .orderBy('lastUsedAt')
      .execute(),
    // Another account's request to move to this address belongs to that account's export.
    pendingCodes: await db
      .selectFrom('signInCodes')
      .select(['email', 'expiresAt'])
      .where((builder) =>
        builder('userId', '=', id).or(builder('userId', 'is', null).and('email', '=', email)),
      )
      .orderBy('id')
      .execute(),
  };
}

async function exportSyncRecords(db: Database, userId: string): Promise<SyncRecords> {
  const deleted = await db
    .selectFrom('deletedIds')
    .select('id')
    .where('userId', '=', userId)
    .execute();
  const comments = await db
    .selectFrom('usedCommentIds')
    .select('id')
    .where('authorId', '=', userId)
    .execute();
  return {
    edits: await db
      .selectFrom('editOutcomes')
      .select(['editId as id', 'errorCode'])
      .where('userId', '=', userId)
      .execute(),
    deletedIds: deleted.map(({ id }) => id),
    commentIds: comments.map(({ id }) => id),
  };
}

export async function exportUserData(
  db: Database,
  userId: string,
  now: Date,
): Promise<UserDataExport> {
  const user = await getUser(db, userId);
  return {
    exportedAt: now.toISOString(),
    user,
    case: await findOwnCase(db, user),
    ...(await exportUserContent(db, userId)),
    moderatorActions: await db
      .selectFrom('moderationLog')
      .select(['action', 'createdAt'])
      .where('moderatorId', '=', userId)
      .orderBy('serial', 'desc')
      .execute(),
    signIn: await exportSignInRecords(db, user),
    sync: await exportSyncRecords(db, userId),
  };
}

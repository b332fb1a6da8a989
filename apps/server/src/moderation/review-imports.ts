import {
  assertImported,
  createImportUnavailableError,
} from '@visa-timeline/core/access/comment-access';
import { getViewableCase } from '../cases/case-store';
import type { CommunityWrite } from '../comments/community-transaction';
import type { Database } from '../db/connection';
import { removeImport, setImportVerified } from '../imports/import-moderation';
import { logAction } from './moderation-log';

// No case is locked first here: an import locks its cases only after the imports' own lock.

export async function isImportedCase(db: Database, caseId: string): Promise<boolean> {
  const row = await db
    .selectFrom('cases')
    .select('source')
    .where('id', '=', caseId)
    .executeTakeFirst();
  return row?.source === 'imported';
}

export async function verifyImportedCase(
  write: CommunityWrite,
  caseId: string,
  verified: boolean,
): Promise<void> {
  assertImported(await getViewableCase(write.transaction, caseId, write.viewer));
  await setImportVerified(write.transaction, { caseId }, verified);
  // Throws if another moderator removed the case while this request waited for the lock.
  await getViewableCase(write.transaction, caseId, write.viewer);
  await logAction(write, verified ? 'verify_case' : 'unverify_case', { caseId });
}

export async function removeImportedCase(write: CommunityWrite, caseId: string): Promise<void> {
  const removedCount = await removeImport(write.transaction, { caseId });
  if (removedCount > 0) await logAction(write, 'remove_case');
}

async function getSourceName(db: Database, sourceId: string): Promise<string> {
  const { name } = await db
    .selectFrom('importSources')
    .select('name')
    .where('id', '=', sourceId)
    .executeTakeFirstOrThrow(() => createImportUnavailableError());
  return name;
}

export async function verifySource(write: CommunityWrite, sourceId: string): Promise<void> {
  const detail = await getSourceName(write.transaction, sourceId);
  await setImportVerified(write.transaction, { sourceId }, true);
  await logAction(write, 'verify_import', { detail });
}

export async function removeSource(write: CommunityWrite, sourceId: string): Promise<void> {
  const detail = await getSourceName(write.transaction, sourceId);
  await removeImport(write.transaction, { sourceId });
  await logAction(write, 'remove_import', { detail });
}

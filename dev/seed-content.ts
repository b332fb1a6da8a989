import type { CaseRecord } from '@visa-timeline/core/case/types';
import { insertCases } from '@visa-timeline/server/cases/case-store';
import { insertComment } from '@visa-timeline/server/comments/comment-store';
import type { Database } from '@visa-timeline/server/db/connection';
import { reportContent } from '@visa-timeline/server/moderation/report-content';
import { SAMPLE_SOURCE } from './sample-community/sample-source';
import type { SampleContent } from './sample-community/simulate-content';

async function insertImport(transaction: Database, records: readonly CaseRecord[]): Promise<void> {
  const importedAt = new Date().toISOString();
  // The keys are the cases' ids, so no row of a real sheet matches them.
  const rows = records.map(({ id }) => ({
    sourceId: SAMPLE_SOURCE.id,
    caseId: id,
    contentKey: id,
    lodgementKey: id,
  }));
  await insertCases(transaction, records);
  await transaction
    .insertInto('importSources')
    .values({ ...SAMPLE_SOURCE, importedAt })
    .execute();
  await transaction.insertInto('importRows').values(rows).execute();
}

/** The authors, the reporters and the cases that are commented on must already exist. */
export function seedContent(
  db: Database,
  { importedCases = [], comments = [], reports = [] }: Partial<SampleContent>,
): Promise<void> {
  const now = new Date().toISOString();
  return db.transaction().execute(async (transaction) => {
    if (importedCases.length > 0) await insertImport(transaction, importedCases);
    for (const comment of comments) await insertComment(transaction, comment);
    for (const { reporterId, ...input } of reports) {
      await reportContent(
        { transaction, viewer: { id: reporterId, isModerator: false }, now },
        input,
      );
    }
  });
}

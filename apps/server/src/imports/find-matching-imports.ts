import { MATCHED_FIELDS, matchImports } from '@visa-timeline/core/case/match-imports';
import { deriveProgress } from '@visa-timeline/core/case/timeline';
import type { EditableCase } from '@visa-timeline/core/case/types';
import type { Database } from '../db/connection';

/** Returns the ids of the imported cases that could be `userCase`, the closest first. */
export async function findMatchingImports(db: Database, userCase: EditableCase): Promise<string[]> {
  const progress = deriveProgress(userCase.milestones);
  const candidates = await db
    .selectFrom('cases')
    .select(['id', ...MATCHED_FIELDS])
    .where('source', '=', 'imported')
    // A null date equals nothing in SQL, so it selects no case.
    .where((builder) =>
      builder.or([
        builder('visaLodgedAt', '=', progress.visaLodgedAt),
        builder('nominationLodgedAt', '=', progress.nominationLodgedAt),
      ]),
    )
    .execute();
  return matchImports({ ...userCase, ...progress }, candidates);
}

import { deriveProgress } from '@visa-timeline/core/case/timeline';
import { getCanonicalOccupationCode } from '@visa-timeline/core/occupations/occupations';
import { sortBy } from 'es-toolkit';
import type { Database } from '../db/connection';
import type { ImportedContent } from './sheet-types';

const MAX_MATCH_COUNT = 5;
const COMPARED_FIELDS = ['occupationCode', 'state', 'visaLodgedAt', 'nominationLodgedAt'] as const;

type ComparedFields = Record<(typeof COMPARED_FIELDS)[number], string | null>;

/** Returns, for each field that both cases state, whether they agree. */
function compareFields(left: ComparedFields, right: ComparedFields): boolean[] {
  return COMPARED_FIELDS.flatMap((field) => {
    const [leftValue, rightValue] = [left[field], right[field]];
    if (leftValue === null || rightValue === null) return [];
    if (field !== 'occupationCode') return leftValue === rightValue;
    return getCanonicalOccupationCode(leftValue) === getCanonicalOccupationCode(rightValue);
  });
}

/**
 * Returns the ids of the imported cases that could be `userCase`, the closest first. They have its
 * stream and one of its lodgement dates, and contradict none of `COMPARED_FIELDS`.
 */
export async function findMatchingImports(
  db: Database,
  userCase: Pick<ImportedContent, 'stream' | 'occupationCode' | 'state' | 'milestones'>,
): Promise<string[]> {
  const own = { ...userCase, ...deriveProgress(userCase.milestones) };
  const candidates = await db
    .selectFrom('cases')
    .select(['id', ...COMPARED_FIELDS])
    .where('source', '=', 'imported')
    .where('stream', '=', own.stream)
    // A null date equals nothing in SQL, so it selects no case.
    .where((builder) =>
      builder.or([
        builder('visaLodgedAt', '=', own.visaLodgedAt),
        builder('nominationLodgedAt', '=', own.nominationLodgedAt),
      ]),
    )
    .orderBy('id')
    .execute();
  const matches = candidates
    .map((candidate) => ({ id: candidate.id, comparisons: compareFields(own, candidate) }))
    .filter(({ comparisons }) => !comparisons.includes(false));
  return sortBy(matches, [({ comparisons }) => -comparisons.length])
    .slice(0, MAX_MATCH_COUNT)
    .map(({ id }) => id);
}

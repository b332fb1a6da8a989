import { sortBy } from 'es-toolkit/array/sortBy';
import { getCanonicalOccupationCode } from '../occupations/occupations';
import type { CaseProgress, CaseRecord } from './types';

const MAX_MATCH_COUNT = 5;
const LODGEMENT_FIELDS = ['visaLodgedAt', 'nominationLodgedAt'] as const;
export const MATCHED_FIELDS = ['stream', 'occupationCode', 'state', ...LODGEMENT_FIELDS] as const;

export type MatchableCase = Pick<CaseRecord & CaseProgress, 'id' | (typeof MATCHED_FIELDS)[number]>;

/** Returns, for each field that both cases state, whether they agree. */
function compareFields(left: MatchableCase, right: MatchableCase): boolean[] {
  return MATCHED_FIELDS.flatMap((field) => {
    const [leftValue, rightValue] = [left[field], right[field]];
    if (leftValue === null || rightValue === null) return [];
    if (field !== 'occupationCode') return leftValue === rightValue;
    return getCanonicalOccupationCode(leftValue) === getCanonicalOccupationCode(rightValue);
  });
}

function hasCommonLodgement(left: MatchableCase, right: MatchableCase): boolean {
  return LODGEMENT_FIELDS.some((field) => left[field] !== null && left[field] === right[field]);
}

/**
 * Returns the ids of the imported cases that could be `ownCase`, the closest first. They have one
 * of its lodgement dates, and contradict none of `MATCHED_FIELDS`.
 */
export function matchImports(
  ownCase: MatchableCase,
  importedCases: readonly MatchableCase[],
): string[] {
  const matches = importedCases
    .filter((candidate) => hasCommonLodgement(ownCase, candidate))
    .map((candidate) => ({ id: candidate.id, comparisons: compareFields(ownCase, candidate) }))
    .filter(({ comparisons }) => !comparisons.includes(false));
  return sortBy(matches, [({ comparisons }) => -comparisons.length, 'id'])
    .slice(0, MAX_MATCH_COUNT)
    .map(({ id }) => id);
}

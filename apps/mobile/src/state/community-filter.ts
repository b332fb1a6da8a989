import type { CaseFilter } from '@visa-timeline/core/api/case-list';
import { atomWithAccountReset } from './session';

export interface CommunityFilter extends Pick<
  CaseFilter,
  'stream' | 'occupation' | 'state' | 'year' | 'sort'
> {
  /** Replaces the other fields with those of the user's case. */
  isSimilarToMine?: boolean;
}

export const communityFilterAtom = atomWithAccountReset<CommunityFilter>({});

import type {
  OverviewParams,
  OverviewQuery,
  PlaceInLineQuery,
} from '@visa-timeline/core/api/statistics';
import { atom } from 'jotai';
import { atomWithAccountReset } from './session';

/** What someone without a visa lodgement of their own enters in Place In Line. */
export type Scenario = Pick<PlaceInLineQuery, 'stream' | 'occupation' | 'visaLodgedAt'>;

export const isActiveOnlyAtom = atom(false);

// A field that these two lack defaults to that of the user's case.
export const overviewFilterAtom = atomWithAccountReset<
  Partial<OverviewParams> & Pick<OverviewQuery, 'period'>
>({});
export const scenarioAtom = atomWithAccountReset<Scenario>({});

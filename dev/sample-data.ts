import type { CaseRecord } from '@visa-timeline/core/case/types';
import { toLocalDate } from '@visa-timeline/core/dates/calendar-date';
import { simulateCommunity } from './sample-community/simulate-community';

export const SAMPLE_NOTICE = 'Sample data: this community is simulated';

export function createSampleCases(): CaseRecord[] {
  return simulateCommunity({ caseCount: 3000, today: toLocalDate(new Date()), seed: 186 });
}

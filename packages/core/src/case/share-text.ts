import { formatDate } from '../dates/format-date';
import { getOccupationTitle } from '../occupations/occupations';
import { STAGE_LABELS, STREAM_LABELS } from './labels';
import { sortMilestones } from './timeline';
import type { CaseDetails, DatedStage } from './types';

export interface ShareableCase extends Pick<CaseDetails, 'stream' | 'occupationCode' | 'state'> {
  milestones: readonly DatedStage[];
}

/** Returns text that `readTimeline` reads back to the same case. It has no nickname or notes. */
export function formatShareText(
  { stream, occupationCode, state, milestones }: ShareableCase,
  link: string | null,
): string {
  const occupationTitle = getOccupationTitle(occupationCode);
  return [
    'My subclass 186 timeline',
    `Stream: ${STREAM_LABELS[stream]}`,
    occupationTitle && `Occupation: ${occupationTitle} (${occupationCode})`,
    state && `State: ${state}`,
    ...sortMilestones(milestones).map(
      ({ stage, date }) => `${STAGE_LABELS[stage]}: ${formatDate(date)}`,
    ),
    link,
  ]
    .filter((line) => line !== null)
    .join('\n');
}

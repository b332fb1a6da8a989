import type { PlaceInLineQuery } from '../api/statistics';
import type { Stage } from '../case/enums';
import { deriveProgress, sortMilestones } from '../case/timeline';
import type { CaseDetails, DatedStage } from '../case/types';
import type { CalendarDate } from '../dates/calendar-date';

type QuerySource = CaseDetails & { id: string; milestones: readonly DatedStage[] };

function findLatestDate(milestones: readonly DatedStage[], stage: Stage): CalendarDate | undefined {
  return sortMilestones(milestones.filter((milestone) => milestone.stage === stage)).at(-1)?.date;
}

/** Describes the user's case to Place In Line. The caller adds `today` and `activeOnly`. */
export function buildOwnCaseQuery(ownCase: QuerySource): PlaceInLineQuery {
  const { visaLodgedAt, closedAt } = deriveProgress(ownCase.milestones);
  return {
    stream: ownCase.stream,
    occupation: ownCase.occupationCode ?? undefined,
    visaLodgedAt: visaLodgedAt ?? undefined,
    closedAt: closedAt ?? undefined,
    infoRequestedAt: findLatestDate(ownCase.milestones, 'further_info_requested'),
    infoProvidedAt: findLatestDate(ownCase.milestones, 'further_info_provided'),
    onshore: ownCase.onshore ?? undefined,
    regional: ownCase.regional ?? undefined,
    accredited: ownCase.accredited ?? undefined,
    prioritySector: ownCase.prioritySector ?? undefined,
    excludeId: ownCase.id,
  };
}

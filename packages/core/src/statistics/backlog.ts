import type { CaseFilter } from '../api/case-list';
import type { Backlog, BacklogBar, CaseCount } from '../api/statistics';
import type { CaseIndex } from '../case-index/case-index';
import { OPEN_STAGES } from '../case/enums';
import type { CalendarDate } from '../dates/calendar-date';
import { countByLodgementMonth } from './lodgement-months';

/** `openFilter` selects the open cases. The caller must not modify the shared result. */
export function computeBacklog(
  index: CaseIndex,
  openFilter: CaseFilter,
  today: CalendarDate,
): Backlog {
  function addStageCounts<T extends CaseCount>(bar: T): T & BacklogBar {
    const stageCounts: BacklogBar['stageCounts'] = {};
    for (const stage of OPEN_STAGES) {
      const { count } = index.countCases({ ...bar.filter, stage }, today);
      if (count > 0) stageCounts[stage] = count;
    }
    return { ...bar, stageCounts };
  }

  return index.memoizeResult('backlog', openFilter, today, () => ({
    all: addStageCounts(index.countCases(openFilter, today)),
    months: countByLodgementMonth(index, openFilter, today).map(addStageCounts),
  }));
}

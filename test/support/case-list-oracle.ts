import { isInStatisticsPool } from '@visa-timeline/core/access/case-access';
import { deriveProgress, isCaseActive } from '@visa-timeline/core/case/timeline';
import { countDaysBetween } from '@visa-timeline/core/dates/calendar-date';
import { getCanonicalOccupationCode } from '@visa-timeline/core/occupations/occupations';
import { orderBy } from 'es-toolkit';

const SORT_FIELDS = { updated: 'lastUpdatedAt', lodged: 'visaLodgedAt', granted: 'grantedAt' };

const getDistance = (item, date) => Math.abs(countDaysBetween(item.visaLodgedAt, date));

const PREDICATES = {
  stream: (item, stream) => item.stream === stream,
  occupation: (item, code) =>
    getCanonicalOccupationCode(item.occupationCode) === getCanonicalOccupationCode(code),
  state: (item, state) => item.state === state,
  year: (item, year) => item.visaLodgedAt?.startsWith(year),
  lodgedFrom: (item, date) => item.visaLodgedAt && item.visaLodgedAt >= date,
  lodgedTo: (item, date) => item.visaLodgedAt && item.visaLodgedAt <= date,
  grantedFrom: (item, date) => item.grantedAt && item.grantedAt >= date,
  grantedTo: (item, date) => item.grantedAt && item.grantedAt <= date,
  minWaitDays: (item, days) => item.grantedAt && item.waitDays >= days,
  maxWaitDays: (item, days) => item.grantedAt && item.waitDays <= days,
  stage: (item, stage) => item.currentStage === stage,
  status: (item, status) => item.currentStage && (item.closedAt ? 'closed' : 'open') === status,
  activeOnly: (item, isSet, today) => !isSet || isCaseActive(item, today),
  inactiveOnly: (item, isSet, today) => !isSet || !isCaseActive(item, today),
  poolOnly: (item, isSet) => !isSet || isInStatisticsPool(item),
  excludeId: (item, id) => item.id !== id,
  similarTo: (item, date) => item.visaLodgedAt && getDistance(item, date) <= 90,
};

/** Adds the derived fields that `listNaively` reads. */
export function addProgress(records) {
  return records.map((record) => {
    const progress = deriveProgress(record.milestones);
    const { visaLodgedAt, grantedAt } = progress;
    return {
      ...record,
      ...progress,
      waitDays: grantedAt && countDaysBetween(visaLodgedAt, grantedAt),
    };
  });
}

/** Lists the cases of a `CaseFilter` by testing each one, as an oracle for the index. */
export function listNaively(items, { sort = 'updated', ...filter }, today) {
  const conditions = Object.entries(filter).filter(([, value]) => value !== undefined);
  const matches = items.filter(
    (item) =>
      item.visibility !== 'private' &&
      conditions.every(([name, value]) => PREDICATES[name](item, value, today)),
  );
  if (!filter.similarTo) {
    return orderBy(matches, [(item) => item[SORT_FIELDS[sort]] ?? '', 'id'], ['desc', 'desc']);
  }
  if (filter.occupation && matches.length < 10) {
    return listNaively(items, { ...filter, occupation: undefined }, today);
  }
  const criteria = [(item) => getDistance(item, filter.similarTo), 'visaLodgedAt', 'id'];
  return orderBy(matches, criteria, ['asc', 'desc', 'desc']);
}

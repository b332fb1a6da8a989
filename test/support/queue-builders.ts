import { addDays } from '@visa-timeline/core/dates/calendar-date';
import { range } from 'es-toolkit';
import { buildCase } from './case-builders';

export const TODAY = '2026-06-15';

export function getPastDate(daysAgo) {
  return addDays(TODAY, -daysAgo);
}

export function buildGrant(lodgedDaysAgo, waitDays, fields = {}) {
  const dates = {
    visa_lodged: getPastDate(lodgedDaysAgo),
    visa_granted: getPastDate(lodgedDaysAgo - waitDays),
  };
  return buildCase({ dates, ...fields });
}

export function buildGrants(caseCount, lodgedDaysAgo, waitDays, fields = {}) {
  return range(caseCount).map(() => buildGrant(lodgedDaysAgo, waitDays, fields));
}

/** Builds open cases that reached `stage` on their lodgement date. */
export function buildOpenCases(
  caseCount,
  lodgedDaysAgo,
  { stage = 'visa_lodged', updatedDaysAgo = 0, ...fields } = {},
) {
  const date = getPastDate(lodgedDaysAgo);
  const lastUpdatedAt = `${getPastDate(updatedDaysAgo)}T00:00:00.000Z`;
  return range(caseCount).map(() =>
    buildCase({ dates: { visa_lodged: date, [stage]: date }, lastUpdatedAt, ...fields }),
  );
}

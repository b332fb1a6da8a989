import type { CaseFilter, CaseSort } from '@visa-timeline/core/api/case-list';
import { SHORT_STREAM_LABELS, STAGE_LABELS } from '@visa-timeline/core/case/labels';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { getOccupationTitle } from '@visa-timeline/core/occupations/occupations';
import { compact } from 'es-toolkit/array/compact';

export const SORT_LABELS: Record<CaseSort, string> = {
  updated: 'Recently updated',
  lodged: 'Recently lodged',
  granted: 'Recently granted',
};

const STATUS_LABELS = { open: 'Still waiting', closed: 'Decided' };

function describeRange<T>(
  subject: string,
  from: T | undefined,
  to: T | undefined,
  formatValue: (value: T) => string,
): string | null {
  if (from === undefined) return to === undefined ? null : `${subject} by ${formatValue(to)}`;
  return to === undefined
    ? `${subject} from ${formatValue(from)}`
    : `${subject} ${formatValue(from)} to ${formatValue(to)}`;
}

/** Returns one phrase for each condition of `filter`. */
export function describeFilter(filter: CaseFilter): string[] {
  return compact([
    filter.stream && SHORT_STREAM_LABELS[filter.stream],
    getOccupationTitle(filter.occupation ?? null),
    filter.state,
    filter.year && `Lodged in ${filter.year}`,
    filter.similarTo && `Lodged around ${formatDate(filter.similarTo)}`,
    describeRange('Lodged', filter.lodgedFrom, filter.lodgedTo, formatDate),
    describeRange('Granted', filter.grantedFrom, filter.grantedTo, formatDate),
    describeRange('Granted', filter.minWaitDays, filter.maxWaitDays, (day) => `day ${day}`),
    filter.status && STATUS_LABELS[filter.status],
    filter.stage && STAGE_LABELS[filter.stage],
    filter.activeOnly && 'Active users only',
    filter.inactiveOnly && 'Inactive',
  ]);
}

export function describeOrder({ similarTo, sort = 'updated' }: CaseFilter): string {
  return similarTo ? 'Nearest lodgement first' : SORT_LABELS[sort];
}

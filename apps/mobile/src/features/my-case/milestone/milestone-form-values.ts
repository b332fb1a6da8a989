import type { Stage } from '@visa-timeline/core/case/enums';
import type { Milestone } from '@visa-timeline/core/case/types';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { parseDateText } from '../../../ui/date-field';

/** Dates are the text of their fields. */
export interface MilestoneFormValues {
  stage: Stage | null;
  date: string;
  dueDate: string;
  note: string;
}

export function toMilestoneFormValues(milestone: Milestone | undefined): MilestoneFormValues {
  return {
    stage: milestone?.stage ?? null,
    date: milestone ? formatDate(milestone.date) : '',
    dueDate: milestone?.dueDate ? formatDate(milestone.dueDate) : '',
    note: milestone?.note ?? '',
  };
}

export function toMilestone(
  id: string,
  { stage, note, ...values }: MilestoneFormValues,
): Milestone {
  const date = parseDateText(values.date);
  if (!stage || !date) throw new Error('toMilestone requires a validated stage and date');
  const dueDate = stage === 'further_info_requested' ? parseDateText(values.dueDate) : null;
  return { id, stage, date, note: note.trim() || null, dueDate };
}

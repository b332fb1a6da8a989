import {
  DEFAULT_REPLY_DAYS,
  listDatesToWatch,
  type WatchedDate,
} from '@visa-timeline/core/case/dates-to-watch';
import type { Milestone } from '@visa-timeline/core/case/types';
import { type CalendarDate, countDaysBetween } from '@visa-timeline/core/dates/calendar-date';
import { formatCalendarEvent } from '@visa-timeline/core/dates/calendar-event';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { formatCount } from '@visa-timeline/core/text/format-count';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import type { ReactNode } from 'react';
import { openFile } from '../../../platform/share';
import { useAction } from '../../../state/use-action';
import { IconButton } from '../../../ui/button';
import { Column, Row } from '../../../ui/layout';
import { ListSection } from '../../../ui/list-row';
import { Caption, Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';

const TITLES: Record<WatchedDate['kind'], string> = {
  reply: 'Reply date for further info',
  default_reply: 'Usual reply date for further info',
  health_checks: 'Health checks turn 12 months old',
};

function formatRelativeDate(date: CalendarDate, today: CalendarDate): string {
  const dayCount = countDaysBetween(today, date);
  if (dayCount === 0) return 'today';
  return dayCount > 0
    ? `in ${formatCount(dayCount, 'day')}`
    : `${formatCount(-dayCount, 'day')} ago`;
}

function openCalendarEvent({ milestoneId, kind, date }: WatchedDate): Promise<void> {
  const content = formatCalendarEvent(
    { id: milestoneId, title: `186 visa: ${TITLES[kind]}`, date },
    new Date().toISOString(),
  );
  return openFile({ name: `visa-${date}.ics`, mimeType: 'text/calendar', content });
}

export function DatesToWatch({
  milestones,
  today,
}: {
  milestones: readonly Milestone[];
  today: CalendarDate;
}): ReactNode {
  const calendarExport = useAction(openCalendarEvent);
  const dates = listDatesToWatch(milestones);
  if (dates.length === 0) return null;
  const firstDefaultReply = dates.find(({ kind }) => kind === 'default_reply');
  return (
    <ListSection>
      {dates.map((watched) => (
        <Row
          key={watched.milestoneId}
          style={{ paddingVertical: SPACING.md, marginRight: -SPACING.sm }}
        >
          <Column fill>
            <Text
              variant="bodyStrong"
              color={watched.kind === 'health_checks' ? 'text' : 'attention'}
            >
              {TITLES[watched.kind]}
            </Text>
            <Caption>
              {formatDate(watched.date)} · {formatRelativeDate(watched.date, today)}
            </Caption>
            {watched === firstDefaultReply && (
              <Caption>
                {DEFAULT_REPLY_DAYS} days from the request. Your letter has the actual date.
              </Caption>
            )}
          </Column>
          {watched.date >= today && (
            <IconButton
              icon={CalendarPlus}
              label={`Add to calendar: ${TITLES[watched.kind]}`}
              onPress={() => calendarExport.mutate(watched)}
            />
          )}
        </Row>
      ))}
    </ListSection>
  );
}

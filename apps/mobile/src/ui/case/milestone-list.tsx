import type { MilestoneView } from '@visa-timeline/core/api/cases';
import { STAGE_LABELS } from '@visa-timeline/core/case/labels';
import {
  buildTimeline,
  findOpenRequests,
  type TimelineEntry,
} from '@visa-timeline/core/case/timeline';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { formatCount } from '@visa-timeline/core/text/format-count';
import type { ReactNode } from 'react';
import { Badge } from '../badge';
import { Card } from '../card';
import { Row } from '../layout';
import { Caption, Text } from '../text';
import { getStageTone } from './case-summary-card';
import { TimelineRow } from './timeline-row';

interface MilestoneListProps {
  milestones: readonly MilestoneView[];
  today: CalendarDate;
  pendingIds?: ReadonlySet<string>;
  onPressMilestone?: (milestoneId: string) => void;
  /** A `TimelineRow` for what comes next. */
  futureRow?: ReactNode;
}

function DayCounts({
  daysSincePrevious,
  daysInStage,
  isCurrent,
}: TimelineEntry<MilestoneView>): ReactNode {
  if (daysSincePrevious === null && daysInStage === null) return null;
  return (
    <Caption>
      {daysSincePrevious !== null &&
        (daysSincePrevious === 0 ? 'Same day' : `${formatCount(daysSincePrevious, 'day')} later`)}
      {daysSincePrevious !== null && daysInStage !== null && ' · '}
      {daysInStage !== null && !isCurrent && `${formatCount(daysInStage, 'day')} in this stage`}
      {daysInStage !== null && isCurrent && (
        <Text variant="captionStrong" color="accent">
          {formatCount(daysInStage, 'day')} so far
        </Text>
      )}
    </Caption>
  );
}

export function MilestoneList({
  milestones,
  today,
  pendingIds,
  onPressMilestone,
  futureRow,
}: MilestoneListProps): ReactNode {
  const openRequests = findOpenRequests(milestones);
  const lastConnector = futureRow ? 'dashed' : null;
  return (
    <Card gap="none">
      {buildTimeline(milestones, today).map((entry) => {
        const { milestone, isCurrent } = entry;
        const isAnsweredRequest =
          milestone.stage === 'further_info_requested' && !openRequests.includes(milestone);
        return (
          <TimelineRow
            key={milestone.id}
            title={STAGE_LABELS[milestone.stage]}
            trailingText={formatDate(milestone.date)}
            status={isCurrent ? 'current' : 'past'}
            tone={isAnsweredRequest ? 'accent' : getStageTone(milestone.stage)}
            connector={isCurrent ? lastConnector : 'solid'}
            onPress={onPressMilestone && (() => onPressMilestone(milestone.id))}
          >
            <DayCounts {...entry} />
            {milestone.note !== null && <Caption color="text">{milestone.note}</Caption>}
            {pendingIds?.has(milestone.id) && (
              <Row>
                <Badge label="Pending" />
              </Row>
            )}
          </TimelineRow>
        );
      })}
      {futureRow}
    </Card>
  );
}

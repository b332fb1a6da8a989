import type { GrantEstimate } from '@visa-timeline/core/api/statistics';
import { findTimelineHint } from '@visa-timeline/core/case/milestone-rules';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { describeEstimate } from '@visa-timeline/core/forecast/describe-forecast';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { type MyCase, useDeviceRecord } from '../../../state/my-case';
import { useIsSyncDelayed } from '../../../state/sync-delay';
import { Banner } from '../../../ui/banner';
import { MilestoneList } from '../../../ui/case/milestone-list';
import { TimelineRow } from '../../../ui/case/timeline-row';
import { Caption } from '../../../ui/text';

interface MyMilestonesProps {
  myCase: MyCase;
  forecast: GrantEstimate | null | undefined;
  today: CalendarDate;
}

export function MyMilestones({
  myCase: { milestones, closedAt },
  forecast,
  today,
}: MyMilestonesProps): ReactNode {
  const pendingMilestones = useDeviceRecord()?.pending.flatMap(({ edit }) => edit.put ?? []);
  const isSyncDelayed = useIsSyncDelayed();
  const hint = findTimelineHint(milestones);
  return (
    <>
      <MilestoneList
        milestones={milestones}
        today={today}
        pendingIds={isSyncDelayed ? new Set(pendingMilestones?.map(({ id }) => id)) : undefined}
        onPressMilestone={(id) => router.push({ pathname: '/milestone', params: { id } })}
        futureRow={
          forecast &&
          !closedAt && (
            <TimelineRow title="Decision" trailingText="Estimate" status="future" connector={null}>
              <Caption>{describeEstimate(forecast)}</Caption>
            </TimelineRow>
          )
        }
      />
      {hint && <Banner tone="attention" message={hint} />}
    </>
  );
}

import { formatMonth } from '@visa-timeline/core/dates/format-date';
import type { TrackRecord } from '@visa-timeline/core/forecast/track-record';
import { formatCount } from '@visa-timeline/core/text/format-count';
import type { ReactNode } from 'react';
import { useTrackRecord } from '../../state/statistics-queries';
import { Card } from '../../ui/card';
import { ComparisonTable } from '../../ui/comparison-table';
import { Column } from '../../ui/layout';
import { RemoteContent } from '../../ui/remote-content';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';

const SECTIONS = [
  {
    title: 'It counts the people still waiting',
    text: 'An average of the grants so far leaves out the slow cases, so it runs early. This estimate asks how many of the people at each point in the wait were granted next.',
  },
  {
    title: 'It follows the recent pace',
    text: 'Recent months count most. It allows for a queue that is speeding up or slowing down, for abandoned timelines, and for people who joined only after their grant.',
  },
  {
    title: 'It learns what makes a difference',
    text: 'Your stream, occupation group, optional answers and any request for information move the estimate only as far as the timelines here show that they matter.',
  },
  {
    title: 'It gives a range, not a promise',
    text: "The range is drawn to leave out the earliest tenth and the latest tenth of cases like yours. It assumes a grant, and it can't foresee a change in the department's priorities.",
  },
];

function TrackRecordFigures({
  since,
  caseCount,
  unreportedCount,
  forecast,
  simpleAverage,
}: TrackRecord): ReactNode {
  const methods = [simpleAverage, forecast];
  return (
    <>
      <ComparisonTable
        columns={['Simple average', 'This estimate']}
        rows={[
          {
            label: 'Grant fell in the range',
            values: methods.map(({ hitPercent }) => `${hitPercent}%`),
          },
          {
            label: 'Typical miss, in days',
            values: methods.map(({ typicalErrorDays }) => typicalErrorDays?.toFixed(0) ?? null),
          },
        ]}
      />
      <Caption>
        We replayed {formatCount(caseCount, 'case')} back to {formatMonth(since)}, using only what
        was known at the time.
        {unreportedCount > 0 &&
          ` ${formatCount(unreportedCount, 'other case')} stopped updating and can't be checked.`}
      </Caption>
    </>
  );
}

export function HowItWorksScreen(): ReactNode {
  const remote = useTrackRecord();
  return (
    <Screen title="How it works" gap="xl" onRefresh={remote.refresh}>
      <RemoteContent remote={remote} skeletonRowCount={1}>
        {(trackRecord) => (
          <Card>
            <Heading>Its track record here</Heading>
            {trackRecord ? (
              <TrackRecordFigures {...trackRecord} />
            ) : (
              <Text color="muted">
                This community doesn't have enough history to test the estimate yet.
              </Text>
            )}
          </Card>
        )}
      </RemoteContent>
      {SECTIONS.map(({ title, text }) => (
        <Column key={title} gap="xs">
          <Heading variant="subtitle">{title}</Heading>
          <Text color="muted">{text}</Text>
        </Column>
      ))}
    </Screen>
  );
}

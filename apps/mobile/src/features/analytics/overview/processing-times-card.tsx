import {
  type Overview,
  type OverviewQuery,
  RECENT_PERIOD_DAYS,
} from '@visa-timeline/core/api/statistics';
import { formatNumber, selectNounForm } from '@visa-timeline/core/text/format-count';
import type { ReactNode } from 'react';
import { Card } from '../../../ui/card';
import type { Option } from '../../../ui/choice-fields';
import { SplitRow } from '../../../ui/layout';
import { SegmentedControl } from '../../../ui/segmented-control';
import { Caption, Heading, Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { Figure } from '../count-links';
import { Histogram } from './histogram';

type Period = NonNullable<OverviewQuery['period']>;

const PERIOD_OPTIONS: Option<Period>[] = [
  { value: 'all', label: 'All', description: 'All grants' },
  { value: 'recent', label: 'Recent', description: 'Recent grants' },
];

interface ProcessingTimesCardProps {
  overview: Overview;
  period: Period;
  onPeriodChange: (period: Period) => void;
}

export function ProcessingTimesCard({
  overview: { processingTimes: times },
  period,
  onPeriodChange,
}: ProcessingTimesCardProps): ReactNode {
  const periodText = period === 'recent' ? `in the last ${RECENT_PERIOD_DAYS} days` : 'so far';
  return (
    <Card>
      <SplitRow style={{ rowGap: SPACING.sm }}>
        <Heading>Visa lodgement to grant</Heading>
        <SegmentedControl
          label="Grants to count"
          options={PERIOD_OPTIONS}
          value={period}
          onChange={onPeriodChange}
        />
      </SplitRow>
      {times ? (
        <>
          <SplitRow>
            <Figure value={formatNumber(times.medianDays)} label="median days" />
            <Figure value={formatNumber(Math.round(times.averageDays))} label="average days" />
            <Figure
              value={formatNumber(times.grants.count)}
              label={selectNounForm(times.grants.count, 'grant')}
              cases={times.grants}
            />
          </SplitRow>
          <Caption>Counts grants {periodText}, not those still waiting.</Caption>
          <Histogram times={times} />
        </>
      ) : (
        <Text color="muted">No grants reported {periodText}.</Text>
      )}
    </Card>
  );
}

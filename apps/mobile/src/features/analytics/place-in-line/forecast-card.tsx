import type { GrantEstimate } from '@visa-timeline/core/api/statistics';
import { countElapsedDays } from '@visa-timeline/core/case/timeline';
import { formatDate } from '@visa-timeline/core/dates/format-date';
import { describeBasis, describeEstimate } from '@visa-timeline/core/forecast/describe-forecast';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useToday } from '../../../state/today';
import { TextButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import {
  RangeTrack,
  toPercent,
  TrackDot,
  TrackFrame,
  TrackTick,
} from '../../../ui/charts/track-markers';
import { Column, Row, SplitRow } from '../../../ui/layout';
import { Caption, Heading, Text } from '../../../ui/text';
import { SPACING, useColors } from '../../../ui/theme';

const RANGE_END_FRACTION = 0.92;
// Leaves room for both date labels when the range starts late.
const MAX_LABEL_START_FRACTION = 0.45;

function ForecastRange({ p10, p50, p90 }: GrantEstimate): ReactNode {
  const today = useToday();
  const { accentMuted } = useColors();
  const toFraction = (date: string): number =>
    (countElapsedDays(today, date) / Math.max(1, countElapsedDays(today, p90))) *
    RANGE_END_FRACTION;
  const labelStart = Math.min(toFraction(p10), MAX_LABEL_START_FRACTION);
  return (
    <Column
      gap="xs"
      accessible
      role="img"
      aria-label={`Likely from ${formatDate(p10)} to ${formatDate(p90)}`}
    >
      <TrackFrame>
        <RangeTrack start={toFraction(p10)} end={RANGE_END_FRACTION} color={accentMuted} />
        <TrackTick fraction={0} />
        <TrackDot fraction={toFraction(p50)} />
      </TrackFrame>
      <Row gap="none" align="baseline">
        <Text
          variant="microStrong"
          style={{ minWidth: toPercent(labelStart), paddingRight: SPACING.sm }}
        >
          Today
        </Text>
        <SplitRow fill style={{ marginRight: toPercent(1 - RANGE_END_FRACTION) }}>
          <Text variant="micro" color="muted">
            {formatDate(p10)}
          </Text>
          <Text variant="micro" color="muted">
            {formatDate(p90)}
          </Text>
        </SplitRow>
      </Row>
    </Column>
  );
}

export function ForecastCard({ forecast }: { forecast: GrantEstimate | null }): ReactNode {
  return (
    <Card style={{ paddingBottom: SPACING.xs }}>
      <Column>
        <Caption>Your estimate</Caption>
        <Heading variant={forecast ? 'headline' : 'subtitle'}>
          {forecast ? describeEstimate(forecast) : 'No estimate yet'}
        </Heading>
      </Column>
      {forecast && <ForecastRange {...forecast} />}
      <Column>
        <Caption>
          {forecast
            ? describeBasis(forecast)
            : "There isn't enough recent data on a wait like this one to give an honest date."}
        </Caption>
        <TextButton label="How it works" onPress={() => router.push('/how-it-works')} />
      </Column>
    </Card>
  );
}

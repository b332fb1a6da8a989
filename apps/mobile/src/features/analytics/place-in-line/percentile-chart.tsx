import type { Percentiles } from '@visa-timeline/core/api/statistics';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { TrackChart } from '../../../ui/charts/chart';
import { TRACK_HEIGHT, TrackDot, TrackFrame, TrackTick } from '../../../ui/charts/track-markers';
import { Column, Row, SplitRow } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { useColors } from '../../../ui/theme';

const LEVELS = ['p50', 'p75', 'p90'] as const;
const AXIS_HEADROOM = 1.12;

export function PercentileChart({
  percentiles,
  daysWaited,
}: {
  percentiles: Percentiles;
  daysWaited: number;
}): ReactNode {
  const { accent, track } = useColors();
  const maxDays = Math.max(percentiles.p90, daysWaited, 1) * AXIS_HEADROOM;
  const ownFraction = daysWaited / maxDays;
  return (
    <Column gap="xs">
      <Row gap="none">
        <View style={{ flexGrow: ownFraction }} />
        <Text variant="microStrong">You · {daysWaited}</Text>
        <View style={{ flexGrow: 1 - ownFraction }} />
      </Row>
      <TrackFrame>
        <TrackChart
          values={[daysWaited, maxDays - daysWaited]}
          seriesColors={[accent, track]}
          height={TRACK_HEIGHT}
        />
        {LEVELS.map((level) => (
          <TrackTick key={level} fraction={percentiles[level] / maxDays} />
        ))}
        <TrackDot fraction={ownFraction} />
      </TrackFrame>
      <SplitRow>
        {LEVELS.map((level) => (
          <Caption key={level}>
            {level.toUpperCase()} · <Text variant="captionStrong">{percentiles[level]}</Text> days
          </Caption>
        ))}
      </SplitRow>
    </Column>
  );
}

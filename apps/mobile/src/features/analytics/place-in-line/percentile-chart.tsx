import type { Percentiles } from '@visa-timeline/core/api/statistics';
import { clamp } from 'es-toolkit/math/clamp';
import { mapValues } from 'es-toolkit/object/mapValues';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { TrackChart } from '../../../ui/charts/chart';
import {
  toPercent,
  TRACK_HEIGHT,
  TrackDot,
  TrackFrame,
  TrackTick,
} from '../../../ui/charts/track-markers';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { SPACING, useColors } from '../../../ui/theme';

const LEVELS = ['p50', 'p75', 'p90'] as const;
const CONNECTOR_HEIGHT = 10;

// Positions and widths are fractions of the chart's width.
const LABEL_WIDTH = 0.24;

/** Spreads `values` over the width, leaving room for half a label at each end. */
function createScale(values: number[]): (days: number) => number {
  const min = Math.min(...values);
  const range = Math.max(...values) - min;
  return (days) =>
    range === 0 ? 0.5 : LABEL_WIDTH / 2 + ((days - min) / range) * (1 - LABEL_WIDTH);
}

/** Centres each label under its mark, moving labels apart where they would overlap. */
function positionLabels(marks: Percentiles): Percentiles {
  const p75 = clamp(marks.p75, 1.5 * LABEL_WIDTH, 1 - 1.5 * LABEL_WIDTH);
  return {
    p50: Math.min(marks.p50, p75 - LABEL_WIDTH),
    p75,
    p90: Math.max(marks.p90, p75 + LABEL_WIDTH),
  };
}

export function PercentileChart({
  percentiles,
  daysWaited,
}: {
  percentiles: Percentiles;
  daysWaited: number;
}): ReactNode {
  const { accent, track, controlBorder } = useColors();
  const toFraction = createScale([daysWaited, percentiles.p50, percentiles.p90]);
  const ownFraction = toFraction(daysWaited);
  const marks = mapValues(percentiles, toFraction);
  const labels = positionLabels(marks);
  return (
    <Column>
      <Text
        variant="microStrong"
        align="center"
        maxFontSizeMultiplier={1.5}
        style={[styles.ownLabel, { left: toPercent(ownFraction - 0.5) }]}
      >
        You · {daysWaited}
      </Text>
      <TrackFrame>
        <TrackChart
          values={[ownFraction, 1 - ownFraction]}
          seriesColors={[accent, track]}
          height={TRACK_HEIGHT}
        />
        {LEVELS.map((level) => (
          <TrackTick key={level} fraction={marks[level]} />
        ))}
        <TrackDot fraction={ownFraction} />
      </TrackFrame>
      <View aria-hidden>
        <Svg width="100%" height={CONNECTOR_HEIGHT}>
          {LEVELS.map((level) => (
            <Line
              key={level}
              x1={toPercent(marks[level])}
              x2={toPercent(labels[level])}
              y1={0}
              y2={CONNECTOR_HEIGHT}
              stroke={controlBorder}
            />
          ))}
        </Svg>
      </View>
      <Row gap="none" align="flex-start">
        {LEVELS.map((level, index) => (
          <Text
            key={level}
            variant="micro"
            color="muted"
            align="center"
            style={{
              width: toPercent(LABEL_WIDTH),
              left: toPercent(labels[level] - (index + 0.5) * LABEL_WIDTH),
            }}
          >
            {level.toUpperCase()} · <Text variant="microStrong">{percentiles[level]}</Text>
          </Text>
        ))}
      </Row>
    </Column>
  );
}

const styles = StyleSheet.create({ ownLabel: { alignSelf: 'center', marginBottom: SPACING.xs } });

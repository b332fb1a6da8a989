import type { BacklogBar, BacklogMonthBar } from '@visa-timeline/core/api/statistics';
import { OPEN_STAGES } from '@visa-timeline/core/case/enums';
import { type CalendarDate, getYear, toMonth } from '@visa-timeline/core/dates/calendar-date';
import { formatShortMonthName } from '@visa-timeline/core/dates/format-date';
import { type ComponentRef, type ReactNode, useRef } from 'react';
import { ScrollView, StyleSheet } from 'react-native';
import { BarChart } from '../../../ui/charts/chart';
import { useStageColors } from '../../../ui/charts/stage-colors';
import { Column, Row } from '../../../ui/layout';
import { Text } from '../../../ui/text';
import { MIN_TARGET_SIZE } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { formatMonthRange } from '../count-links';

const CHART_HEIGHT = 110;
const VALUE_LABEL_HEIGHT = 22;
const MONTHS_SHOWN_BEFORE_OWN = 2.6;
const LABEL_PROPS = {
  variant: 'micro',
  color: 'muted',
  align: 'center',
  maxFontSizeMultiplier: 1.3,
} as const;
const OWN_LABEL_PROPS = { ...LABEL_PROPS, variant: 'microStrong', color: 'text' } as const;

interface BacklogMonthsChartProps {
  months: BacklogMonthBar[];
  visaLodgedAt: CalendarDate | undefined;
  onSelect: (bar: BacklogMonthBar) => void;
}

export function listStageValues({ stageCounts }: BacklogBar): number[] {
  return OPEN_STAGES.map((stage) => stageCounts[stage] ?? 0);
}

export function describeMonthBar(bar: BacklogMonthBar): string {
  return `${formatMonthRange(bar)}: ${bar.count} waiting`;
}

/** Scrolls sideways, so that every bar is wide enough for a thumb. */
export function BacklogMonthsChart({
  months,
  visaLodgedAt,
  onSelect,
}: BacklogMonthsChartProps): ReactNode {
  const scrollRef = useRef<ComponentRef<typeof ScrollView>>(null);
  const stageColors = useStageColors();
  const ownIndex = months.findIndex(({ month }) => visaLodgedAt && month === toMonth(visaLodgedAt));
  const maxCount = Math.max(1, ...months.map(({ count }) => count));

  function scrollToOwnMonth(): void {
    const firstIndex = ownIndex < 0 ? months.length : ownIndex - MONTHS_SHOWN_BEFORE_OWN;
    scrollRef.current?.scrollTo({ x: Math.max(0, firstIndex * MIN_TARGET_SIZE), animated: false });
  }

  return (
    <ScrollView horizontal ref={scrollRef} onContentSizeChange={scrollToOwnMonth}>
      <Row gap="none" align="flex-start">
        <Column style={styles.chart}>
          <BarChart
            bars={months.map(listStageValues)}
            seriesColors={OPEN_STAGES.map((stage) => stageColors[stage])}
            height={CHART_HEIGHT}
          />
        </Column>
        {months.map((bar, index) => {
          const labelProps = index === ownIndex ? OWN_LABEL_PROPS : LABEL_PROPS;
          return (
            <Touchable
              key={bar.month}
              role="button"
              aria-label={describeMonthBar(bar)}
              onPress={() => onSelect(bar)}
              style={styles.target}
            >
              <Column
                style={[styles.barArea, { paddingBottom: (bar.count / maxCount) * CHART_HEIGHT }]}
              >
                <Text {...labelProps}>{index === ownIndex ? 'You' : bar.count}</Text>
              </Column>
              <Text {...labelProps}>
                {bar.includesEarlier && '≤'}
                {formatShortMonthName(bar.month)}
                {'\n'}
                {getYear(bar.month)}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  chart: { position: 'absolute', top: VALUE_LABEL_HEIGHT, left: 0, right: 0 },
  target: { width: MIN_TARGET_SIZE, gap: 4 },
  barArea: { height: CHART_HEIGHT + VALUE_LABEL_HEIGHT, justifyContent: 'flex-end' },
});

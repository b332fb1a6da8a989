import type { Backlog, BacklogBar, BacklogMonthBar } from '@visa-timeline/core/api/statistics';
import { OPEN_STAGES, type OpenStage } from '@visa-timeline/core/case/enums';
import { STAGE_LABELS } from '@visa-timeline/core/case/labels';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { listStageCounts } from '@visa-timeline/core/statistics/count-filters';
import { formatNumber } from '@visa-timeline/core/text/format-count';
import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { Card } from '../../../ui/card';
import { ChartWithList, TrackChart } from '../../../ui/charts/chart';
import { useStageColors } from '../../../ui/charts/stage-colors';
import { Column, Row, SplitRow } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Caption, Heading, Text } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { CountRow, formatMonthRange } from '../count-links';
import { BacklogMonthsChart, describeMonthBar, listStageValues } from './backlog-months-chart';

interface BacklogCardProps {
  backlog: Backlog;
  visaLodgedAt: CalendarDate | undefined;
}

function StageSwatch({ stage }: { stage: OpenStage }): ReactNode {
  return <View style={[styles.swatch, { backgroundColor: useStageColors()[stage] }]} />;
}

function BacklogSheet({
  bar,
  onClose,
}: {
  bar: BacklogBar | BacklogMonthBar;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet
      title={'month' in bar ? `Lodged in ${formatMonthRange(bar)}` : 'All open cases'}
      onClose={onClose}
    >
      <Column>
        <Caption>{formatNumber(bar.count)} waiting, by current status</Caption>
        {listStageCounts(bar).map((cases) => (
          <CountRow
            key={cases.stage}
            label={STAGE_LABELS[cases.stage]}
            cases={cases}
            leading={<StageSwatch stage={cases.stage} />}
            onOpen={onClose}
          />
        ))}
      </Column>
    </Sheet>
  );
}

function TotalBar({ bar, onPress }: { bar: BacklogBar; onPress: () => void }): ReactNode {
  const stageColors = useStageColors();
  return (
    <Touchable
      role="button"
      aria-label={`All open cases: ${bar.count} waiting`}
      onPress={onPress}
      style={styles.total}
    >
      <TrackChart
        values={listStageValues(bar)}
        seriesColors={OPEN_STAGES.map((stage) => stageColors[stage])}
        height={24}
      />
      <Row wrap gap="md" style={styles.legend}>
        {listStageCounts(bar).map(({ stage, count }) => (
          <Row key={stage} gap="xs" style={styles.legendItem}>
            <StageSwatch stage={stage} />
            <Text variant="micro" color="muted">
              {STAGE_LABELS[stage]} {formatNumber(count)}
            </Text>
          </Row>
        ))}
      </Row>
    </Touchable>
  );
}

export function BacklogCard({
  backlog: { all, months },
  visaLodgedAt,
}: BacklogCardProps): ReactNode {
  const [selectedBar, setSelectedBar] = useState<BacklogBar | null>(null);
  if (all.count === 0) {
    return (
      <Card>
        <Heading>Backlog</Heading>
        <Text color="muted">Nobody here is waiting in this stream.</Text>
      </Card>
    );
  }
  const monthRows = months
    .filter(({ count }) => count > 0)
    .map((bar) => (
      <Touchable
        key={bar.month}
        role="button"
        aria-label={describeMonthBar(bar)}
        onPress={() => setSelectedBar(bar)}
      >
        <SplitRow>
          <Text>{formatMonthRange(bar)}</Text>
          <Text variant="bodyStrong" color="accent">
            {formatNumber(bar.count)} waiting
          </Text>
        </SplitRow>
      </Touchable>
    ));
  return (
    <Card gap="md">
      <SplitRow>
        <Heading>Backlog</Heading>
        <Caption>{formatNumber(all.count)} waiting in this stream</Caption>
      </SplitRow>
      <TotalBar bar={all} onPress={() => setSelectedBar(all)} />
      {months.length > 0 && (
        <Column>
          <Caption>By month lodged. Tap one to see its statuses.</Caption>
          <ChartWithList list={monthRows}>
            <BacklogMonthsChart
              months={months}
              visaLodgedAt={visaLodgedAt}
              onSelect={setSelectedBar}
            />
          </ChartWithList>
        </Column>
      )}
      {selectedBar && <BacklogSheet bar={selectedBar} onClose={() => setSelectedBar(null)} />}
    </Card>
  );
}

const styles = StyleSheet.create({
  total: { gap: SPACING.sm },
  legend: { rowGap: SPACING.xs },
  legendItem: { flexShrink: 1 },
  swatch: { width: 10, height: 10, borderRadius: 3 },
});

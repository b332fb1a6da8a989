import type {
  GrantingMonth,
  MonthProgress,
  QueueSummary,
} from '@visa-timeline/core/api/statistics';
import { formatMonth } from '@visa-timeline/core/dates/format-date';
import { getDecidedCases, getWaitingCases } from '@visa-timeline/core/statistics/count-filters';
import { formatCount, formatNumber } from '@visa-timeline/core/text/format-count';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { type ReactNode, useState } from 'react';
import { StyleSheet } from 'react-native';
import { TextButton } from '../../../ui/button';
import { Card } from '../../../ui/card';
import { RangeTrack } from '../../../ui/charts/track-markers';
import { Icon } from '../../../ui/icon';
import { Column, Divider, Row } from '../../../ui/layout';
import { Sheet } from '../../../ui/sheet';
import { Caption, Heading, Text } from '../../../ui/text';
import { SPACING, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';
import { CountRow, formatMonthRange, openTimelines } from '../count-links';

const COLLAPSED_MONTH_COUNT = 5;

/** Returns the months around the one that grants now go to, or else the latest ones. */
function selectNearestMonths({ months, grantingMonth }: QueueSummary): MonthProgress[] {
  const grantingIndex = months.findIndex(({ month }) => month === grantingMonth?.month);
  if (grantingIndex < 0) return months.slice(-COLLAPSED_MONTH_COUNT);
  const start = Math.max(0, grantingIndex - Math.floor(COLLAPSED_MONTH_COUNT / 2));
  return months.slice(start, start + COLLAPSED_MONTH_COUNT);
}

function GrantingMonthSummary({ month, grants, allGrants, windowDays }: GrantingMonth): ReactNode {
  return (
    <Touchable role="button" onPress={() => openTimelines(grants)}>
      <Row>
        <Column fill>
          <Caption>Grants now go most often to cases lodged in</Caption>
          <Text variant="headline">{formatMonth(month)}</Text>
          <Caption>
            {formatNumber(grants.count)} of {formatCount(allGrants.count, 'grant')} in the last{' '}
            {windowDays} days
          </Caption>
        </Column>
        <Icon icon={ChevronRight} color="muted" size={16} />
      </Row>
    </Touchable>
  );
}

function MonthRow({
  progress,
  onPress,
}: {
  progress: MonthProgress;
  onPress: () => void;
}): ReactNode {
  const { decidedCount, count } = progress;
  const { successFill } = useColors();
  return (
    <Touchable role="button" onPress={onPress} style={{ paddingVertical: SPACING.xs }}>
      <Row>
        <Caption style={styles.month}>{formatMonthRange(progress)}</Caption>
        <Column fill>
          <RangeTrack end={decidedCount / count} color={successFill} />
        </Column>
        <Caption align="right" style={styles.share}>
          {formatNumber(decidedCount)} of {formatNumber(count)}
        </Caption>
      </Row>
    </Touchable>
  );
}

function MonthSheet({
  progress,
  onClose,
}: {
  progress: MonthProgress;
  onClose: () => void;
}): ReactNode {
  return (
    <Sheet title={`Lodged in ${formatMonthRange(progress)}`} onClose={onClose}>
      <Column>
        <CountRow label="Decided" cases={getDecidedCases(progress)} onOpen={onClose} />
        <CountRow label="Still waiting" cases={getWaitingCases(progress)} onOpen={onClose} />
        <CountRow label="All timelines" cases={progress} onOpen={onClose} />
      </Column>
    </Sheet>
  );
}

export function QueueCard({ queue }: { queue: QueueSummary }): ReactNode {
  const [isExpanded, setIsExpanded] = useState(false);
  const [selectedMonth, setSelectedMonth] = useState<MonthProgress | null>(null);
  if (queue.months.length === 0) return null;
  const nearestMonths = selectNearestMonths(queue);
  return (
    <Card gap="md" style={styles.card}>
      {queue.grantingMonth && (
        <>
          <GrantingMonthSummary {...queue.grantingMonth} />
          <Divider />
        </>
      )}
      <Column>
        <Heading>Decided, by month lodged</Heading>
        {(isExpanded ? queue.months : nearestMonths).map((progress) => (
          <MonthRow
            key={progress.month}
            progress={progress}
            onPress={() => setSelectedMonth(progress)}
          />
        ))}
        {nearestMonths.length < queue.months.length && (
          <TextButton
            label={isExpanded ? 'Show fewer months' : 'Show all months'}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </Column>
      {selectedMonth && (
        <MonthSheet progress={selectedMonth} onClose={() => setSelectedMonth(null)} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: SPACING.xs },
  month: { minWidth: '21%', maxWidth: '40%' },
  share: { minWidth: '23%' },
});

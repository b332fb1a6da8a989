import type { PlaceInLine } from '@visa-timeline/core/api/statistics';
import { SHORT_STREAM_LABELS } from '@visa-timeline/core/case/labels';
import { countDaysWaited } from '@visa-timeline/core/case/timeline';
import type { CalendarDate } from '@visa-timeline/core/dates/calendar-date';
import { describeLikelyRange } from '@visa-timeline/core/forecast/describe-forecast';
import { getOccupationTitle } from '@visa-timeline/core/occupations/occupations';
import { formatNumber, selectNounForm } from '@visa-timeline/core/text/format-count';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { MyCase } from '../../../state/my-case';
import { describePosition } from '../../../ui/case/describe-position';
import { HeroCard } from '../../../ui/hero-card';
import { Icon } from '../../../ui/icon';
import { Column, Row } from '../../../ui/layout';
import { Caption, Text } from '../../../ui/text';
import { RADIUS, SPACING, useColors } from '../../../ui/theme';
import { Touchable } from '../../../ui/touchable';

interface WaitSummaryProps {
  myCase: MyCase;
  placeInLine: PlaceInLine | undefined;
  today: CalendarDate;
}

function describeChip(
  myCase: MyCase,
  placeInLine: PlaceInLine | undefined,
): { title: string; detail: string } {
  const { position, forecast } = placeInLine ?? {};
  if (!position) return { title: 'Place In Line', detail: 'See how the queue is moving' };
  if (myCase.closedAt)
    return { title: 'How your wait compares', detail: 'Beside cases like yours' };
  const aheadCount = position.ahead.count;
  // In a nearly empty community, "Nobody ahead of you" would read as being next.
  if (aheadCount === 0 && !forecast) {
    return { title: describePosition(position), detail: 'See the official times' };
  }
  return {
    title: forecast ? describeLikelyRange(forecast) : describePosition(position),
    detail:
      aheadCount === 0
        ? 'Nobody ahead of you here'
        : `About ${formatNumber(aheadCount)} ahead of you here`,
  };
}

export function WaitSummary({ myCase, placeInLine, today }: WaitSummaryProps): ReactNode {
  const colors = useColors();
  const daysWaited = countDaysWaited(myCase, today);
  const chip = describeChip(myCase, placeInLine);
  const outcomeName = myCase.grantedAt ? 'grant' : 'outcome';

  return (
    <HeroCard>
      <Column>
        <Caption color="onHeroMuted">
          {[
            SHORT_STREAM_LABELS[myCase.stream],
            getOccupationTitle(myCase.occupationCode),
            myCase.state,
          ].join(' · ')}
        </Caption>
        {daysWaited === null ? (
          <Text variant="headline" color="onHero">
            No visa lodgement yet
          </Text>
        ) : (
          <Row wrap align="baseline" accessible testID="days-waited" style={styles.dayCount}>
            <Text variant="display" color="onHero">
              {formatNumber(daysWaited)}
            </Text>
            <Text color="onHero">
              {selectNounForm(daysWaited, 'day')}{' '}
              {myCase.closedAt ? `from lodgement to ${outcomeName}` : 'since visa lodgement'}
            </Text>
          </Row>
        )}
      </Column>
      <Touchable
        role="button"
        accessibilityHint="Opens Place In Line"
        onPress={() => router.navigate('/analytics?tab=place-in-line')}
        style={[styles.chip, { backgroundColor: colors.heroInset }]}
      >
        <Row>
          <Column fill>
            <Text variant="bodyStrong" color="onHero">
              {chip.title}
            </Text>
            <Caption color="onHeroMuted">{chip.detail}</Caption>
          </Column>
          <Icon icon={ChevronRight} color="onHero" />
        </Row>
      </Touchable>
    </HeroCard>
  );
}

const styles = StyleSheet.create({
  dayCount: { rowGap: 0, columnGap: 6 },
  chip: {
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
});

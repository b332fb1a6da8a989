import { formatQueryString } from '@visa-timeline/core/api/query-string';
import type { CaseCount, MonthCount } from '@visa-timeline/core/api/statistics';
import { formatShortMonth } from '@visa-timeline/core/dates/format-date';
import { formatNumber } from '@visa-timeline/core/text/format-count';
import { router } from 'expo-router';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { Icon } from '../../ui/icon';
import { Column, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';
import type { ColorName } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

export function openTimelines({ filter }: CaseCount): void {
  router.push(`/timelines${formatQueryString(filter)}`);
}

export function formatMonthRange({ month, includesEarlier }: MonthCount): string {
  return `${formatShortMonth(month)}${includesEarlier ? ' or earlier' : ''}`;
}

interface CountRowProps {
  label: string;
  cases: CaseCount;
  leading?: ReactNode;
  onOpen?: () => void;
}

/** A count that leads to the timelines behind it. */
export function CountRow({ label, cases, leading, onOpen }: CountRowProps): ReactNode {
  function handlePress(): void {
    onOpen?.();
    openTimelines(cases);
  }
  return (
    <Touchable
      role="button"
      aria-label={`${label}: ${formatNumber(cases.count)}`}
      onPress={handlePress}
    >
      <Row>
        {leading}
        <Text style={{ flex: 1 }}>{label}</Text>
        <Text variant="bodyStrong">{formatNumber(cases.count)}</Text>
        <Icon icon={ChevronRight} color="muted" size={16} />
      </Row>
    </Touchable>
  );
}

interface FigureProps {
  value: string;
  label: string;
  color?: ColorName;
  /** Makes the figure lead to these timelines. */
  cases?: CaseCount;
}

export function Figure({ value, label, color, cases }: FigureProps): ReactNode {
  const accessibleName = `${value} ${label}`;
  const content = (
    <>
      <Text variant="headline" color={color}>
        {value}
      </Text>
      <Row gap="none">
        <Caption>{label}</Caption>
        {cases && <Icon icon={ChevronRight} color="muted" size={14} />}
      </Row>
    </>
  );
  if (!cases)
    return (
      <Column accessible role="group" aria-label={accessibleName}>
        {content}
      </Column>
    );
  return (
    <Touchable role="button" aria-label={accessibleName} onPress={() => openTimelines(cases)}>
      {content}
    </Touchable>
  );
}

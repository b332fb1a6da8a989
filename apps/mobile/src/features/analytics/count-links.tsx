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
import { type ColorName, MIN_TARGET_SIZE, SPACING } from '../../ui/theme';
import { Touchable } from '../../ui/touchable';

const CHEVRON_SIZE = 16;

export function openTimelines({ filter }: CaseCount): void {
  router.push(`/timelines${formatQueryString(filter)}`);
}

export function formatMonthRange({ month, includesEarlier }: MonthCount): string {
  return `${formatShortMonth(month)}${includesEarlier ? ' or earlier' : ''}`;
}

interface CountLinkProps {
  label: string;
  cases?: CaseCount;
  onOpen?: () => void;
  children: ReactNode;
}

/** Leads to the timelines behind `cases`. With none to list, it is plain text. */
function CountLink({ label, cases, onOpen, children }: CountLinkProps): ReactNode {
  if (!cases?.count) {
    return (
      <Column accessible role="group" aria-label={label}>
        {children}
      </Column>
    );
  }
  return (
    <Touchable
      role="button"
      aria-label={label}
      onPress={() => {
        onOpen?.();
        openTimelines(cases);
      }}
    >
      {children}
    </Touchable>
  );
}

interface CountRowProps extends Omit<CountLinkProps, 'children'> {
  cases: CaseCount;
  leading?: ReactNode;
}

export function CountRow({ label, cases, leading, onOpen }: CountRowProps): ReactNode {
  const color = cases.count > 0 ? 'text' : 'muted';
  return (
    <CountLink label={`${label}: ${formatNumber(cases.count)}`} cases={cases} onOpen={onOpen}>
      <Row style={{ minHeight: MIN_TARGET_SIZE, paddingVertical: SPACING.sm }}>
        {leading}
        <Text color={color} style={{ flex: 1 }}>
          {label}
        </Text>
        <Text variant="bodyStrong" color={color}>
          {formatNumber(cases.count)}
        </Text>
        <Column style={{ width: CHEVRON_SIZE }}>
          {cases.count > 0 && <Icon icon={ChevronRight} color="muted" size={CHEVRON_SIZE} />}
        </Column>
      </Row>
    </CountLink>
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
  return (
    <CountLink label={`${value} ${label}`} cases={cases}>
      <Text variant="headline" color={color}>
        {value}
      </Text>
      <Row gap="none">
        <Caption>{label}</Caption>
        {cases && <Icon icon={ChevronRight} color="muted" size={14} />}
      </Row>
    </CountLink>
  );
}

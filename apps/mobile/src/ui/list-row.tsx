import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Children, Fragment, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from './card';
import { Icon } from './icon';
import { Column, Divider, Row } from './layout';
import { Section, type SectionProps } from './section';
import { Caption, Text } from './text';
import { SPACING, type Tone, TONES } from './theme';
import { Touchable } from './touchable';

interface ListRowProps {
  label: string;
  description?: string;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon | null;
  /** Colours the icon and the label. */
  tone?: Tone;
  role?: 'button' | 'link';
  isExpanded?: boolean;
  onPress: () => void;
}

export function ListRow({
  label,
  description,
  icon,
  trailingIcon = ChevronRight,
  tone,
  role = 'button',
  isExpanded,
  onPress,
}: ListRowProps): ReactNode {
  const color = tone && TONES[tone].foreground;
  return (
    <Touchable role={role} aria-expanded={isExpanded} onPress={onPress} style={styles.row}>
      <Row gap="md">
        {icon && <Icon icon={icon} color={color} />}
        <Column fill>
          <Text variant="bodyStrong" color={color}>
            {label}
          </Text>
          {description ? <Caption>{description}</Caption> : null}
        </Column>
        {trailingIcon && <Icon icon={trailingIcon} color="muted" />}
      </Row>
    </Touchable>
  );
}

/** A card of rows with dividers between them. */
export function ListSection({ title, children }: SectionProps): ReactNode {
  return (
    <Section title={title}>
      <Card gap="none" style={styles.card}>
        {Children.toArray(children).map((row, index) => (
          <Fragment key={index}>
            {index > 0 && <Divider />}
            {row}
          </Fragment>
        ))}
      </Card>
    </Section>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 52, paddingVertical: SPACING.md },
  card: { paddingVertical: 0 },
});

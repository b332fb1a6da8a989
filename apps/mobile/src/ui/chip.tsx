import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, type ViewProps } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

interface ChipProps extends Omit<TouchableProps, 'role' | 'children'> {
  label: string;
  role?: 'button' | 'radio' | 'checkbox';
  isSelected?: boolean;
  icon?: LucideIcon;
  trailingIcon?: LucideIcon;
}

export function Chip({
  label,
  role = 'button',
  isSelected = false,
  icon,
  trailingIcon,
  ...props
}: ChipProps): ReactNode {
  const colors = useColors();
  const foreground = isSelected ? 'accent' : 'text';
  const colorStyle = isSelected
    ? {
        backgroundColor: colors.accentSoft,
        borderColor: role === 'button' ? colors.accentSoft : colors.accent,
      }
    : { backgroundColor: colors.surface, borderColor: colors.border };
  return (
    <Touchable
      {...props}
      role={role}
      aria-checked={role === 'button' ? undefined : isSelected}
      style={styles.target}
    >
      <Row style={[styles.chip, colorStyle]}>
        {icon && <Icon icon={icon} color={foreground} size={15} />}
        <Text variant="captionStrong" color={foreground}>
          {label}
        </Text>
        {trailingIcon && <Icon icon={trailingIcon} color={foreground} size={15} />}
      </Row>
    </Touchable>
  );
}

/** The chips' targets are taller than they look, which already separates the lines. */
export function ChipRow(props: ViewProps): ReactNode {
  return <Row wrap {...props} style={styles.row} />;
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  target: { maxWidth: '100%', paddingVertical: SPACING.xs },
  chip: {
    gap: 6,
    minHeight: 36,
    justifyContent: 'center',
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderRadius: RADIUS.sheet,
  },
});

import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet } from 'react-native';
import { Icon } from './icon';
import { Text } from './text';
import { type ColorName, CONTROL_HEIGHT, RADIUS, SPACING, TONES, useColors } from './theme';
import { Touchable, type TouchableProps } from './touchable';

const VARIANTS = {
  primary: { foreground: 'onAccent', background: 'accent' },
  secondary: TONES.accent,
  danger: TONES.danger,
  plain: { foreground: 'accent', background: null },
} satisfies Record<string, { foreground: ColorName; background: ColorName | null }>;

interface ButtonProps extends Omit<TouchableProps, 'role' | 'children'> {
  label: string;
  variant?: keyof typeof VARIANTS;
  icon?: LucideIcon;
  /** Shows a spinner and ignores presses. */
  isBusy?: boolean;
}

export function Button({
  label,
  variant = 'primary',
  icon,
  isBusy,
  disabled,
  style,
  ...props
}: ButtonProps): ReactNode {
  const colors = useColors();
  const { foreground, background } = VARIANTS[variant];
  return (
    <Touchable
      {...props}
      role="button"
      aria-busy={isBusy}
      disabled={disabled || isBusy}
      style={[styles.button, background && { backgroundColor: colors[background] }, style]}
    >
      {isBusy && <ActivityIndicator aria-hidden color={colors[foreground]} />}
      {icon && !isBusy && <Icon icon={icon} color={foreground} size={18} />}
      <Text variant="bodyStrong" color={foreground} align="center">
        {label}
      </Text>
    </Touchable>
  );
}

type ActionProps = Pick<ButtonProps, 'label' | 'onPress' | 'disabled' | 'aria-label'>;

export function IconButton({
  icon,
  label,
  ...props
}: ActionProps & { icon: LucideIcon }): ReactNode {
  return (
    <Touchable {...props} role="button" aria-label={label} style={styles.iconButton}>
      <Icon icon={icon} size={22} />
    </Touchable>
  );
}

/** A small action that lines up with the text around it. */
export function TextButton({
  label,
  color = 'accent',
  style,
  ...props
}: ActionProps & Pick<ButtonProps, 'style'> & { color?: ColorName }): ReactNode {
  return (
    <Touchable {...props} role="button" style={[styles.textButton, style]}>
      <Text variant="captionStrong" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    minHeight: CONTROL_HEIGHT,
    maxWidth: '100%',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.sm,
    borderRadius: RADIUS.control,
  },
  iconButton: { alignItems: 'center' },
  textButton: { alignSelf: 'flex-start', maxWidth: '100%' },
});

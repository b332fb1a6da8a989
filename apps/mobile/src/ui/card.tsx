import type { ComponentProps, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';
import { Column } from './layout';
import { RADIUS, SPACING, useColors } from './theme';

export function useCardStyle(): StyleProp<ViewStyle> {
  const colors = useColors();
  return [styles.card, { borderColor: colors.border, backgroundColor: colors.surface }];
}

export function Card({ style, ...props }: ComponentProps<typeof Column>): ReactNode {
  return <Column gap="sm" {...props} style={[useCardStyle(), style]} />;
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg, borderRadius: RADIUS.card, borderWidth: 1 },
});

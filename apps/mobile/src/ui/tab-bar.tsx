import type { BottomTabBarProps } from 'expo-router/js-tabs';
import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon } from './icon';
import { Row } from './layout';
import { Text } from './text';
import { CONTENT_COLUMN_STYLE, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

export interface Tab {
  /** The route's name. */
  name: string;
  title: string;
  icon: LucideIcon;
}

export function TabBar({
  tabs,
  state,
  navigateToTab,
  insets,
}: BottomTabBarProps & { tabs: readonly Tab[] }): ReactNode {
  const colors = useColors();
  const selectedName = state.routes[state.index]?.name;
  return (
    <View
      role="navigation"
      style={[
        styles.bar,
        {
          backgroundColor: colors.surface,
          borderColor: colors.border,
          paddingBottom: insets.bottom,
        },
      ]}
    >
      <Row role="tablist" gap="none" align="stretch" style={CONTENT_COLUMN_STYLE}>
        {tabs.map(({ name, title, icon }) => {
          const route = state.routes.find((candidate) => candidate.name === name);
          const isSelected = name === selectedName;
          const color = isSelected ? 'accent' : 'muted';
          return (
            <Touchable
              key={name}
              role="tab"
              aria-selected={isSelected}
              onPress={() => route && navigateToTab(route.key)}
              style={styles.tab}
            >
              <Icon icon={icon} color={color} size={23} />
              <Text variant="microStrong" color={color} align="center" maxFontSizeMultiplier={1.1}>
                {title}
              </Text>
            </Touchable>
          );
        })}
      </Row>
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { borderTopWidth: 1 },
  tab: { flex: 1, alignItems: 'center', gap: 2, paddingVertical: SPACING.sm },
});

import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import type { ChoiceProps } from './choice-fields';
import { Row } from './layout';
import { Text } from './text';
import { RADIUS, SPACING, useColors } from './theme';
import { Touchable } from './touchable';

const THUMB_INSET = 3;

/** An option's `description` is its accessible name, for a label that is abbreviated. */
export function SegmentedControl<T>({
  label,
  options,
  value,
  onChange,
}: ChoiceProps<T>): ReactNode {
  const colors = useColors();
  return (
    <Row
      role="tablist"
      aria-label={label}
      gap="none"
      align="stretch"
      style={[styles.track, { backgroundColor: colors.track }]}
    >
      {options.map((option) => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.label}
            role="tab"
            aria-label={option.description}
            aria-selected={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.segment}
          >
            <View style={[styles.thumb, isSelected && { backgroundColor: colors.surface }]}>
              <Text
                variant="captionStrong"
                color={isSelected ? 'text' : 'muted'}
                align="center"
                maxFontSizeMultiplier={1.6}
              >
                {option.label}
              </Text>
            </View>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  track: { maxWidth: '100%', borderRadius: RADIUS.control },
  segment: { flexGrow: 1, flexShrink: 1, padding: THUMB_INSET },
  thumb: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
    borderRadius: RADIUS.control - THUMB_INSET,
  },
});

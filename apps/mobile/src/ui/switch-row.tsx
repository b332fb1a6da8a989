import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row } from './layout';
import { Caption, Text } from './text';
import { RADIUS, useColors } from './theme';
import { Touchable } from './touchable';

interface SwitchRowProps {
  label: string;
  description?: string;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the switch, which gives it one large target and one accessible element. */
export function SwitchRow({ label, description, value, onChange }: SwitchRowProps): ReactNode {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      aria-label={label}
      aria-checked={value}
      onPress={() => onChange(!value)}
    >
      <Row gap="md">
        <Column fill>
          <Text>{label}</Text>
          {description ? <Caption>{description}</Caption> : null}
        </Column>
        <Column
          align={value ? 'flex-end' : 'flex-start'}
          style={[styles.track, { backgroundColor: value ? colors.accent : colors.controlBorder }]}
        >
          <View style={[styles.thumb, { backgroundColor: colors.surface }]} />
        </Column>
      </Row>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  track: { width: 46, padding: 3, borderRadius: RADIUS.pill },
  thumb: { width: 22, height: 22, borderRadius: RADIUS.pill },
});

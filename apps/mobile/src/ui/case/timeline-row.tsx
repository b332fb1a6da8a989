import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Line } from 'react-native-svg';
import { Column, Row, SplitRow } from '../layout';
import { Caption, Text } from '../text';
import { RADIUS, SPACING, type Tone, TONES, useColors } from '../theme';
import { Touchable } from '../touchable';

const HALO_SIZE = 22;
const DOT_SIZE = 14;
const LINE_WIDTH = 2;

interface TimelineRowProps {
  title: string;
  trailingText: string;
  /** `future` is an event that has not happened yet. */
  status: 'past' | 'current' | 'future';
  tone?: Tone;
  /** The line down to the next row. */
  connector: 'solid' | 'dashed' | null;
  onPress?: () => void;
  children: ReactNode;
}

function Rail({
  status,
  tone = 'accent',
  connector,
}: Pick<TimelineRowProps, 'status' | 'tone' | 'connector'>): ReactNode {
  const colors = useColors();
  const { foreground, background } = TONES[tone];
  const dotStyle =
    status === 'future'
      ? { borderWidth: LINE_WIDTH, borderColor: colors.controlBorder }
      : { backgroundColor: colors[foreground] };
  return (
    <Column align="center" aria-hidden>
      <View style={[styles.halo, status === 'current' && { backgroundColor: colors[background] }]}>
        <View style={[styles.dot, dotStyle]} />
      </View>
      {connector === 'solid' && (
        <View style={[styles.connector, { backgroundColor: colors.accent }]} />
      )}
      {connector === 'dashed' && (
        <View style={styles.connector}>
          {/* iOS cannot dash a single border of a view. */}
          <Svg width={LINE_WIDTH} height="100%" style={StyleSheet.absoluteFill}>
            <Line
              x1="50%"
              x2="50%"
              y1="0"
              y2="100%"
              stroke={colors.controlBorder}
              strokeWidth={LINE_WIDTH}
              strokeDasharray="4 4"
            />
          </Svg>
        </View>
      )}
    </Column>
  );
}

export function TimelineRow({
  title,
  trailingText,
  onPress,
  children,
  ...railProps
}: TimelineRowProps): ReactNode {
  const content = (
    <Row align="stretch" style={styles.row}>
      <Rail {...railProps} />
      <Column fill style={railProps.connector && styles.spacing}>
        <SplitRow>
          <Text variant="bodyStrong" color={railProps.status === 'future' ? 'muted' : 'text'}>
            {title}
          </Text>
          <Caption>{trailingText}</Caption>
        </SplitRow>
        {children}
      </Column>
    </Row>
  );
  return onPress ? (
    <Touchable role="button" onPress={onPress}>
      {content}
    </Touchable>
  ) : (
    content
  );
}

const styles = StyleSheet.create({
  row: { flexGrow: 1, marginLeft: (DOT_SIZE - HALO_SIZE) / 2 },
  halo: {
    width: HALO_SIZE,
    height: HALO_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
  },
  dot: { width: DOT_SIZE, height: DOT_SIZE, borderRadius: RADIUS.pill },
  connector: { flex: 1, width: LINE_WIDTH, marginVertical: (DOT_SIZE - HALO_SIZE) / 2 },
  spacing: { paddingBottom: SPACING.lg },
});

import type { ReactNode } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';
import { SPACING, type SpacingName, useColors } from './theme';

interface ColumnProps extends ViewProps {
  gap?: SpacingName;
  align?: ViewStyle['alignItems'];
  /** Takes the free space of the parent's main axis. */
  fill?: boolean;
}

interface RowProps extends ColumnProps {
  justify?: ViewStyle['justifyContent'];
  wrap?: boolean;
}

export function Column({ gap = 'none', align, fill, style, ...props }: ColumnProps): ReactNode {
  return (
    <View
      {...props}
      style={[
        { rowGap: SPACING[gap], columnGap: SPACING[gap], alignItems: align },
        fill && { flex: 1 },
        style,
      ]}
    />
  );
}

export function Row({
  gap = 'sm',
  align = 'center',
  justify,
  wrap,
  style,
  ...props
}: RowProps): ReactNode {
  const rowStyle: ViewStyle = {
    flexDirection: 'row',
    justifyContent: justify,
    flexWrap: wrap ? 'wrap' : 'nowrap',
  };
  return <Column {...props} gap={gap} align={align} style={[rowStyle, style]} />;
}

/** Puts two items at opposite ends of a line, and on two lines when they do not fit. */
export function SplitRow({ style, ...props }: RowProps): ReactNode {
  return <Row wrap justify="space-between" {...props} style={[{ rowGap: 0 }, style]} />;
}

export function Divider(): ReactNode {
  return <View style={{ height: 1, backgroundColor: useColors().border }} />;
}

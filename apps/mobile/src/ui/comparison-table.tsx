import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Caption, Text } from './text';

// Three columns of larger text do not fit a small phone.
const MAX_FONT_SCALE = 1.4;

interface ComparisonTableProps {
  caption?: string;
  /** The last column is highlighted. */
  columns: readonly string[];
  /** A value of null is missing. */
  rows: readonly { label: string; values: readonly (string | null)[] }[];
}

export function ComparisonTable({ caption, columns, rows }: ComparisonTableProps): ReactNode {
  const lastIndex = columns.length - 1;
  return (
    <Column gap="sm">
      <Row gap="xs" align="flex-end">
        <Caption maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
          {caption}
        </Caption>
        {columns.map((column, index) => (
          <Caption
            key={column}
            color={index === lastIndex ? 'accent' : 'muted'}
            maxFontSizeMultiplier={1.1}
            style={styles.value}
          >
            {column}
          </Caption>
        ))}
      </Row>
      {rows.map(({ label, values }, rowIndex) => (
        <Row
          key={rowIndex}
          gap="xs"
          accessible
          role="group"
          aria-label={`${label}: ${columns.map((column, index) => `${column} ${values[index] ?? 'none'}`).join(', ')}`}
        >
          <Text maxFontSizeMultiplier={MAX_FONT_SCALE} style={styles.label}>
            {label}
          </Text>
          {values.map((value, index) => (
            <Text
              key={index}
              variant="bodyStrong"
              color={index === lastIndex ? 'accent' : 'text'}
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.value}
            >
              {value ?? '–'}
            </Text>
          ))}
        </Row>
      ))}
    </Column>
  );
}

const styles = StyleSheet.create({
  label: { flex: 1 },
  value: { width: '24%', flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

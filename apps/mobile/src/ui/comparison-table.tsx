import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Column, Row } from './layout';
import { Caption, Text } from './text';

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
      <Row align="flex-end">
        <Caption style={styles.label}>{caption}</Caption>
        {columns.map((column, index) => (
          <Caption
            key={column}
            color={index === lastIndex ? 'accent' : 'muted'}
            maxFontSizeMultiplier={1.15}
            style={styles.value}
          >
            {column}
          </Caption>
        ))}
      </Row>
      {rows.map(({ label, values }, rowIndex) => (
        <Row
          key={rowIndex}
          accessible
          role="group"
          aria-label={`${label}: ${columns.map((column, index) => `${column} ${values[index] ?? 'none'}`).join(', ')}`}
        >
          <Text style={styles.label}>{label}</Text>
          {values.map((value, index) => (
            <Text
              key={index}
              variant="bodyStrong"
              color={index === lastIndex ? 'accent' : 'text'}
              maxFontSizeMultiplier={1.5}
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
  value: { width: '22%', flexShrink: 0, textAlign: 'right', fontVariant: ['tabular-nums'] },
});

import type { ReactNode } from 'react';
import { Column, Row } from '../../ui/layout';
import { Text } from '../../ui/text';

export function BulletList({ items }: { items: readonly string[] }): ReactNode {
  return (
    <Column role="list" gap="sm">
      {items.map((item) => (
        <Row key={item} role="listitem" align="flex-start">
          <Text aria-hidden color="muted" style={{ flexShrink: 0 }}>
            •
          </Text>
          <Text color="muted">{item}</Text>
        </Row>
      ))}
    </Column>
  );
}

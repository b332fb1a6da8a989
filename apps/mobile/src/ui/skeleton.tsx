import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Card } from './card';
import { Column } from './layout';
import { RADIUS, useColors } from './theme';

const LINE_WIDTHS = ['55%', '80%', '35%'] as const;

export function Skeleton({ rowCount = 4 }: { rowCount?: number }): ReactNode {
  const backgroundColor = useColors().neutralSoft;
  return (
    <Column gap="md" accessible role="progressbar" aria-label="Loading">
      {Array.from({ length: rowCount }, (_, index) => (
        <Card key={index} gap="md">
          {LINE_WIDTHS.map((width) => (
            <View
              key={width}
              style={{ width, height: 14, borderRadius: RADIUS.pill, backgroundColor }}
            />
          ))}
        </Card>
      ))}
    </Column>
  );
}

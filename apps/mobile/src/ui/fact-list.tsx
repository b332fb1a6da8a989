import type { ReactNode } from 'react';
import { Column, SplitRow } from './layout';
import { Caption, Text } from './text';

export interface Fact {
  label: string;
  value: string;
}

export function FactList({ facts }: { facts: readonly Fact[] }): ReactNode {
  return (
    <Column gap="sm">
      {facts.map(({ label, value }, index) => (
        <SplitRow key={index} accessible>
          <Caption>{label}</Caption>
          <Text variant="captionStrong">{value}</Text>
        </SplitRow>
      ))}
    </Column>
  );
}

import type { ReactNode } from 'react';
import { Column } from './layout';
import { Heading } from './text';

export interface SectionProps {
  title?: string;
  children: ReactNode;
}

export function Section({ title, children }: SectionProps): ReactNode {
  return (
    <Column gap="sm">
      {title ? (
        <Heading variant="captionStrong" color="muted">
          {title}
        </Heading>
      ) : null}
      {children}
    </Column>
  );
}

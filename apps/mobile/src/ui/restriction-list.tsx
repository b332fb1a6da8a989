import type { Restriction } from '@visa-timeline/core/api/comments';
import type { ReactNode } from 'react';
import { TextButton } from './button';
import { formatTimestamp } from './format-timestamp';
import { Column, Row } from './layout';
import { ListSection } from './list-row';
import { Caption, Text } from './text';
import { SPACING } from './theme';

interface RestrictionListProps {
  restrictions: readonly Restriction[];
  undoLabel: string;
  onUndo: (id: string) => void;
}

/** Blocks or posting bans, each with a button that undoes it. */
export function RestrictionList({
  restrictions,
  undoLabel,
  onUndo,
}: RestrictionListProps): ReactNode {
  return (
    <ListSection>
      {restrictions.map(({ id, name, createdAt }) => (
        <Row key={id} style={{ paddingVertical: SPACING.md }}>
          <Column fill>
            <Text variant="bodyStrong">{name}</Text>
            <Caption>Since {formatTimestamp(createdAt)}</Caption>
          </Column>
          <TextButton
            label={undoLabel}
            aria-label={`${undoLabel}: ${name}`}
            onPress={() => onUndo(id)}
          />
        </Row>
      ))}
    </ListSection>
  );
}

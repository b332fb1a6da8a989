import type { ReactNode } from 'react';
import type { Action } from './banner';
import { TextButton } from './button';
import { Row } from './layout';
import { SPACING } from './theme';

export interface RowAction extends Action {
  isDestructive?: boolean;
  disabled?: boolean;
}

/** The small actions at the foot of a card. */
export function ActionRow({ actions }: { actions: readonly RowAction[] }): ReactNode {
  return (
    <Row wrap gap="md" style={{ rowGap: 0, marginBottom: -SPACING.sm }}>
      {actions.map(({ isDestructive, ...action }) => (
        <TextButton key={action.label} {...action} color={isDestructive ? 'danger' : 'accent'} />
      ))}
    </Row>
  );
}

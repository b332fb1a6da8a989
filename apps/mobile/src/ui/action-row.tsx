import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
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
    <Row wrap gap="none" style={styles.row}>
      {actions.map(({ isDestructive, ...action }) => (
        <TextButton
          key={action.label}
          {...action}
          color={isDestructive ? 'danger' : 'accent'}
          style={styles.button}
        />
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { marginHorizontal: -SPACING.sm, marginBottom: -SPACING.sm },
  button: { paddingHorizontal: SPACING.sm },
});

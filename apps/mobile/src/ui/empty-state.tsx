import type { LucideIcon } from 'lucide-react-native';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import type { Action } from './banner';
import { Button } from './button';
import { IconTile } from './icon';
import { Column } from './layout';
import { Heading, Text } from './text';
import { SPACING } from './theme';

interface EmptyStateProps {
  icon: LucideIcon;
  title: string;
  message?: string;
  action?: Action;
}

export function EmptyState({ icon, title, message, action }: EmptyStateProps): ReactNode {
  return (
    <Column gap="md" align="center" style={styles.container}>
      <IconTile icon={icon} size={28} />
      <Heading variant="subtitle" align="center">
        {title}
      </Heading>
      {message !== undefined && (
        <Text color="muted" align="center">
          {message}
        </Text>
      )}
      {action && <Button {...action} style={styles.button} />}
    </Column>
  );
}

const styles = StyleSheet.create({
  container: { paddingVertical: SPACING.xxl, paddingHorizontal: SPACING.lg },
  button: { marginTop: SPACING.xs, paddingHorizontal: SPACING.xl },
});

import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Modal, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Heading } from './text';
import { CONTENT_COLUMN_STYLE, RADIUS, SPACING, useColors } from './theme';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Fills the screen's height and leaves scrolling to `children`. */
  isFullHeight?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** A modal bottom sheet, open while mounted. iOS shows a second sheet only inside the first. */
export function Sheet({ title, onClose, isFullHeight, footer, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[
          styles.overlay,
          { backgroundColor: colors.scrim, paddingTop: insets.top + SPACING.xl },
        ]}
      >
        <View
          style={StyleSheet.absoluteFill}
          onStartShouldSetResponder={() => true}
          onResponderRelease={onClose}
        />
        <View
          style={[
            styles.sheet,
            isFullHeight && styles.fill,
            { backgroundColor: colors.surface, paddingBottom: insets.bottom },
          ]}
        >
          <Row style={styles.header}>
            <Heading variant="subtitle" style={styles.fill}>
              {title}
            </Heading>
            <IconButton icon={X} label="Close" onPress={onClose} />
          </Row>
          {isFullHeight ? (
            children
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled">
              <Column gap="lg" style={styles.content}>
                {children}
              </Column>
            </ScrollView>
          )}
          {footer ? (
            <Column gap="sm" style={styles.content}>
              {footer}
            </Column>
          ) : null}
        </View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  overlay: { flex: 1, justifyContent: 'flex-end' },
  sheet: {
    ...CONTENT_COLUMN_STYLE,
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
  },
  header: {
    paddingTop: SPACING.md,
    paddingBottom: SPACING.xs,
    paddingLeft: SPACING.lg,
    paddingRight: SPACING.xs,
  },
  content: { padding: SPACING.lg, paddingTop: SPACING.xs },
});

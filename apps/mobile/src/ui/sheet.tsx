import X from 'lucide-react-native/icons/x';
import { createContext, type ReactNode, useState } from 'react';
import { Keyboard, KeyboardAvoidingView, Modal, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { ScrollArea } from './scroll-area';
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

/** True once the enclosing sheet has finished opening. */
export const IsSheetShownContext = createContext(false);

/** A modal bottom sheet, open while mounted. iOS shows a second sheet only inside the first. */
export function Sheet({ title, onClose, isFullHeight, footer, children }: SheetProps): ReactNode {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const [isShown, setIsShown] = useState(false);
  const content = <IsSheetShownContext value={isShown}>{children}</IsSheetShownContext>;
  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      supportedOrientations={['portrait', 'landscape']}
      aria-label={title}
      onShow={() => setIsShown(true)}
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
          onResponderRelease={() => (Keyboard.isVisible() ? Keyboard.dismiss() : onClose())}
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
            content
          ) : (
            <ScrollArea>
              <Column gap="lg" style={styles.content}>
                {content}
              </Column>
            </ScrollArea>
          )}
          {footer ? (
            <Column gap="sm" style={styles.footer}>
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
  footer: { padding: SPACING.lg, paddingTop: SPACING.sm },
});

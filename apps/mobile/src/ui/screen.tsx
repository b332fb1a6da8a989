import { createContext, type ReactNode, use } from 'react';
import { KeyboardAvoidingView, RefreshControl, StyleSheet, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { BackButton } from './back-button';
import { BrowserPage } from './browser-page';
import { Column, Divider, Row } from './layout';
import { ScreenFooter } from './screen-footer';
import { ScrollArea, type ScrollAreaProps } from './scroll-area';
import { Heading, Text } from './text';
import { CONTENT_COLUMN_STYLE, SPACING, type SpacingName, useColors } from './theme';
import { usePullToRefresh } from './use-pull-to-refresh';

/** The backend's notice, which every screen shows above its title. */
export const NoticeContext = createContext<string | null>(null);

interface ScreenFrameProps {
  /** `tab` has a large title, `stack` a Back button, and `plain` no header. */
  kind?: 'tab' | 'stack' | 'plain';
  title?: string;
  actions?: ReactNode;
  /** Stays visible below the content and above the keyboard. */
  footer?: ReactNode;
  children: ReactNode;
}

interface ScreenProps extends ScreenFrameProps {
  gap?: SpacingName;
  onRefresh?: () => Promise<unknown>;
  scrollProps?: ScrollAreaProps;
}

function Notice(): ReactNode {
  const notice = use(NoticeContext);
  const backgroundColor = useColors().neutralSoft;
  if (notice === null) return null;
  return (
    <Text
      variant="micro"
      color="muted"
      align="center"
      maxFontSizeMultiplier={1.3}
      style={[styles.notice, { backgroundColor }]}
    >
      {notice}
    </Text>
  );
}

/** A screen whose content scrolls by itself, such as a list. */
export function ScreenFrame({
  kind = 'stack',
  title,
  actions,
  footer,
  children,
}: ScreenFrameProps): ReactNode {
  const backgroundColor = useColors().background;
  return (
    <KeyboardAvoidingView role="main" behavior="padding" style={[styles.fill, { backgroundColor }]}>
      {/* The tab bar covers the bottom inset. */}
      <SafeAreaView
        edges={kind === 'tab' ? ['top', 'left', 'right'] : undefined}
        style={styles.fill}
      >
        {title !== undefined && <BrowserPage title={title} />}
        <Notice />
        {kind !== 'plain' && (
          <Row gap="none" style={[styles.header, kind === 'tab' && styles.tabHeader]}>
            {kind === 'stack' && <BackButton />}
            <Heading
              level={1}
              variant={kind === 'tab' ? 'title' : 'subtitle'}
              maxFontSizeMultiplier={1.3}
              style={styles.fill}
            >
              {title}
            </Heading>
            {actions}
          </Row>
        )}
        <View style={styles.fill}>{children}</View>
        {footer ? (
          <>
            {kind === 'stack' && <Divider />}
            <ScreenFooter>{footer}</ScreenFooter>
          </>
        ) : null}
      </SafeAreaView>
    </KeyboardAvoidingView>
  );
}

export function Screen({
  gap = 'md',
  onRefresh,
  scrollProps,
  children,
  ...frameProps
}: ScreenProps): ReactNode {
  const refreshProps = usePullToRefresh(onRefresh);
  return (
    <ScreenFrame {...frameProps}>
      <ScrollArea
        {...scrollProps}
        refreshControl={onRefresh && <RefreshControl {...refreshProps} />}
      >
        <Column gap={gap} style={styles.content}>
          {children}
        </Column>
      </ScrollArea>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  notice: { flexShrink: 0, padding: SPACING.xs },
  header: { ...CONTENT_COLUMN_STYLE, minHeight: 56, paddingHorizontal: SPACING.xs },
  tabHeader: { minHeight: 60, paddingTop: SPACING.md, paddingLeft: SPACING.lg },
  content: {
    ...CONTENT_COLUMN_STYLE,
    paddingHorizontal: SPACING.lg,
    paddingTop: SPACING.xs,
    paddingBottom: SPACING.xl,
  },
});

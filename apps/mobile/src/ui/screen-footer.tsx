import { useFocusEffect } from 'expo-router';
import { useSetAtom } from 'jotai';
import { type ReactNode, useCallback, useState } from 'react';
import { StyleSheet } from 'react-native';
import { Column } from './layout';
import { CONTENT_COLUMN_STYLE, SPACING } from './theme';
import { footerHeightAtom } from './use-toast-offset';

/** Reports its height while its screen is focused, so that no toast covers it. */
export function ScreenFooter({ children }: { children: ReactNode }): ReactNode {
  const [height, setHeight] = useState(0);
  const setFooterHeight = useSetAtom(footerHeightAtom);
  useFocusEffect(
    useCallback(() => {
      setFooterHeight(height);
      return () => setFooterHeight(0);
    }, [height, setFooterHeight]),
  );
  return (
    <Column
      gap="sm"
      style={styles.footer}
      onLayout={({ nativeEvent }) => setHeight(nativeEvent.layout.height)}
    >
      {children}
    </Column>
  );
}

const styles = StyleSheet.create({
  footer: { ...CONTENT_COLUMN_STYLE, paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
});

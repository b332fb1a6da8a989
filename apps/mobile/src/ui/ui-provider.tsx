import { DarkTheme, DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import type { ReactNode } from 'react';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { ConfirmProvider } from './confirm';
import { NoticeContext } from './screen';
import { useColors, useIsDark } from './theme';
import { Toaster } from './toaster';

export function UiProvider({
  notice,
  children,
}: {
  notice: string | null;
  children: ReactNode;
}): ReactNode {
  const { accent, background, surface, text, border } = useColors();
  const baseTheme = useIsDark() ? DarkTheme : DefaultTheme;
  const colors = { ...baseTheme.colors, primary: accent, background, card: surface, text, border };
  return (
    <GestureHandlerRootView style={{ flex: 1, backgroundColor: background }}>
      <ThemeProvider value={{ ...baseTheme, colors }}>
        <NoticeContext value={notice}>
          <ConfirmProvider>{children}</ConfirmProvider>
        </NoticeContext>
      </ThemeProvider>
      <Toaster />
      <StatusBar style="auto" />
    </GestureHandlerRootView>
  );
}

import { SplashScreen, Stack } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { DisclaimerGate } from '../features/onboarding/disclaimer-gate';
import { useAppStartup } from '../state/app-startup';
import { useConfigQuery } from '../state/config-query';
import { useAreFontsReady } from '../ui/typography';
import { UiProvider } from '../ui/ui-provider';

export { CrashScreen as ErrorBoundary } from '../ui/error-screens';

const UNGATED_ROUTES = ['verify', 'privacy', 'terms', 'delete-account'];

void SplashScreen.preventAutoHideAsync();

function RootStack(): ReactNode {
  const notice = useConfigQuery().data?.notice ?? null;
  useEffect(() => void SplashScreen.hideAsync(), []);
  return (
    <UiProvider notice={notice}>
      <Stack
        screenOptions={{ headerShown: false }}
        screenLayout={({ route, children }) =>
          UNGATED_ROUTES.includes(route.name) ? (
            children
          ) : (
            <DisclaimerGate>{children}</DisclaimerGate>
          )
        }
      />
    </UiProvider>
  );
}

export default function RootLayout(): ReactNode {
  const isStateReady = useAppStartup();
  const areFontsReady = useAreFontsReady();
  return isStateReady && areFontsReady && <RootStack />;
}

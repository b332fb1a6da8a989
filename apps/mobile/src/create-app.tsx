import { ExpoRoot } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import type { Services } from './services/services';
import { AppStateProvider } from './state/app-state-provider';
import { ColorSchemeProvider } from './ui/color-scheme';

type RouteContext = ComponentProps<typeof ExpoRoot>['context'];

export function createApp(routes: RouteContext, services: Services): () => ReactNode {
  return function App() {
    return (
      <AppStateProvider services={services}>
        <ColorSchemeProvider>
          <ExpoRoot context={routes} />
        </ColorSchemeProvider>
      </AppStateProvider>
    );
  };
}

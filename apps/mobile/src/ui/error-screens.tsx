import { type ErrorBoundaryProps, router } from 'expo-router';
import Compass from 'lucide-react-native/icons/compass';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import type { ReactNode } from 'react';
import { EmptyState } from './empty-state';
import { Screen } from './screen';

export function NotFoundScreen(): ReactNode {
  return (
    <Screen title="Not found">
      <EmptyState
        icon={Compass}
        title="There's nothing at this link"
        action={{ label: 'Go to My Timeline', onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}

export function CrashScreen({ retry }: ErrorBoundaryProps): ReactNode {
  return (
    <Screen kind="plain">
      <EmptyState
        icon={TriangleAlert}
        title="Something went wrong"
        message="Everything you saved is safe."
        action={{ label: 'Try again', onPress: () => void retry() }}
      />
    </Screen>
  );
}

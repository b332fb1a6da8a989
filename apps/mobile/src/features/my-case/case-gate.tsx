import { router } from 'expo-router';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import Route from 'lucide-react-native/icons/route';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../services/service-errors';
import { type MyCase, useCaseSync, useMyCase, useSyncError } from '../../state/my-case';
import { useUser } from '../../state/session';
import { useAction } from '../../state/use-action';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';

interface CaseGateProps {
  title: string;
  kind?: 'tab' | 'stack';
  /** Renders for a signed-in user once it is known whether they have a case. */
  children: (myCase: MyCase | null) => ReactNode;
}

function FirstSyncStatus(): ReactNode {
  const caseSync = useCaseSync();
  const syncError = useSyncError();
  const retry = useAction(() => caseSync.sync());
  if (!syncError || retry.isPending) return <Skeleton />;
  return (
    <EmptyState
      icon={CloudOff}
      title="Couldn't load your timeline"
      message={getErrorMessage(syncError)}
      action={{ label: 'Retry', onPress: retry.mutate }}
    />
  );
}

export function CaseGate({ children, ...screenProps }: CaseGateProps): ReactNode {
  const user = useUser();
  const myCase = useMyCase();
  if (!user) {
    return (
      <Screen {...screenProps}>
        <EmptyState
          icon={Route}
          title="Track your own application"
          message="Sign in to log your milestones and get an estimate for your grant. You choose who sees them."
          action={{ label: 'Sign in', onPress: () => router.push('/sign-in') }}
        />
      </Screen>
    );
  }
  if (myCase !== undefined) return children(myCase);
  return (
    <Screen {...screenProps}>
      <FirstSyncStatus />
    </Screen>
  );
}

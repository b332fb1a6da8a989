import { router, useIsFocused } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useMyCase, useSyncError } from '../../state/my-case';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';

/** Without a `returnPath`, leads to My Timeline, or to Case Details if the account has no case. */
export function SignedInRedirect({ returnPath }: { returnPath: string | undefined }): ReactNode {
  const myCase = useMyCase();
  const hasSyncFailed = useSyncError() !== null;
  const isFocused = useIsFocused();
  const isReady = isFocused && (myCase !== undefined || hasSyncFailed);
  const needsCase = myCase === null;

  useEffect(() => {
    if (returnPath) router.dismissTo(returnPath);
  }, [returnPath]);

  useEffect(() => {
    if (returnPath || !isReady) return;
    // An e-mailed link opens over the sign-in screen, and neither may stay in the history.
    if (router.canDismiss()) router.dismissAll();
    router.replace('/');
    if (needsCase) router.push('/case');
  }, [isReady, needsCase, returnPath]);

  return (
    <Screen title="Signing in">
      <Skeleton />
    </Screen>
  );
}

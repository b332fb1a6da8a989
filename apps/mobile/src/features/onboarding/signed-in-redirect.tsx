import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useMyCase } from '../../state/my-case';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';

/** Without a `returnPath`, leads to My Timeline, or to Case Details if the account has no case. */
export function SignedInRedirect({ returnPath }: { returnPath: string | undefined }): ReactNode {
  const myCase = useMyCase();
  const hasCase = myCase === undefined ? undefined : myCase !== null;
  useEffect(() => {
    if (returnPath) router.dismissTo(returnPath);
  }, [returnPath]);
  useEffect(() => {
    if (returnPath) return;
    if (hasCase === true) router.dismissTo('/');
    if (hasCase === false) router.replace('/case');
  }, [hasCase, returnPath]);
  return (
    <Screen title="Signing in">
      <Skeleton />
    </Screen>
  );
}

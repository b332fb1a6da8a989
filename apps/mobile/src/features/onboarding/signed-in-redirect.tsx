import { router } from 'expo-router';
import { type ReactNode, useEffect } from 'react';
import { useMyCase } from '../../state/my-case';
import { Screen } from '../../ui/screen';
import { Skeleton } from '../../ui/skeleton';

/** Leads to Case Details if the account has no case, and otherwise to My Timeline. */
export function SignedInRedirect(): ReactNode {
  const myCase = useMyCase();
  const hasCase = myCase === undefined ? undefined : myCase !== null;
  useEffect(() => {
    if (hasCase === true) router.dismissTo('/');
    if (hasCase === false) router.replace('/case');
  }, [hasCase]);
  return (
    <Screen title="Signing in">
      <Skeleton />
    </Screen>
  );
}

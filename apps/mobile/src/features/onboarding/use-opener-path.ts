import { useRoute } from 'expo-router';
import { useNavigationState } from 'expo-router/react-navigation';
import { useState } from 'react';

/** Returns the path of the screen that opened this one, if the user has a task to finish there. */
export function useOpenerPath(): string | undefined {
  const { key } = useRoute();
  const previousRoute = useNavigationState(
    ({ routes }) => routes[routes.findIndex((route) => route.key === key) - 1],
  );
  // The first value is kept, because a closing screen still renders after it leaves the stack.
  const [opener] = useState(previousRoute);
  if (opener?.name === 'delete-account') return '/delete-account';
  if (opener?.name === 'timeline/[id]')
    return `/timeline/${encodeURIComponent((opener.params as { id: string }).id)}`;
  return undefined;
}

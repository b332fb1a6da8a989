import ShieldCheck from 'lucide-react-native/icons/shield-check';
import type { ReactNode } from 'react';
import { useRefetchActiveQueries } from '../../state/query-client';
import { useUser } from '../../state/session';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';

/** Mounts `children` for a moderator only. */
export function ModeratorScreen({
  title,
  children,
}: {
  title: string;
  children: ReactNode;
}): ReactNode {
  const isModerator = useUser()?.isModerator;
  return (
    <Screen title={title} onRefresh={useRefetchActiveQueries()}>
      {isModerator ? children : <EmptyState icon={ShieldCheck} title="This is for moderators" />}
    </Screen>
  );
}

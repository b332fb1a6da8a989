import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../state/live-queries';
import { useOnlineRequest } from '../../state/use-online-request';
import { EmptyState } from '../../ui/empty-state';
import { RemoteContent } from '../../ui/remote-content';
import { RestrictionList } from '../../ui/restriction-list';
import { Caption } from '../../ui/text';
import { ModeratorScreen } from './moderator-screen';

function BanList(): ReactNode {
  const bans = useLiveQuery(['bans'], (data) => data.listBans());
  const { sendRequest } = useOnlineRequest();

  function liftBan(banId: string): void {
    sendRequest({ run: (data) => data.liftBan(banId), successMessage: 'Taken off the list' });
  }

  return (
    <RemoteContent remote={bans}>
      {({ items }) =>
        items.length === 0 ? (
          <EmptyState icon={Ban} title="Nobody is stopped from posting" />
        ) : (
          <>
            <RestrictionList restrictions={items} undoLabel="Allow posting" onUndo={liftBan} />
            <Caption>
              One person may be here under several names. They can post again once none is left.
            </Caption>
          </>
        )
      }
    </RemoteContent>
  );
}

export function BansScreen(): ReactNode {
  return (
    <ModeratorScreen title="Stopped authors">
      <BanList />
    </ModeratorScreen>
  );
}

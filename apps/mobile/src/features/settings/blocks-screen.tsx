import { Redirect } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import type { ReactNode } from 'react';
import { useLiveQuery } from '../../state/live-queries';
import { useUser } from '../../state/session';
import { useOnlineRequest } from '../../state/use-online-request';
import { EmptyState } from '../../ui/empty-state';
import { RemoteContent } from '../../ui/remote-content';
import { RestrictionList } from '../../ui/restriction-list';
import { Screen } from '../../ui/screen';
import { Caption } from '../../ui/text';

function BlockList(): ReactNode {
  const blocks = useLiveQuery(['blocks'], (data) => data.listBlocks());
  const { sendRequest } = useOnlineRequest();

  function deleteBlock(blockId: string): void {
    sendRequest({ run: (data) => data.deleteBlock(blockId), successMessage: 'Unblocked' });
  }

  return (
    <Screen title="Blocked people" onRefresh={blocks.refresh}>
      <RemoteContent remote={blocks}>
        {({ items }) =>
          items.length === 0 ? (
            <EmptyState
              icon={Ban}
              title="You haven't blocked anyone"
              message="To block someone, open the actions beside their comment."
            />
          ) : (
            <>
              <RestrictionList restrictions={items} undoLabel="Unblock" onUndo={deleteBlock} />
              <Caption>
                A block hides the comments under one name, so it never reveals who an anonymous
                person is.
              </Caption>
            </>
          )
        }
      </RemoteContent>
    </Screen>
  );
}

export function BlocksScreen(): ReactNode {
  return useUser() ? <BlockList /> : <Redirect href="/sign-in" />;
}

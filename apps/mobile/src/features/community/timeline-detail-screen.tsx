import { router, useLocalSearchParams } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import type { ReactNode } from 'react';
import { useCaseView } from '../../state/case-queries';
import { useRefetchActiveQueries } from '../../state/query-client';
import { useToday } from '../../state/today';
import { CaseViewCards } from '../../ui/case/case-view-cards';
import { EmptyState } from '../../ui/empty-state';
import { RemoteContent } from '../../ui/remote-content';
import { Screen } from '../../ui/screen';
import { CommentThread } from './comments/comment-thread';
import { ThreadFooter } from './comments/thread-footer';
import { useScrollToEnd } from './comments/use-scroll-to-end';
import { ComparisonCard } from './comparison-card';
import { ImportCard } from './import-card';
import { PublicTextActions } from './public-text-actions';
import { ShareLinkButton } from './share-link-button';

export function TimelineDetailScreen(): ReactNode {
  const { id, section } = useLocalSearchParams<{ id: string; section?: 'comments' }>();
  const remote = useCaseView(id);
  const today = useToday();
  const refetchQueries = useRefetchActiveQueries();
  const { scrollProps, scrollToEnd } = useScrollToEnd(section === 'comments');
  const isShareable = remote.data && remote.data.visibility !== 'private';
  return (
    <Screen
      title="Timeline"
      actions={isShareable && <ShareLinkButton path={`/timeline/${id}`} />}
      footer={remote.data && <ThreadFooter view={remote.data} onPosted={scrollToEnd} />}
      scrollProps={scrollProps}
      onRefresh={refetchQueries}
    >
      <RemoteContent remote={remote}>
        {(view) =>
          view ? (
            <>
              <CaseViewCards view={view} today={today} />
              {view.source === 'imported' && <ImportCard view={view} />}
              <ComparisonCard view={view} />
              <PublicTextActions view={view} />
              <CommentThread view={view} />
            </>
          ) : (
            <EmptyState
              icon={EyeOff}
              title="You can't view this timeline"
              message="It's private, or it has been deleted."
              action={{
                label: 'See other timelines',
                onPress: () => router.dismissTo('/community'),
              }}
            />
          )
        }
      </RemoteContent>
    </Screen>
  );
}

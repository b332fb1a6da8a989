import { formatCount } from '@visa-timeline/core/text/format-count';
import { router, useFocusEffect } from 'expo-router';
import EyeOff from 'lucide-react-native/icons/eye-off';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { type ReactNode, useCallback } from 'react';
import { useComments, useLastReadAt } from '../../../state/comment-queries';
import { useDeviceRecord } from '../../../state/my-case';
import { useContactAction } from '../../../state/use-contact-action';
import { Banner } from '../../../ui/banner';
import { ListRow, ListSection } from '../../../ui/list-row';
import { MatchingImportCard } from './matching-import-card';

function CommentsRow({
  caseId,
  commentCount,
}: {
  caseId: string;
  commentCount: number;
}): ReactNode {
  const { data, hasNextPage, refresh } = useComments(caseId);
  const [lastReadAt] = useLastReadAt();
  // A tab stays mounted, so returning to it would not otherwise refetch.
  useFocusEffect(useCallback(() => void refresh(), [refresh]));

  const comments = lastReadAt === undefined ? [] : (data?.items ?? []);
  const newCount = comments.filter(
    ({ isMine, hidden, createdAt }) => !isMine && !hidden && createdAt > (lastReadAt ?? ''),
  ).length;

  function describeThread(total: number): string {
    if (newCount === 0) return total === 0 ? 'None yet' : formatCount(total, 'comment');
    const isLowerBound = hasNextPage && newCount === comments.length;
    return `${isLowerBound ? 'At least ' : ''}${formatCount(newCount, 'new comment')}`;
  }

  return (
    <ListSection>
      <ListRow
        icon={MessageCircle}
        label="Comments on your timeline"
        description={describeThread(data?.total ?? commentCount)}
        tone={newCount > 0 ? 'accent' : undefined}
        onPress={() => router.push(`/timeline/${caseId}?section=comments`)}
      />
    </ListSection>
  );
}

/** What other people and moderators have done around the user's case. */
export function CommunityUpdates(): ReactNode {
  const ownCase = useDeviceRecord()?.confirmed;
  const contactAction = useContactAction();
  if (!ownCase) return null;
  const { id, visibility, isTextHidden, commentCount, label } = ownCase;
  return (
    <>
      {isTextHidden && visibility === 'public' && (
        <Banner
          icon={EyeOff}
          message={`Your nickname and notes are hidden from others until a moderator restores them. You appear as ${label}.`}
          action={contactAction}
        />
      )}
      {/* The key refetches the thread when a sync, such as a pull, brings a new count. */}
      {(visibility !== 'private' || commentCount > 0) && (
        <CommentsRow key={commentCount} caseId={id} commentCount={commentCount} />
      )}
      <MatchingImportCard />
    </>
  );
}

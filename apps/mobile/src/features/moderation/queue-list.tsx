import type { QueueStatus } from '@visa-timeline/core/api/moderation';
import type { ReactNode } from 'react';
import { useLiveList } from '../../state/live-queries';
import { Card } from '../../ui/card';
import { RemoteContent } from '../../ui/remote-content';
import { ShowMoreButton } from '../../ui/show-more-button';
import { Text } from '../../ui/text';
import { QueueItemCard } from './queue-item-card';

const EMPTY_MESSAGES: Record<QueueStatus, string> = {
  open: 'Nothing is waiting for review.',
  hidden: 'Text that a moderator hides is listed here, and can be restored.',
};

export function QueueList({ status }: { status: QueueStatus }): ReactNode {
  const queue = useLiveList(['queue', status], (data, cursor) =>
    data.listQueue({ status, cursor }),
  );
  return (
    <RemoteContent remote={queue} skeletonRowCount={1}>
      {({ items }) => (
        <>
          {items.length === 0 && (
            <Card>
              <Text color="muted">{EMPTY_MESSAGES[status]}</Text>
            </Card>
          )}
          {items.map((item) => (
            <QueueItemCard
              key={item.kind === 'comment' ? item.commentId : item.caseId}
              item={item}
              isReviewed={status === 'hidden'}
            />
          ))}
          <ShowMoreButton pager={queue} />
        </>
      )}
    </RemoteContent>
  );
}

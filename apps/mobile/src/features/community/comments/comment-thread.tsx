import type { CaseView } from '@visa-timeline/core/api/cases';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { type ReactNode, useEffect } from 'react';
import { useComments, useLastReadAt } from '../../../state/comment-queries';
import { Card } from '../../../ui/card';
import { Column } from '../../../ui/layout';
import { ListSection } from '../../../ui/list-row';
import { RemoteContent } from '../../../ui/remote-content';
import { ShowMoreButton } from '../../../ui/show-more-button';
import { Caption, Heading } from '../../../ui/text';
import { SPACING } from '../../../ui/theme';
import { CommentRow } from './comment-row';

export function CommentThread({ view }: { view: CaseView }): ReactNode {
  const comments = useComments(view.id);
  const [, setLastReadAt] = useLastReadAt();
  const newestCreatedAt = comments.data?.items[0]?.createdAt;
  useEffect(() => {
    if (view.isMine && newestCreatedAt) setLastReadAt(newestCreatedAt);
  }, [view.isMine, newestCreatedAt, setLastReadAt]);

  // The timeline above already says that the device is offline.
  const cacheReason = comments.cacheReason === 'offline' ? null : comments.cacheReason;
  return (
    <RemoteContent remote={{ ...comments, cacheReason }} skeletonRowCount={1}>
      {({ items, total }) =>
        total === 0 ? (
          <Card gap="none">
            <Heading>No comments yet</Heading>
            <Caption>Questions and similar experiences are welcome.</Caption>
          </Card>
        ) : (
          <Column gap="sm" style={{ marginTop: SPACING.sm }}>
            <Heading>{formatCount(total, 'comment')}</Heading>
            <ShowMoreButton pager={comments} label="Show earlier comments" />
            <ListSection>
              {[...items].reverse().map((comment) => (
                <CommentRow key={comment.id} comment={comment} isOnOwnThread={view.isMine} />
              ))}
            </ListSection>
          </Column>
        )
      }
    </RemoteContent>
  );
}

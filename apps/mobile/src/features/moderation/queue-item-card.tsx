import type { QueueItem, ReportedTimeline } from '@visa-timeline/core/api/moderation';
import { formatCount } from '@visa-timeline/core/text/format-count';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import {
  createBan,
  createCommentReview,
  createRemoval,
  createTextReview,
} from '../../state/moderator-actions';
import { type RequestAction, useActionBinder } from '../../state/request-actions';
import { useToday } from '../../state/today';
import { ActionRow } from '../../ui/action-row';
import { Badge } from '../../ui/badge';
import { Card } from '../../ui/card';
import { CaseSummaryContent } from '../../ui/case/case-summary-card';
import { CommentContent } from '../../ui/comment-content';
import { Column, Divider, Row } from '../../ui/layout';
import { Caption, Text } from '../../ui/text';

function describeItem(item: QueueItem): string {
  if (item.kind === 'claim')
    return `"This is mine" · ${formatCount(item.claimCount, 'request')} to remove`;
  const subject = item.kind === 'comment' ? 'Comment' : 'Nickname and notes';
  return [subject, formatCount(item.reportCount, 'report'), ...item.reasons].join(' · ');
}

/** Restoring text that is still shown only clears its reports, so it reads "Dismiss". */
function listReviews(
  createReview: (isHidden: boolean) => RequestAction,
  { isHidden, isReviewed }: { isHidden: boolean; isReviewed: boolean },
): RequestAction[] {
  const restoration = { ...createReview(false), label: isHidden ? 'Restore' : 'Dismiss' };
  return isReviewed ? [restoration] : [{ ...createReview(true), label: 'Hide' }, restoration];
}

function listActions(item: QueueItem, isReviewed: boolean): RequestAction[] {
  switch (item.kind) {
    case 'comment':
      return [
        ...listReviews((hidden) => createCommentReview(item.comment, hidden), {
          isHidden: item.comment.hidden,
          isReviewed,
        }),
        createBan({ commentId: item.commentId }),
      ];
    case 'timeline':
      return [
        ...listReviews((hidden) => createTextReview(item.caseId, hidden), {
          isHidden: item.isTextHidden,
          isReviewed,
        }),
        createBan({ caseId: item.caseId }),
      ];
    case 'claim':
      return [
        {
          label: 'Dismiss',
          run: (data) => data.dismissClaims(item.caseId),
          successMessage: 'Request dismissed',
        },
        createRemoval(item.caseId),
      ];
  }
}

function TimelineText({ item }: { item: ReportedTimeline }): ReactNode {
  return (
    <Column gap="xs">
      <Row wrap>
        <Text variant="bodyStrong">{item.nickname}</Text>
        {item.isTextHidden && <Badge label="Hidden" tone="danger" />}
      </Row>
      {item.notes.map((note, index) => (
        <Text key={index}>{note}</Text>
      ))}
    </Column>
  );
}

export function QueueItemCard({
  item,
  isReviewed,
}: {
  item: QueueItem;
  isReviewed: boolean;
}): ReactNode {
  const today = useToday();
  const bindAction = useActionBinder();
  const path =
    item.kind === 'comment'
      ? `/timeline/${item.comment.caseId}?section=comments`
      : `/timeline/${item.caseId}`;
  return (
    <Card>
      <Caption>{describeItem(item)}</Caption>
      <Divider />
      <Column>
        {item.kind === 'comment' && <CommentContent comment={item.comment} />}
        {item.kind === 'timeline' && <TimelineText item={item} />}
        {item.kind === 'claim' && <CaseSummaryContent summary={item.case} today={today} />}
        <ActionRow
          actions={[
            { label: 'View', onPress: () => router.push(path) },
            ...listActions(item, isReviewed).map(bindAction),
          ]}
        />
      </Column>
    </Card>
  );
}

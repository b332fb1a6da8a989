import type { CommentView } from '@visa-timeline/core/api/comments';
import type { ReactNode } from 'react';
import { Badge } from './badge';
import { formatTimestamp } from './format-timestamp';
import { Column, Row } from './layout';
import { Caption, Text } from './text';

export function CommentContent({
  comment,
  accessory,
}: {
  comment: CommentView;
  accessory?: ReactNode;
}): ReactNode {
  return (
    <Column gap="xs">
      <Row align="flex-start">
        <Column fill>
          <Row wrap style={{ rowGap: 0 }}>
            <Text variant="bodyStrong">{comment.authorName}</Text>
            {comment.isByOwner && <Badge label="Owner" tone="accent" />}
            {comment.isMine && <Badge label="You" />}
            {comment.hidden && <Badge label="Hidden" tone="danger" />}
          </Row>
          <Caption>{formatTimestamp(comment.createdAt)}</Caption>
        </Column>
        {accessory}
      </Row>
      <Text selectable color={comment.hidden ? 'muted' : 'text'}>
        {comment.body}
      </Text>
    </Column>
  );
}

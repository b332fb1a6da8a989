import type { CommentView } from '@visa-timeline/core/api/comments';
import { compact } from 'es-toolkit/array/compact';
import Ellipsis from 'lucide-react-native/icons/ellipsis';
import { type ReactNode, useState } from 'react';
import { createBan, createCommentReview } from '../../../state/moderator-actions';
import { type RequestAction, useActionBinder } from '../../../state/request-actions';
import { useUser } from '../../../state/session';
import { ActionRow } from '../../../ui/action-row';
import { IconButton } from '../../../ui/button';
import { CommentContent } from '../../../ui/comment-content';
import { Column } from '../../../ui/layout';
import { SPACING } from '../../../ui/theme';
import { ReportSheet } from './report-sheet';

function createDeletion({ caseId, id }: CommentView): RequestAction {
  return {
    label: 'Delete',
    isDestructive: true,
    run: (data) => data.deleteComment(caseId, id),
    successMessage: 'Comment deleted',
    confirmation: {
      title: 'Delete your comment?',
      message: "This can't be undone.",
      confirmLabel: 'Delete comment',
    },
  };
}

function createBlock({ id, authorName }: CommentView, isOnOwnThread: boolean): RequestAction {
  const postingEffect = isOnOwnThread ? ", and they won't be able to post on your timeline" : '';
  return {
    label: 'Block',
    run: (data) => data.blockAuthor(id),
    successMessage: `${authorName} blocked`,
    confirmation: {
      title: `Block ${authorName}?`,
      message: `You won't see comments under this name${postingEffect}. You can undo this in Settings.`,
      confirmLabel: 'Block this person',
    },
  };
}

interface CommentRowProps {
  comment: CommentView;
  isOnOwnThread: boolean;
}

function CommentActions({ comment, isOnOwnThread }: CommentRowProps): ReactNode {
  const isModerator = useUser()?.isModerator;
  const bindAction = useActionBinder();
  const [isReporting, setIsReporting] = useState(false);
  const target = { commentId: comment.id };
  const actions = compact([
    isModerator && bindAction(createCommentReview(comment, !comment.hidden)),
    !comment.isMine && { label: 'Report', onPress: () => setIsReporting(true) },
    bindAction(comment.isMine ? createDeletion(comment) : createBlock(comment, isOnOwnThread)),
    isModerator && !comment.isMine && bindAction(createBan(target)),
  ]);
  return (
    <>
      <ActionRow actions={actions} />
      {isReporting && <ReportSheet target={target} onClose={() => setIsReporting(false)} />}
    </>
  );
}

export function CommentRow({ comment, isOnOwnThread }: CommentRowProps): ReactNode {
  const user = useUser();
  const [areActionsShown, setAreActionsShown] = useState(user?.isModerator ?? false);
  return (
    <Column style={{ paddingVertical: SPACING.md }}>
      <CommentContent
        comment={comment}
        accessory={
          user && (
            <IconButton
              icon={Ellipsis}
              label={`${areActionsShown ? 'Close' : 'Show'} actions for the comment by ${comment.authorName}`}
              onPress={() => setAreActionsShown(!areActionsShown)}
            />
          )
        }
      />
      {user && areActionsShown && (
        <CommentActions comment={comment} isOnOwnThread={isOnOwnThread} />
      )}
    </Column>
  );
}

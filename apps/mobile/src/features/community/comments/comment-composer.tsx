import { useMutation } from '@tanstack/react-query';
import type { CaseView, OwnCase } from '@visa-timeline/core/api/cases';
import { type CommentInput, MAX_COMMENT_LENGTH } from '@visa-timeline/core/api/comments';
import { ApiError } from '@visa-timeline/core/api/errors';
import { getShownNickname } from '@visa-timeline/core/comments/author-names';
import { countCodePoints } from '@visa-timeline/core/text/code-points';
import { formatNumber } from '@visa-timeline/core/text/format-count';
import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import type { ReactNode } from 'react';
import { getErrorMessage } from '../../../services/service-errors';
import { useIsOnline } from '../../../state/connectivity';
import { useDeviceRecord } from '../../../state/my-case';
import { useRefetchActiveQueries } from '../../../state/query-client';
import { useServices } from '../../../state/services-context';
import { Button, IconButton } from '../../../ui/button';
import { CommunityRules } from '../../../ui/community-rules';
import { Sheet } from '../../../ui/sheet';
import { TextField } from '../../../ui/text-field';
import { CONTROL_HEIGHT } from '../../../ui/theme';
import { useCommentDraft } from './use-comment-draft';

const OFFLINE_HINT = "You're offline. Posting needs a connection, and your draft is kept.";
const LENGTH_HINT_THRESHOLD = 0.9 * MAX_COMMENT_LENGTH;

function describeDraft(body: string, view: CaseView, ownCase: OwnCase | null): string {
  const length = countCodePoints(body.trim());
  if (length > LENGTH_HINT_THRESHOLD) {
    return `${formatNumber(length)} of ${formatNumber(MAX_COMMENT_LENGTH)} characters`;
  }
  const label = view.isMine ? view.label : 'an anonymous label';
  return `Shown under ${getShownNickname(ownCase) ?? label}`;
}

export function CommentComposer({
  view,
  onPosted,
}: {
  view: CaseView;
  onPosted: () => void;
}): ReactNode {
  const { data } = useServices();
  const isOnline = useIsOnline();
  const ownCase = useDeviceRecord()?.confirmed ?? null;
  const refetchActiveQueries = useRefetchActiveQueries();
  const [draft, setDraftBody] = useCommentDraft(view.id);
  const body = draft?.body ?? '';

  const post = useMutation({
    mutationFn: async ({ acceptsRules, ...input }: CommentInput & { acceptsRules: boolean }) => {
      if (acceptsRules) await data.acceptRules();
      await data.postComment(view.id, input);
      setDraftBody('');
      onPosted();
      void refetchActiveQueries();
    },
  });
  const needsRules =
    post.error instanceof ApiError && post.error.detail.code === 'rules_not_accepted';

  function postDraft({ acceptsRules = false } = {}): void {
    if (draft) post.mutate({ ...draft, acceptsRules });
  }

  function handleTextChange(text: string): void {
    post.reset();
    setDraftBody(text);
  }

  return (
    <>
      <TextField
        label="Add a comment"
        multiline
        rows={body === '' ? 1 : 3}
        hint={isOnline ? describeDraft(body, view, ownCase) : OFFLINE_HINT}
        error={post.error && !needsRules ? getErrorMessage(post.error) : undefined}
        value={body}
        readOnly={post.isPending}
        onChangeText={handleTextChange}
        style={{ minHeight: CONTROL_HEIGHT, maxHeight: 2.5 * CONTROL_HEIGHT }}
        accessory={
          <IconButton
            icon={SendHorizontal}
            label="Post"
            disabled={body.trim() === '' || !isOnline || post.isPending}
            onPress={postDraft}
          />
        }
      />
      {needsRules && (
        <Sheet
          title="Community rules"
          onClose={post.reset}
          footer={
            <Button label="Accept and post" onPress={() => postDraft({ acceptsRules: true })} />
          }
        >
          <CommunityRules />
        </Sheet>
      )}
    </>
  );
}

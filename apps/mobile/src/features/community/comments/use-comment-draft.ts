import type { CommentInput } from '@visa-timeline/core/api/comments';
import { randomUUID } from 'expo-crypto';
import { useAccountValue } from '../../../state/use-account-value';

/** The id is stored with the text, so a retry posts once even after the app restarts. */
export function useCommentDraft(caseId: string): [CommentInput | null, (body: string) => void] {
  const [stored, setStored] = useAccountValue(`comment-draft.${caseId}`);
  return [
    stored ? (JSON.parse(stored) as CommentInput) : null,
    (body) => setStored(body === '' ? null : JSON.stringify({ id: randomUUID(), body })),
  ];
}

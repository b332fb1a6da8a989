import type { CommentView, OwnImports } from '@visa-timeline/core/api/comments';
import type { RemoteData } from '../ui/remote-content';
import { type LiveList, useLiveList, useLiveQuery } from './live-queries';
import { useAccountValue } from './use-account-value';

/** Newest first. */
export function useComments(caseId: string): LiveList<CommentView> {
  return useLiveList(['comments', caseId], (data, cursor) => data.listComments(caseId, cursor));
}

/** The `createdAt` of the newest comment on the user's own thread that this device has shown. */
export function useLastReadAt(): ReturnType<typeof useAccountValue> {
  return useAccountValue('comments-read-at');
}

export function useOwnImports(): RemoteData<OwnImports> {
  return useLiveQuery(['own-imports'], (data) => data.getOwnImports());
}

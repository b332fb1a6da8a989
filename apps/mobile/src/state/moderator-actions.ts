import type { CaseSummary } from '@visa-timeline/core/api/cases';
import type { CommentView, ContentTarget } from '@visa-timeline/core/api/comments';
import type { RequestAction } from './request-actions';

// Timeline Detail and the Moderation Queue offer the same actions.

export function createCommentReview({ caseId, id }: CommentView, hidden: boolean): RequestAction {
  return {
    label: hidden ? 'Hide' : 'Restore',
    run: (data) => data.setCommentHidden(caseId, id, hidden),
    successMessage: hidden ? 'Comment hidden' : 'Comment shown, and its reports cleared',
  };
}

export function createTextReview(caseId: string, isTextHidden: boolean): RequestAction {
  return {
    label: isTextHidden ? 'Hide text' : 'Restore text',
    run: (data) => data.reviewCase(caseId, { isTextHidden }),
    successMessage: isTextHidden ? 'Nickname and notes hidden' : 'Nickname and notes shown',
  };
}

export function createBan(target: ContentTarget): RequestAction {
  return {
    label: 'Stop posting',
    isDestructive: true,
    run: (data) => data.banAuthor(target),
    successMessage: 'Author stopped from posting',
    confirmation: {
      title: 'Stop this author from posting?',
      message:
        "They won't be able to comment on any timeline. You can undo this in the Moderation Queue.",
      confirmLabel: 'Stop this author',
    },
  };
}

export function createVerification({ id, verified }: CaseSummary): RequestAction {
  return {
    label: verified ? 'Mark unverified' : 'Verify',
    run: (data) => data.reviewCase(id, { verified: !verified }),
    successMessage: verified
      ? 'Left out of the statistics'
      : 'Verified, and counted in the statistics',
  };
}

export function createRemoval(caseId: string): RequestAction {
  return {
    label: 'Remove',
    isDestructive: true,
    run: (data) => data.removeImportedCase(caseId),
    successMessage: 'Timeline removed',
    confirmation: {
      title: 'Remove this imported timeline?',
      message: "Its comments go too, and a later import won't bring it back.",
      confirmLabel: 'Remove timeline',
    },
  };
}

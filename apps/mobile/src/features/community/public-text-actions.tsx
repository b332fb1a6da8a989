import type { CaseView } from '@visa-timeline/core/api/cases';
import { compact } from 'es-toolkit/array/compact';
import { type ReactNode, useState } from 'react';
import { createTextReview } from '../../state/moderator-actions';
import { useActionBinder } from '../../state/request-actions';
import { useUser } from '../../state/session';
import { ActionRow } from '../../ui/action-row';
import { ReportSheet } from './comments/report-sheet';

/** Reports, hides or restores the nickname and notes of another person's Public timeline. */
export function PublicTextActions({ view }: { view: CaseView }): ReactNode {
  const user = useUser();
  const bindAction = useActionBinder();
  const [isReporting, setIsReporting] = useState(false);
  if (!user || view.isMine || view.visibility !== 'public') return null;

  // A Public case always has a nickname, so only moderation removes it from a view.
  const isTextHidden = view.nickname === null;
  const actions = compact([
    !isTextHidden && { label: 'Report nickname or notes', onPress: () => setIsReporting(true) },
    user.isModerator && bindAction(createTextReview(view.id, !isTextHidden)),
  ]);
  return (
    <>
      <ActionRow actions={actions} />
      {isReporting && (
        <ReportSheet target={{ caseId: view.id }} onClose={() => setIsReporting(false)} />
      )}
    </>
  );
}

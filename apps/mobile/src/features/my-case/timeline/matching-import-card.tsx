import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOwnImports } from '../../../state/comment-queries';
import { createClaim, useActionBinder } from '../../../state/request-actions';
import { useAccountValue } from '../../../state/use-account-value';
import { ActionRow } from '../../../ui/action-row';
import { Card } from '../../../ui/card';
import { Caption, Heading } from '../../../ui/text';

export function MatchingImportCard(): ReactNode {
  const bindAction = useActionBinder();
  const [dismissedText, setDismissedText] = useAccountValue('dismissed-imports');
  const dismissedIds = dismissedText?.split(',') ?? [];
  const caseId = useOwnImports().data?.matchingIds.find((id) => !dismissedIds.includes(id));
  if (!caseId || dismissedText === undefined) return null;
  return (
    <Card gap="xs">
      <Heading>An imported timeline looks like yours</Heading>
      <Caption>
        It came from a community spreadsheet. If it's yours, a moderator can remove that copy.
      </Caption>
      <ActionRow
        actions={[
          { label: 'View it', onPress: () => router.push(`/timeline/${caseId}`) },
          bindAction(createClaim(caseId)),
          {
            label: 'Not mine',
            onPress: () => setDismissedText([...dismissedIds, caseId].join(',')),
          },
        ]}
      />
    </Card>
  );
}

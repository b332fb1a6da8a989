import type { CaseView } from '@visa-timeline/core/api/cases';
import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { useOwnImports } from '../../state/comment-queries';
import { createRemoval, createVerification } from '../../state/moderator-actions';
import { createClaim, useActionBinder } from '../../state/request-actions';
import { useUser } from '../../state/session';
import { ActionRow } from '../../ui/action-row';
import { Banner } from '../../ui/banner';
import { Card } from '../../ui/card';
import { Caption, Heading } from '../../ui/text';

function ImportActions({ view, isModerator }: { view: CaseView; isModerator: boolean }): ReactNode {
  const bindAction = useActionBinder();
  const isClaimed = useOwnImports().data?.claimedIds.includes(view.id);
  const actions = [
    ...(isClaimed ? [] : [createClaim(view.id)]),
    ...(isModerator ? [createVerification(view), createRemoval(view.id)] : []),
  ];
  return (
    <>
      {isClaimed && <Banner message="You've asked a moderator to remove this timeline." />}
      {actions.length > 0 && <ActionRow actions={actions.map(bindAction)} />}
    </>
  );
}

export function ImportCard({ view }: { view: CaseView }): ReactNode {
  const user = useUser();
  return (
    <Card gap="xs">
      <Heading>From a community spreadsheet</Heading>
      <Caption>
        {view.verified
          ? 'A moderator has verified it, so it counts in the statistics.'
          : "It doesn't count in the statistics until a moderator verifies it."}
      </Caption>
      {user ? (
        <ImportActions view={view} isModerator={user.isModerator} />
      ) : (
        <ActionRow
          actions={[{ label: 'Sign in if this is yours', onPress: () => router.push('/sign-in') }]}
        />
      )}
    </Card>
  );
}

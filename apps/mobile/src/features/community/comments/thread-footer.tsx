import { router } from 'expo-router';
import type { ComponentProps, ReactNode } from 'react';
import { useLiveQuery } from '../../../state/live-queries';
import { useUser } from '../../../state/session';
import { useContactAction } from '../../../state/use-contact-action';
import { Banner } from '../../../ui/banner';
import { Button } from '../../../ui/button';
import { CommentComposer } from './comment-composer';

type ThreadFooterProps = ComponentProps<typeof CommentComposer>;

function SignedInFooter(props: ThreadFooterProps): ReactNode {
  const status = useLiveQuery(['posting-status'], (data) => data.getPostingStatus()).data;
  const contactAction = useContactAction();
  if (!status?.isBanned) return <CommentComposer {...props} />;
  return (
    <Banner message="A moderator has stopped your account from posting." action={contactAction} />
  );
}

export function ThreadFooter(props: ThreadFooterProps): ReactNode {
  if (useUser()) return <SignedInFooter {...props} />;
  return (
    <Button
      variant="secondary"
      label="Sign in to comment"
      onPress={() => router.push('/sign-in')}
    />
  );
}

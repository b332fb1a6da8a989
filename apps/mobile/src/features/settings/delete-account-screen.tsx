import { router } from 'expo-router';
import Check from 'lucide-react-native/icons/check';
import { type ReactNode, useState } from 'react';
import { useUser } from '../../state/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';
import { BulletList } from './bullet-list';
import { ContactSection } from './contact-section';
import { DeleteAccountActions } from './delete-account-actions';

const DELETED_DATA = [
  'Your timeline, its notes and the comments on it. It also leaves the statistics.',
  'Your own comments, reports and blocks.',
  'Your e-mail address, and any Google or Apple sign-in. Every device is signed out.',
];

function VisitorActions(): ReactNode {
  return (
    <>
      <Button label="Sign in to continue" onPress={() => router.push('/sign-in')} />
      <Caption>
        Signing in shows that the account is yours, and brings you back here. If you can't sign in,
        write to us.
      </Caption>
      <ContactSection />
    </>
  );
}

/** Also the public web page that the stores require for deletion without the app. */
export function DeleteAccountScreen(): ReactNode {
  const user = useUser();
  const [isDeleted, setIsDeleted] = useState(false);
  if (isDeleted) {
    return (
      <Screen title="Delete account">
        <EmptyState
          icon={Check}
          title="Your account is deleted"
          message="Your data is gone from our database and from this device."
          action={{ label: 'Done', onPress: () => router.dismissTo('/community') }}
        />
      </Screen>
    );
  }

  return (
    <Screen title="Delete account" gap="lg">
      <Text>Deleting your Visa Timeline Tracker account is immediate, and can't be undone.</Text>
      <Card>
        <Heading>What is deleted</Heading>
        <BulletList items={DELETED_DATA} />
      </Card>
      <Caption>Earlier database backups keep their copy until they are replaced.</Caption>
      {user ? (
        <DeleteAccountActions user={user} onDeleted={() => setIsDeleted(true)} />
      ) : (
        <VisitorActions />
      )}
    </Screen>
  );
}

import { CODE_LENGTH } from '@visa-timeline/core/api/auth';
import Constants from 'expo-constants';
import { router, useLocalSearchParams } from 'expo-router';
import Unlink from 'lucide-react-native/icons/unlink';
import type { ReactNode } from 'react';
import { Linking, Platform } from 'react-native';
import { useUser } from '../../state/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import { EmptyState } from '../../ui/empty-state';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { CodeForm } from './code-form';
import { SignedInRedirect } from './signed-in-redirect';
import { usePendingEmail } from './use-pending-email';

const FRAGMENT_PATTERN = new RegExp(`^code=(\\d{${CODE_LENGTH}})$`);

function CodeDisplay({ code }: { code: string }): ReactNode {
  const appLink = `${String(Constants.expoConfig?.scheme)}://verify#code=${code}`;
  return (
    <>
      <Card align="center">
        <Text variant="title" selectable>
          {code}
        </Text>
        <Text color="muted" align="center">
          Enter this code on the device where you asked for it. Don't give it to anyone else.
        </Text>
      </Card>
      {Platform.OS === 'web' && (
        <Button label="Open the app" onPress={() => void Linking.openURL(appLink)} />
      )}
    </>
  );
}

function openSignIn(): void {
  router.dismissTo('/sign-in');
}

/** The e-mailed link signs in on the device that asked for it. Elsewhere it only shows the code. */
export function VerifyLinkScreen(): ReactNode {
  const user = useUser();
  const [pendingEmail] = usePendingEmail();
  const { '#': fragment = '' } = useLocalSearchParams<{ '#'?: string }>();
  const code = FRAGMENT_PATTERN.exec(fragment)?.[1];
  if (pendingEmail === undefined) return null;
  if (user && pendingEmail) return <SignedInRedirect />;

  return (
    <Screen title="Your sign-in code">
      {!code && (
        <EmptyState
          icon={Unlink}
          title="This link is incomplete"
          message="Type the code from the e-mail instead."
          action={{ label: 'Sign in', onPress: openSignIn }}
        />
      )}
      {code && pendingEmail && (
        <CodeForm key={code} email={pendingEmail} linkCode={code} onChangeEmail={openSignIn} />
      )}
      {code && !pendingEmail && <CodeDisplay code={code} />}
    </Screen>
  );
}

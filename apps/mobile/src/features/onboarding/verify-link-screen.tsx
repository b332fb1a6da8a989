import { CODE_LENGTH, CODE_LIFETIME_MINUTES } from '@visa-timeline/core/api/auth';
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
import { usePendingSignIn } from './use-pending-sign-in';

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
          Enter this code on the device where you asked for it, within {CODE_LIFETIME_MINUTES}{' '}
          minutes of asking. Don't give it to anyone else.
        </Text>
      </Card>
      {Platform.OS === 'web' && (
        <Button label="Open the app" onPress={() => void Linking.openURL(appLink)} />
      )}
      <Button variant="plain" label="Sign in on this device" onPress={openSignIn} />
    </>
  );
}

function openSignIn(): void {
  router.dismissTo('/sign-in');
}

/** The e-mailed link signs in on the device that asked for it. Elsewhere it only shows the code. */
export function VerifyLinkScreen(): ReactNode {
  const user = useUser();
  const [pending] = usePendingSignIn();
  const { '#': fragment = '' } = useLocalSearchParams<{ '#'?: string }>();
  const code = FRAGMENT_PATTERN.exec(fragment)?.[1];
  if (pending === undefined) return null;
  if (user && pending) return <SignedInRedirect returnPath={pending.returnPath} />;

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
      {code && pending && (
        <CodeForm key={code} pending={pending} linkCode={code} onChangeEmail={openSignIn} />
      )}
      {code && !pending && <CodeDisplay code={code} />}
    </Screen>
  );
}

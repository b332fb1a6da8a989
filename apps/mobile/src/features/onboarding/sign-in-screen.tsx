import { router, useCanGoBack } from 'expo-router';
import Mail from 'lucide-react-native/icons/mail';
import type { ReactNode } from 'react';
import { useUser } from '../../state/session';
import { Button } from '../../ui/button';
import { IconTile } from '../../ui/icon';
import { Column } from '../../ui/layout';
import { Screen } from '../../ui/screen';
import { Caption, Heading, Text } from '../../ui/text';
import { SPACING } from '../../ui/theme';
import { CodeForm } from './code-form';
import { EmailForm } from './email-form';
import { LegalLinks } from './legal-links';
import { ProviderButtons } from './provider-buttons';
import { SignedInRedirect } from './signed-in-redirect';
import { useOpenerPath } from './use-opener-path';
import { usePendingSignIn } from './use-pending-sign-in';

export function SignInScreen(): ReactNode {
  const user = useUser();
  const canGoBack = useCanGoBack();
  const [pending, setPending] = usePendingSignIn();
  const returnPath = useOpenerPath() ?? pending?.returnPath;
  if (user) return <SignedInRedirect returnPath={returnPath} />;
  if (pending === undefined) return null;

  const title = pending ? 'Check your e-mail' : 'Sign in or join';
  return (
    <Screen kind={canGoBack ? 'stack' : 'plain'} title={title} gap="xl">
      <Column gap="md">
        {!canGoBack && (
          <Column gap="md" align="flex-start" style={{ marginTop: SPACING.xxl }}>
            <IconTile icon={Mail} size={28} />
            <Heading level={1} variant="title">
              {title}
            </Heading>
          </Column>
        )}
        {pending ? (
          <CodeForm pending={{ ...pending, returnPath }} onChangeEmail={() => setPending(null)} />
        ) : (
          <Column gap="lg">
            <Text color="muted">
              An account keeps your timeline safe on all your devices. There's no password to
              remember.
            </Text>
            <EmailForm returnPath={returnPath} onCodeSent={setPending} />
            <ProviderButtons />
          </Column>
        )}
      </Column>
      <Column gap="sm">
        <Caption align="center">Or look around without an account</Caption>
        <Button variant="secondary" label="Browse" onPress={() => router.dismissTo('/community')} />
      </Column>
      <Column>
        <Caption align="center">By signing in you agree to the terms of use.</Caption>
        <LegalLinks />
      </Column>
    </Screen>
  );
}

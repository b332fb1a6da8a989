import { router } from 'expo-router';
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
import { SignedInRedirect } from './signed-in-redirect';
import { usePendingEmail } from './use-pending-email';

export function SignInScreen(): ReactNode {
  const user = useUser();
  const [pendingEmail, setPendingEmail] = usePendingEmail();
  if (user) return <SignedInRedirect />;
  if (pendingEmail === undefined) return null;

  return (
    <Screen kind="plain" gap="xl">
      <Column gap="md" align="flex-start" style={{ marginTop: SPACING.xxl }}>
        <IconTile icon={Mail} size={28} />
        <Heading level={1} variant="title">
          {pendingEmail ? 'Check your e-mail' : 'Sign in or join'}
        </Heading>
        {!pendingEmail && (
          <Text color="muted">
            An account keeps your timeline safe on all your devices. There's no password to
            remember.
          </Text>
        )}
      </Column>
      {pendingEmail ? (
        <CodeForm email={pendingEmail} onChangeEmail={() => setPendingEmail(null)} />
      ) : (
        <EmailForm onCodeSent={setPendingEmail} />
      )}
      <Column gap="sm">
        <Caption align="center">Or look around without an account</Caption>
        <Button variant="secondary" label="Browse" onPress={() => router.dismissTo('/community')} />
      </Column>
    </Screen>
  );
}

import { codeSchema } from '@visa-timeline/core/api/auth';
import { parseInput } from '@visa-timeline/core/api/validation';
import { type ReactNode, useEffect, useState } from 'react';
import type { PendingSignIn } from '../../services/auth-service';
import { useServices } from '../../state/services-context';
import { showErrorToast } from '../../state/use-action';
import { useSubmission } from '../../state/use-submission';
import { Button, TextButton } from '../../ui/button';
import { CodeField } from '../../ui/email-code-fields';
import { Column, SplitRow } from '../../ui/layout';
import { Text } from '../../ui/text';
import { getInlineError, UnreachableBanner } from './sign-in-errors';
import { showToast } from '../../ui/toast';

interface CodeFormProps {
  pending: PendingSignIn;
  /** The code from an e-mailed link. It is submitted at once. */
  linkCode?: string;
  onChangeEmail: () => void;
}

export function CodeForm({ pending, linkCode, onChangeEmail }: CodeFormProps): ReactNode {
  const { auth } = useServices();
  const [code, setCode] = useState(linkCode ?? '');
  const { submit, error, isPending } = useSubmission(async (text: string) =>
    auth.signIn({ type: 'email', code: parseInput(codeSchema, text) }),
  );
  const resend = useSubmission(async () => {
    await auth.requestEmailCode(pending.email, pending.returnPath);
    showToast('success', 'We sent a new code');
  }, showErrorToast);

  useEffect(() => {
    if (linkCode) submit(linkCode);
  }, [linkCode, submit]);

  return (
    <Column gap="md">
      <Text color="muted">
        We sent a code to <Text variant="bodyStrong">{pending.email}</Text>. Enter it here, or open
        the e-mail's link on this device.
      </Text>
      <CodeField
        error={getInlineError(error)}
        autoFocus={!linkCode}
        value={code}
        onChangeText={setCode}
        onSubmit={submit}
      />
      <UnreachableBanner error={error} onRetry={() => submit(code)} />
      <Button label="Sign in" isBusy={isPending} onPress={() => submit(code)} />
      <SplitRow>
        <TextButton label="Send a new code" disabled={resend.isPending} onPress={resend.submit} />
        <TextButton label="Use another address" onPress={onChangeEmail} />
      </SplitRow>
    </Column>
  );
}

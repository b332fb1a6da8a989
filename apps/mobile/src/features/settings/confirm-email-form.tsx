import { codeSchema, type EmailCodeRequest } from '@visa-timeline/core/api/auth';
import { parseInput } from '@visa-timeline/core/api/validation';
import { router } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../services/service-errors';
import { useServices } from '../../state/services-context';
import { showErrorToast } from '../../state/use-action';
import { useSubmission } from '../../state/use-submission';
import { Button, TextButton } from '../../ui/button';
import { CodeField } from '../../ui/email-code-fields';
import { SplitRow } from '../../ui/layout';
import { Text } from '../../ui/text';
import { showToast } from '../../ui/toast';

export type EmailChangeAttempt = Required<EmailCodeRequest>;

interface ConfirmEmailFormProps {
  attempt: EmailChangeAttempt;
  onAttemptChange: (attempt: EmailChangeAttempt | null) => void;
}

export function ConfirmEmailForm({ attempt, onAttemptChange }: ConfirmEmailFormProps): ReactNode {
  const { auth } = useServices();
  const [code, setCode] = useState('');
  const { submit, isPending, error } = useSubmission(async (text: string) => {
    await auth.confirmEmailChange({
      attemptId: attempt.attemptId,
      code: parseInput(codeSchema, text),
    });
    showToast('success', 'E-mail address saved');
    router.dismissTo('/settings');
  });
  const resend = useSubmission(async () => {
    onAttemptChange({ ...attempt, ...(await auth.requestEmailChange(attempt)) });
    showToast('success', 'We sent a new code');
  }, showErrorToast);
  return (
    <>
      <Text color="muted">
        Enter the code that we sent to <Text variant="bodyStrong">{attempt.email}</Text>.
      </Text>
      <CodeField
        autoFocus
        error={error ? getErrorMessage(error) : undefined}
        value={code}
        onChangeText={setCode}
        onSubmit={submit}
      />
      <Button label="Confirm address" isBusy={isPending} onPress={() => submit(code)} />
      <SplitRow>
        <TextButton label="Send a new code" disabled={resend.isPending} onPress={resend.submit} />
        <TextButton label="Use another address" onPress={() => onAttemptChange(null)} />
      </SplitRow>
    </>
  );
}

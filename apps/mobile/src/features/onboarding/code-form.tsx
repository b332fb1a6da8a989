import { useMutation } from '@tanstack/react-query';
import { CODE_LIFETIME_MINUTES, codeSchema } from '@visa-timeline/core/api/auth';
import { findSchemaError, parseInput } from '@visa-timeline/core/api/validation';
import { type ReactNode, useEffect, useState } from 'react';
import { toast } from 'sonner-native';
import { useServices } from '../../state/services-context';
import { useAction } from '../../state/use-action';
import { Button, TextButton } from '../../ui/button';
import { Column, SplitRow } from '../../ui/layout';
import { Text } from '../../ui/text';
import { TextField } from '../../ui/text-field';
import { getInlineError, UnreachableBanner } from './sign-in-errors';

interface CodeFormProps {
  email: string;
  /** The code from an e-mailed link. It is submitted at once. */
  linkCode?: string;
  onChangeEmail: () => void;
}

export function CodeForm({ email, linkCode, onChangeEmail }: CodeFormProps): ReactNode {
  const { auth } = useServices();
  const [code, setCode] = useState(linkCode ?? '');
  const {
    mutate: submitCode,
    error,
    isPending,
  } = useMutation({
    mutationFn: async (text: string) =>
      auth.signIn({ type: 'email', code: parseInput(codeSchema, text) }),
  });
  const resend = useAction(async () => {
    await auth.requestEmailCode(email);
    toast.success('We sent a new code');
  });

  useEffect(() => {
    if (linkCode) submitCode(linkCode);
  }, [linkCode, submitCode]);

  function handleChangeText(text: string): void {
    setCode(text);
    if (!isPending && !findSchemaError(codeSchema, text)) submitCode(text);
  }

  return (
    <Column gap="md">
      <Text color="muted">
        We sent a code to <Text variant="bodyStrong">{email}</Text>. Enter it here, or open the
        e-mail's link on this device.
      </Text>
      <TextField
        label="Code"
        hint={`It works for ${CODE_LIFETIME_MINUTES} minutes.`}
        error={getInlineError(error)}
        inputMode="numeric"
        autoComplete="one-time-code"
        autoFocus={!linkCode}
        value={code}
        onChangeText={handleChangeText}
      />
      <UnreachableBanner error={error} onRetry={() => submitCode(code)} />
      <Button label="Sign in" isBusy={isPending} onPress={() => submitCode(code)} />
      <SplitRow>
        <TextButton label="Send a new code" disabled={resend.isPending} onPress={resend.mutate} />
        <TextButton label="Use another address" onPress={onChangeEmail} />
      </SplitRow>
    </Column>
  );
}

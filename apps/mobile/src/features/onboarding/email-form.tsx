import { useMutation } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useServices } from '../../state/services-context';
import { Button } from '../../ui/button';
import { Column } from '../../ui/layout';
import { TextField } from '../../ui/text-field';
import { getInlineError, UnreachableBanner } from './sign-in-errors';

export function EmailForm({ onCodeSent }: { onCodeSent: (email: string) => void }): ReactNode {
  const { auth } = useServices();
  const [email, setEmail] = useState('');
  const request = useMutation({
    mutationFn: () => auth.requestEmailCode(email),
    onSuccess: () => onCodeSent(email.trim()),
  });
  return (
    <Column gap="md">
      <TextField
        label="E-mail address"
        hint="We'll send you a code. Nobody else sees your address."
        error={getInlineError(request.error)}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        returnKeyType="send"
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => request.mutate()}
      />
      <UnreachableBanner error={request.error} onRetry={request.mutate} />
      <Button label="Send code" isBusy={request.isPending} onPress={request.mutate} />
    </Column>
  );
}

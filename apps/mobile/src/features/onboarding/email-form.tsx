import { type ReactNode, useState } from 'react';
import type { PendingSignIn } from '../../services/auth-service';
import { useServices } from '../../state/services-context';
import { useSubmission } from '../../state/use-submission';
import { Button } from '../../ui/button';
import { EmailField } from '../../ui/email-code-fields';
import { Column } from '../../ui/layout';
import { getInlineError, UnreachableBanner } from './sign-in-errors';

interface EmailFormProps {
  returnPath: string | undefined;
  onCodeSent: (pending: PendingSignIn) => void;
}

export function EmailForm({ returnPath, onCodeSent }: EmailFormProps): ReactNode {
  const { auth } = useServices();
  const [email, setEmail] = useState('');
  const { submit, isPending, error } = useSubmission(async () => {
    await auth.requestEmailCode(email, returnPath);
    onCodeSent({ email: email.trim(), returnPath });
  });
  return (
    <Column gap="md">
      <EmailField
        label="E-mail address"
        hint="Other users never see your address."
        error={getInlineError(error)}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={() => submit()}
      />
      <UnreachableBanner error={error} onRetry={submit} />
      <Button label="Send code" isBusy={isPending} onPress={submit} />
    </Column>
  );
}

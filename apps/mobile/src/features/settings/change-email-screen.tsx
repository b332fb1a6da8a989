import { emailSchema } from '@visa-timeline/core/api/auth';
import { parseInput } from '@visa-timeline/core/api/validation';
import { Redirect } from 'expo-router';
import { type ReactNode, useState } from 'react';
import { getErrorMessage } from '../../services/service-errors';
import { useServices } from '../../state/services-context';
import { useUser } from '../../state/session';
import { useSubmission } from '../../state/use-submission';
import { Banner } from '../../ui/banner';
import { Button } from '../../ui/button';
import { EmailField } from '../../ui/email-code-fields';
import { Screen } from '../../ui/screen';
import { Text } from '../../ui/text';
import { ConfirmEmailForm, type EmailChangeAttempt } from './confirm-email-form';

const SIGN_OUT_NOTE = 'When you confirm it, your other devices are signed out.';
const OLD_ADDRESS_NOTE =
  'Your old address stops working here, and so does any Google or Apple sign-in that uses it.';

interface NewEmailFormProps {
  currentEmail: string | null;
  onCodeSent: (attempt: EmailChangeAttempt) => void;
}

function NewEmailForm({ currentEmail, onCodeSent }: NewEmailFormProps): ReactNode {
  const { auth } = useServices();
  const [text, setText] = useState('');
  const { submit, isPending, error } = useSubmission(async () => {
    const email = parseInput(emailSchema, text);
    onCodeSent({ email, ...(await auth.requestEmailChange({ email })) });
  });
  return (
    <>
      {currentEmail !== null && (
        <Text color="muted">
          You sign in with <Text variant="bodyStrong">{currentEmail}</Text>.
        </Text>
      )}
      <EmailField
        label="New e-mail address"
        hint="A personal address stays yours if you change jobs."
        error={error ? getErrorMessage(error) : undefined}
        value={text}
        onChangeText={setText}
        onSubmitEditing={() => submit()}
      />
      <Banner message={currentEmail ? `${SIGN_OUT_NOTE} ${OLD_ADDRESS_NOTE}` : SIGN_OUT_NOTE} />
      <Button label="Send code" isBusy={isPending} onPress={submit} />
    </>
  );
}

export function ChangeEmailScreen(): ReactNode {
  const user = useUser();
  const [attempt, setAttempt] = useState<EmailChangeAttempt | null>(null);
  if (!user) return <Redirect href="/sign-in" />;
  return (
    <Screen title={user.email ? 'Change e-mail address' : 'Add an e-mail address'} gap="lg">
      {attempt ? (
        <ConfirmEmailForm attempt={attempt} onAttemptChange={setAttempt} />
      ) : (
        <NewEmailForm currentEmail={user.email} onCodeSent={setAttempt} />
      )}
    </Screen>
  );
}

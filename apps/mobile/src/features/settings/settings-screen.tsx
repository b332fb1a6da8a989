import { router } from 'expo-router';
import ExternalLink from 'lucide-react-native/icons/external-link';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { Linking } from 'react-native';
import { useUser } from '../../state/session';
import { Button } from '../../ui/button';
import { Card } from '../../ui/card';
import {
  ADVICE_DISCLAIMER,
  INDEPENDENCE_DISCLAIMER,
  OFFICIAL_INFORMATION_NOTE,
  PROCESSING_TIMES_URL,
} from '../../ui/disclaimer-text';
import { ListRow, ListSection } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Caption, Heading } from '../../ui/text';
import { AccountSection } from './account-section';

export function SettingsScreen(): ReactNode {
  const user = useUser();
  return (
    <Screen kind="tab" title="Settings" gap="lg">
      {user ? (
        <AccountSection user={user} />
      ) : (
        <ListSection title="Account">
          <ListRow
            icon={LogIn}
            label="Sign in"
            description="You're browsing without an account"
            onPress={() => router.push('/sign-in')}
          />
        </ListSection>
      )}
      <Card>
        <Heading>Official information</Heading>
        <Caption>{OFFICIAL_INFORMATION_NOTE}</Caption>
        <Button
          variant="secondary"
          icon={ExternalLink}
          label="Official processing times"
          onPress={() => void Linking.openURL(PROCESSING_TIMES_URL)}
        />
      </Card>
      <Card>
        <Heading>Disclaimer</Heading>
        <Caption>
          {INDEPENDENCE_DISCLAIMER} {ADVICE_DISCLAIMER}
        </Caption>
      </Card>
    </Screen>
  );
}

import { router } from 'expo-router';
import LogIn from 'lucide-react-native/icons/log-in';
import type { ReactNode } from 'react';
import { useUser } from '../../state/session';
import { ADVICE_DISCLAIMER, INDEPENDENCE_DISCLAIMER } from '../../ui/disclaimer-text';
import { ListRow, ListSection } from '../../ui/list-row';
import { Screen } from '../../ui/screen';
import { Section } from '../../ui/section';
import { Caption } from '../../ui/text';
import { AboutSection } from './about-section';
import { AccountSection } from './account-section';
import { CommunitySection } from './community-section';
import { OfficialInformation } from './official-information';
import { SignOutSection } from './sign-out-section';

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
      <CommunitySection />
      <OfficialInformation />
      <AboutSection />
      {user && <SignOutSection />}
      <Section title="Disclaimer">
        <Caption>
          {INDEPENDENCE_DISCLAIMER} {ADVICE_DISCLAIMER}
        </Caption>
      </Section>
    </Screen>
  );
}

import { router } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import ShieldCheck from 'lucide-react-native/icons/shield-check';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { useUser } from '../../state/session';
import { ListRow, ListSection } from '../../ui/list-row';

export function CommunitySection(): ReactNode {
  const user = useUser();
  return (
    <ListSection title="Community">
      {user?.isModerator && (
        <ListRow
          icon={ShieldCheck}
          label="Moderation Queue"
          onPress={() => router.push('/moderation')}
        />
      )}
      <ListRow icon={Users} label="Community rules" onPress={() => router.push('/rules')} />
      {user && <ListRow icon={Ban} label="Blocked people" onPress={() => router.push('/blocks')} />}
    </ListSection>
  );
}

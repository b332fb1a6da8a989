import { router, useLocalSearchParams } from 'expo-router';
import Ban from 'lucide-react-native/icons/ban';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import EyeOff from 'lucide-react-native/icons/eye-off';
import ScrollText from 'lucide-react-native/icons/scroll-text';
import type { ReactNode } from 'react';
import { Column } from '../../ui/layout';
import { ListRow, ListSection } from '../../ui/list-row';
import { Section } from '../../ui/section';
import { ImportSourceList } from './import-source-list';
import { ModeratorScreen } from './moderator-screen';
import { QueueList } from './queue-list';

const TOOLS = [
  { icon: EyeOff, label: 'Hidden text', path: '/moderation?status=hidden' },
  { icon: Ban, label: 'Stopped authors', path: '/moderation/bans' },
  { icon: CalendarClock, label: 'Published times', path: '/moderation/published-times' },
  { icon: ScrollText, label: 'Action log', path: '/moderation/log' },
];

function OpenQueueScreen(): ReactNode {
  return (
    <ModeratorScreen title="Moderation Queue">
      <Column gap="lg">
        <Section title="Reports and requests">
          <QueueList status="open" />
        </Section>
        <Section title="Imports">
          <ImportSourceList />
        </Section>
        <ListSection title="Tools">
          {TOOLS.map(({ path, ...row }) => (
            <ListRow key={path} {...row} onPress={() => router.push(path)} />
          ))}
        </ListSection>
      </Column>
    </ModeratorScreen>
  );
}

function HiddenTextScreen(): ReactNode {
  return (
    <ModeratorScreen title="Hidden text">
      <QueueList status="hidden" />
    </ModeratorScreen>
  );
}

export function QueueScreen(): ReactNode {
  const { status } = useLocalSearchParams<{ status?: 'hidden' }>();
  return status === 'hidden' ? <HiddenTextScreen /> : <OpenQueueScreen />;
}

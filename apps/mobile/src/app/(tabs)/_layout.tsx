import { Tabs } from 'expo-router/js-tabs';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Route from 'lucide-react-native/icons/route';
import Settings from 'lucide-react-native/icons/settings';
import Users from 'lucide-react-native/icons/users';
import type { ReactNode } from 'react';
import { type Tab, TabBar } from '../../ui/tab-bar';

const TABS: Tab[] = [
  { name: 'index', title: 'My Timeline', icon: Route },
  { name: 'community', title: 'Community', icon: Users },
  { name: 'analytics', title: 'Analytics', icon: ChartColumn },
  { name: 'settings', title: 'Settings', icon: Settings },
];

export default function TabsLayout(): ReactNode {
  return (
    <Tabs
      screenOptions={{ headerShown: false }}
      tabBar={(props) => <TabBar {...props} tabs={TABS} />}
    >
      {TABS.map(({ name, title }) => (
        <Tabs.Screen key={name} name={name} options={{ title }} />
      ))}
    </Tabs>
  );
}

import { Tabs } from 'expo-router/js-tabs';
import ChartLine from 'lucide-react-native/icons/chart-line';
import Fan from 'lucide-react-native/icons/fan';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';

import { TabBar } from '@/components/ui/TabBar';
import { useIsElapsed } from '@/src/hooks/useIsElapsed';

/** History has the most to load, so it mounts behind Train once the launch has settled. */
const HISTORY_PRELOAD_DELAY_MS = 1000;

const TABS = [
  { name: 'index', title: 'Train', Icon: Fan },
  { name: 'workouts', title: 'Workouts', Icon: Timer },
  { name: 'history', title: 'History', Icon: ChartLine },
  { name: 'settings', title: 'Settings', Icon: Settings },
];

export default function TabLayout() {
  const isHistoryPreloaded = useIsElapsed(HISTORY_PRELOAD_DELAY_MS);
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar {...props} />}>
      {TABS.map(({ name, title, Icon }) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            lazy: !(name === 'history' && isHistoryPreloaded),
            tabBarIcon: ({ color, size }) => <Icon color={color} size={size} />,
          }}
        />
      ))}
    </Tabs>
  );
}

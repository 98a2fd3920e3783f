import { Tabs } from 'expo-router/js-tabs';
import { TabBar, type TabSpec } from '@/components/navigation/TabBar';

const TABS: TabSpec[] = [
  { name: 'index', title: 'Home', icon: 'estate' },
  { name: 'schedule', title: 'Schedule', icon: 'calendar-alt' },
  { name: 'manuals', title: 'Manuals', icon: 'book-open' },
  { name: 'phrases', title: 'Phrases', icon: 'language' },
  { name: 'profile', title: 'Profile', icon: 'user' },
];

export function MainTabs() {
  return (
    <Tabs screenOptions={{ headerShown: false }} tabBar={(props) => <TabBar tabs={TABS} {...props} />}>
      {TABS.map(({ name }) => (
        <Tabs.Screen key={name} name={name} />
      ))}
    </Tabs>
  );
}

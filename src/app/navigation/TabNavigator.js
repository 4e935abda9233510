import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';

import { TABS } from './routes';
import { TabBar } from './TabBar';
import { EmptyState } from '../../shared/components/EmptyState';
import { useIsWideLayout } from '../../shared/hooks/useIsWideLayout';

const Tab = createBottomTabNavigator();

/** On the wide portal, NavigatorLayout shows the tab's list and this navigator only its hint. */
export function TabNavigator() {
  const isWideLayout = useIsWideLayout();
  return (
    <Tab.Navigator
      backBehavior={isWideLayout ? 'none' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      tabBar={(props) => !isWideLayout && <TabBar {...props} />}
    >
      {TABS.map(({ name, icon, hint, component: ListScreen }) => (
        <Tab.Screen key={name} name={name} options={{ title: name }}>
          {() => (isWideLayout ? <EmptyState icon={icon} {...hint} /> : <ListScreen />)}
        </Tab.Screen>
      ))}
    </Tab.Navigator>
  );
}

import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { useNavigationState } from '@react-navigation/native';
import { useContext } from 'react';

import { TABS } from './routes';
import { ScreenSurface } from './ScreenSurface';
import { TabBar } from './TabBar';
import { EmptyState } from '../../shared/components/EmptyState';
import { useIsWideLayout } from '../../shared/hooks/useIsWideLayout';
import { ScreenChromeContext } from '../../shared/layout/ScreenChromeContext';

const Tab = createBottomTabNavigator();

function TabLayout({ route, children }) {
  const isSelected = useNavigationState(({ routes, index }) => routes[index].key === route.key);
  return <ScreenSurface isCovered={!isSelected}>{children}</ScreenSurface>;
}

/** On the wide portal, NavigatorLayout shows the tab's list, and the tab itself only a hint. */
function TabContent({ route }) {
  const { icon, hint, component: ListScreen } = TABS.find(({ name }) => name === route.name);
  const { banner } = useContext(ScreenChromeContext);
  const isWideLayout = useIsWideLayout();
  if (!isWideLayout) return <ListScreen />;
  return (
    <>
      {banner}
      <EmptyState icon={icon} {...hint} />
    </>
  );
}

export function TabNavigator() {
  const isWideLayout = useIsWideLayout();
  return (
    <Tab.Navigator
      backBehavior={isWideLayout ? 'none' : 'firstRoute'}
      screenOptions={{ headerShown: false }}
      screenLayout={(props) => <TabLayout {...props} />}
      tabBar={(props) => !isWideLayout && <TabBar {...props} />}
    >
      {TABS.map(({ name }) => (
        <Tab.Screen key={name} name={name} component={TabContent} options={{ title: name }} />
      ))}
    </Tab.Navigator>
  );
}

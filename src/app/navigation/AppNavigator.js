import { DefaultTheme, NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { useMemo, useState } from 'react';
import { Platform } from 'react-native';

import { SessionTasks } from '../SessionTasks';
import { linking } from './linking';
import { NavigatorLayout } from './NavigatorLayout';
import { STACK_ROUTES } from './routes';
import { ScreenLayout } from './ScreenLayout';
import { TabNavigator } from './TabNavigator';
import { joinDetails } from '../../domain/text';
import { resetPageLocation } from '../../services/device/pageLocation';
import { useSignOutListener } from '../../services/hooks';
import { useTheme } from '../../shared/theme';

const Stack = createNativeStackNavigator();
const SCREEN_OPTIONS = {
  headerShown: false,
  // From iOS 26, a back swipe from anywhere would compete with the photo gallery and swipe rows.
  fullScreenGestureEnabled: false,
  // On the portal, ScreenSurface hides covered screens instead of the navigator.

  presentation: Platform.OS === 'web' ? 'transparentModal' : 'card',
};
const DOCUMENT_TITLE = { formatter: (options) => joinDetails(options?.title, 'Scrubfolio') };

function useNavigationTheme() {
  const { colors, colorScheme } = useTheme();
  return useMemo(
    () => ({
      ...DefaultTheme,
      dark: colorScheme === 'dark',
      colors: { ...DefaultTheme.colors, background: colors.background, card: colors.surface },
    }),
    [colors, colorScheme],
  );
}

export function AppNavigator() {
  const navigationTheme = useNavigationTheme();
  const [isReady, setIsReady] = useState(false);
  useSignOutListener(resetPageLocation);

  return (
    <NavigationContainer
      linking={linking}
      theme={navigationTheme}
      documentTitle={DOCUMENT_TITLE}
      onReady={() => setIsReady(true)}
    >
      <Stack.Navigator
        screenOptions={SCREEN_OPTIONS}
        layout={(props) => <NavigatorLayout {...props} />}
        screenLayout={(props) => <ScreenLayout {...props} />}
      >
        <Stack.Screen name="Tabs" component={TabNavigator} />
        {STACK_ROUTES.map(({ name, component }) => (
          <Stack.Screen key={name} name={name} component={component} />
        ))}
      </Stack.Navigator>
      {isReady && <SessionTasks />}
    </NavigationContainer>
  );
}

import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { AppearanceProvider } from './AppearanceProvider';
import { ErrorScreen } from './ErrorScreen';
import { SessionRouter } from './SessionRouter';
import { ServicesContext } from '../services/hooks';
import { ErrorBoundary } from '../services/sentrySdk';
import { KeyboardProvider } from '../shared/layout/keyboard';

export function App({ services }) {
  return (
    <ServicesContext value={services}>
      <GestureHandlerRootView>
        <SafeAreaProvider initialMetrics={initialWindowMetrics}>
          <KeyboardProvider>
            <AppearanceProvider>
              <ErrorBoundary fallback={({ resetError }) => <ErrorScreen onRetry={resetError} />}>
                <SessionRouter />
              </ErrorBoundary>
            </AppearanceProvider>
          </KeyboardProvider>
        </SafeAreaProvider>
      </GestureHandlerRootView>
    </ServicesContext>
  );
}

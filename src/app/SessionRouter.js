import { hide as hideSplashScreen } from 'expo-splash-screen';
import { useEffect } from 'react';
import { useStore } from 'zustand';

import { ErrorScreen } from './ErrorScreen';
import { AppNavigator } from './navigation/AppNavigator';
import { SignInScreen } from '../features/auth/screens/SignInScreen';
import { SettingsButton } from '../features/settings/components/SettingsButton';
import { PendingSyncBadge } from '../features/sync-status/components/PendingSyncBadge';
import { StorageErrorBanner } from '../features/sync-status/components/StorageErrorBanner';
import { SessionContext, useServices } from '../services/hooks';
import { DialogProvider } from '../shared/dialogs/DialogProvider';
import { ScreenChromeContext } from '../shared/layout/ScreenChromeContext';
import { ToastProvider } from '../shared/toasts/ToastProvider';

const SCREEN_CHROME = {
  syncBadge: <PendingSyncBadge />,
  settingsButton: <SettingsButton />,
  banner: <StorageErrorBanner />,
};

/** Shows the app for the open session, or Sign-in. Sign-in leaves the URL as it is. */
export function SessionRouter() {
  const { sessionManager } = useServices();
  const { isStarted, session, loadError } = useStore(sessionManager.state);

  useEffect(() => {
    if (isStarted) hideSplashScreen();
  }, [isStarted]);

  if (loadError) {
    return <ErrorScreen onRetry={() => sessionManager.stop().then(sessionManager.start)} />;
  }
  if (!isStarted) return null;
  if (!session) return <SignInScreen />;

  return (
    <SessionContext key={session.account.uid} value={session}>
      <ScreenChromeContext value={SCREEN_CHROME}>
        <ToastProvider>
          <DialogProvider>
            <AppNavigator />
          </DialogProvider>
        </ToastProvider>
      </ScreenChromeContext>
    </SessionContext>
  );
}

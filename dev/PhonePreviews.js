import { useColorScheme, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { usePermissionDialog } from '../src/features/records/usePermissionDialog';
import { NotificationsOffNotice } from '../src/features/schedule/components/ReminderPermissionNotice';
import { Button } from '../src/shared/components/Button';
import { DialogProvider } from '../src/shared/dialogs/DialogProvider';
import { ScreenTitle } from '../src/shared/layout/ScreenTitle';
import { createThemedStyles, spacing, ThemeProvider } from '../src/shared/theme';

function PermissionStates() {
  const styles = useStyles();
  const showPermissionDialog = usePermissionDialog();
  return (
    <View role="main" style={styles.screen}>
      <ScreenTitle>Denied permissions</ScreenTitle>
      <NotificationsOffNotice />
      <Button label="Camera" variant="tinted" onPress={() => showPermissionDialog('camera')} />
      <Button label="Calendar" variant="tinted" onPress={() => showPermissionDialog('calendar')} />
    </View>
  );
}

/** Shows, in a browser, the states that only a phone can reach. */
export function PhonePreviews() {
  return (
    <SafeAreaProvider>
      <ThemeProvider colorScheme={useColorScheme()}>
        <DialogProvider>
          <PermissionStates />
        </DialogProvider>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, gap: spacing.lg, padding: spacing.lg, backgroundColor: colors.background },
}));

import { hide as hideSplashScreen } from 'expo-splash-screen';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import { useEffect } from 'react';
import { SafeAreaView } from 'react-native-safe-area-context';

import { EmptyState } from '../shared/components/EmptyState';
import { createThemedStyles } from '../shared/theme';

export function ErrorScreen({ onRetry }) {
  const styles = useStyles();
  useEffect(() => hideSplashScreen(), []);

  return (
    <SafeAreaView role="main" style={styles.screen}>
      <EmptyState
        icon={TriangleAlert}
        tone="danger"
        headingLevel={1}
        title="Something went wrong"
        message="Everything you saved is still on this device. If this keeps happening, update Scrubfolio."
        actions={[{ label: 'Try again', icon: RefreshCw, onPress: onRetry }]}
      />
    </SafeAreaView>
  );
}

const useStyles = createThemedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.background },
}));

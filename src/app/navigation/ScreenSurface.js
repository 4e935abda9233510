import { Platform, View } from 'react-native';

import { PausableUpdates } from '../../services/store/PausableUpdates';
import { createThemedStyles } from '../../shared/theme';

/** A screen's opaque background. While `isCovered`, the screen is neither updated nor drawn. */
export function ScreenSurface({ isCovered, children }) {
  const styles = useStyles();
  return (
    <View style={[styles.surface, isCovered && styles.covered]}>
      <PausableUpdates isPaused={isCovered}>{children}</PausableUpdates>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  surface: { flex: 1, backgroundColor: colors.background },
  // Unlike "display: none" this keeps the layout. A list whose rows measured 0 would render them all.
  covered: Platform.select({ web: { contentVisibility: 'hidden' }, default: {} }),
}));

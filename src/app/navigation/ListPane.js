import { memo, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { TABS } from './routes';
import { ScreenSurface } from './ScreenSurface';
import { createThemedStyles } from '../../shared/theme';

/** The wide portal's list. A visited list stays mounted, to keep its day, filters and position. */
export const ListPane = memo(function ListPane({ section }) {
  const styles = useStyles();
  const [visitedSections, setVisitedSections] = useState([]);
  // Search mounts anew each time, which focuses its field.
  if (section !== 'Search' && !visitedSections.includes(section)) {
    setVisitedSections([...visitedSections, section]);
  }

  return (
    <View style={styles.pane}>
      {TABS.filter(({ name }) => name === section || visitedSections.includes(name)).map(
        ({ name, component: ListScreen }) => (
          <View key={name} style={[StyleSheet.absoluteFill, name === section && styles.activeList]}>
            <ScreenSurface isCovered={name !== section}>
              <ListScreen />
            </ScreenSurface>
          </View>
        ),
      )}
    </View>
  );
});

const useStyles = createThemedStyles((colors) => ({
  pane: {
    width: '35%',
    minWidth: 360,
    maxWidth: 440,
    borderRightWidth: 1,
    borderRightColor: colors.border,
  },
  activeList: { zIndex: 1 },
}));

import { useMemo } from 'react';
import { View } from 'react-native';

import { findActiveSection } from './findActiveSection';
import { ListPane } from './ListPane';
import { TABS } from './routes';
import { Sidebar } from './Sidebar';
import { SelectedIdsContext } from '../../shared/components/ActionRow';
import { useIsWideLayout } from '../../shared/hooks/useIsWideLayout';
import { createThemedStyles } from '../../shared/theme';

/** Puts the wide portal's sidebar and list beside the stack, which is `children`. */
export function NavigatorLayout({ state, children }) {
  const styles = useStyles();
  const isWideLayout = useIsWideLayout();
  const { section, detailRoute } = findActiveSection(state.routes);
  const selectedIds = useMemo(() => Object.values(detailRoute.params ?? {}), [detailRoute.params]);

  return (
    <View style={styles.row}>
      {isWideLayout && <Sidebar activeSection={section} />}
      <View role="main" style={styles.row}>
        {isWideLayout && (
          <SelectedIdsContext value={selectedIds}>
            {TABS.some(({ name }) => name === section) && <ListPane section={section} />}
          </SelectedIdsContext>
        )}
        <View style={styles.detailPane}>{children}</View>
      </View>
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  row: { flex: 1, flexDirection: 'row', backgroundColor: colors.background },
  detailPane: { flex: 1 },
}));

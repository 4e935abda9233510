import CloudOff from 'lucide-react-native/icons/cloud-off';
import { StyleSheet, View } from 'react-native';

import { useIsConnected, useLocalState } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';
import { SkeletonList } from '../../../shared/components/SkeletonList';
import { spacing } from '../../../shared/theme';

/** Stands in for `collection` until it is loaded and has synced once. */
export function FirstSyncState({ collection, actions }) {
  const isOffline = useIsConnected() === false;
  const hasSynced = useLocalState((state) => collection in state.cursors);
  return (
    <View>
      {isOffline && !hasSynced && (
        <Notice
          icon={CloudOff}
          title="You’re offline."
          message="What you saved before will download when you’re back online."
          actions={actions}
          style={styles.notice}
        />
      )}
      <SkeletonList />
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.lg, marginBottom: 0 },
});

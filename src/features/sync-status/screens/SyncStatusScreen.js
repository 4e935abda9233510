import partition from 'lodash/partition';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet } from 'react-native';

import { useLocalState, useSession } from '../../../services/hooks';
import { EmptyState } from '../../../shared/components/EmptyState';
import { GroupedList } from '../../../shared/components/GroupedList';
import { Notice } from '../../../shared/components/Notice';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { spacing } from '../../../shared/theme';
import { MutationRow } from '../components/MutationRow';
import { useIsRefused, useSyncStatus } from '../useSyncStatus';

export function SyncStatusScreen() {
  const { syncEngine } = useSession();
  const { title, subtitle, icon, tone } = useSyncStatus();
  const isRefused = useIsRefused();
  const mutations = useLocalState((state) => state.mutations);

  if (mutations.length === 0) {
    return (
      <PlainScreen title="Sync">
        <EmptyState icon={icon} tone={tone} title={title} message={subtitle} />
      </PlainScreen>
    );
  }

  const [refusedMutations, waitingMutations] = partition(mutations, isRefused);
  const groups = [
    { key: 'refused', title: 'Not accepted by the server', items: refusedMutations },
    { key: 'waiting', title: 'Waiting', items: waitingMutations },
  ].filter((group) => group.items.length > 0);

  return (
    <PlainScreen
      title="Sync"
      footerActions={[{ label: 'Sync now', icon: RefreshCw, onPress: syncEngine.reconnect }]}
    >
      <Notice icon={icon} tone={tone} message={subtitle} style={styles.notice} />
      <GroupedList
        groups={groups}
        renderItem={(mutation) => (
          <MutationRow mutation={mutation} isRefused={isRefused(mutation)} />
        )}
      />
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  notice: { margin: spacing.lg, marginBottom: 0 },
});

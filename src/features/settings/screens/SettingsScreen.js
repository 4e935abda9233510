import LogOut from 'lucide-react-native/icons/log-out';
import User from 'lucide-react-native/icons/user';

import { useProfile, useSession } from '../../../services/hooks';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { useSyncStatus } from '../../sync-status/useSyncStatus';
import { useSignOut } from '../useSignOut';

export function SettingsScreen({ navigation }) {
  const { account } = useSession();
  const profile = useProfile();
  const syncStatus = useSyncStatus();
  const confirmSignOut = useSignOut();

  return (
    <PlainScreen title="Settings">
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            icon={User}
            title={profile?.displayName || 'Your account'}
            subtitle={account.email}
          />
        </RowGroup>
        <SectionHeader title="Sync" />
        <RowGroup>
          <ListRow {...syncStatus} onPress={() => navigation.navigate('SyncStatus')} />
        </RowGroup>
        <RowGroup>
          <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={confirmSignOut} />
        </RowGroup>
      </ScreenScrollView>
    </PlainScreen>
  );
}

import Constants from 'expo-constants';
import ArchiveRestore from 'lucide-react-native/icons/archive-restore';
import Building2 from 'lucide-react-native/icons/building-2';
import Download from 'lucide-react-native/icons/download';
import FileInput from 'lucide-react-native/icons/file-input';
import KeyRound from 'lucide-react-native/icons/key-round';
import LogOut from 'lucide-react-native/icons/log-out';
import Trash2 from 'lucide-react-native/icons/trash-2';
import { StyleSheet } from 'react-native';

import { getProfileInitials } from '../../../domain/profile';
import { hasExactAlarmSetting } from '../../../services/device/notifications';
import { useSession } from '../../../services/hooks';
import { useCachedFunction } from '../../../services/useCachedFunction';
import { AppText } from '../../../shared/components/AppText';
import { Avatar } from '../../../shared/components/Avatar';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { PlainScreen } from '../../../shared/layout/PlainScreen';
import { ScreenScrollView } from '../../../shared/layout/ScreenScrollView';
import { ExactAlarmRow } from '../../schedule/components/ExactAlarmRow';
import { useSyncStatus } from '../../sync-status/useSyncStatus';
import { AppearanceControl } from '../components/AppearanceControl';
import { useDisplayName } from '../displayName';
import { useSignOut } from '../useSignOut';

export function SettingsScreen({ navigation }) {
  const { email } = useSession().account;
  const displayName = useDisplayName();
  const membership = useCachedFunction('getMembership').reply;
  const syncStatus = useSyncStatus();
  const confirmSignOut = useSignOut();
  const createNavigationHandler = (routeName) => () => navigation.navigate(routeName);

  return (
    <PlainScreen title="Settings">
      <ScreenScrollView>
        <RowGroup>
          <ListRow
            leading={
              <Avatar initials={getProfileInitials({ displayName, email })} size={40} isFilled />
            }
            title={displayName || 'Add your name'}
            subtitle={email}
            onPress={createNavigationHandler('Profile')}
          />
          <ListRow icon={KeyRound} title="Passkeys" onPress={createNavigationHandler('Passkeys')} />
          <ListRow
            icon={Building2}
            tone="admin"
            title="Organization"
            subtitle={membership?.organization?.name}
            onPress={createNavigationHandler('Organization')}
          />
          {hasExactAlarmSetting && <ExactAlarmRow />}
        </RowGroup>
        <SectionHeader title="Sync" />
        <RowGroup>
          <ListRow {...syncStatus} onPress={createNavigationHandler('SyncStatus')} />
        </RowGroup>
        <SectionHeader title="Your data" />
        <RowGroup>
          <ListRow
            icon={Download}
            title="Export all data"
            onPress={createNavigationHandler('Export')}
          />
          <ListRow icon={FileInput} title="Import" onPress={createNavigationHandler('Import')} />
          <ListRow
            icon={ArchiveRestore}
            title="Recently deleted"
            onPress={createNavigationHandler('RecentlyDeleted')}
          />
        </RowGroup>
        <SectionHeader title="Appearance" />
        <AppearanceControl />
        <RowGroup>
          <ListRow icon={LogOut} title="Sign out" trailing={null} onPress={confirmSignOut} />
          <ListRow
            icon={Trash2}
            tone="danger"
            title="Delete account"
            onPress={createNavigationHandler('DeleteAccount')}
          />
        </RowGroup>
        <AppText variant="secondary" color="textSecondary" style={styles.version}>
          Scrubfolio {Constants.expoConfig.version}
        </AppText>
      </ScreenScrollView>
    </PlainScreen>
  );
}

const styles = StyleSheet.create({
  version: { textAlign: 'center' },
});

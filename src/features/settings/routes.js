import { DeleteAccountScreen } from './screens/DeleteAccountScreen';
import { ProfileScreen } from './screens/ProfileScreen';
import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', path: 'settings', section: 'Settings', component: SettingsScreen },
  { name: 'Profile', path: 'settings/account', isDialog: true, component: ProfileScreen },
  {
    name: 'DeleteAccount',
    path: 'settings/delete-account',
    section: 'Settings',
    component: DeleteAccountScreen,
  },
];

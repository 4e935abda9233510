import { SettingsScreen } from './screens/SettingsScreen';

export const settingsRoutes = [
  { name: 'Settings', path: 'settings', section: 'Settings', component: SettingsScreen },
];

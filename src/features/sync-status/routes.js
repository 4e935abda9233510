import { SyncStatusScreen } from './screens/SyncStatusScreen';

export const syncStatusRoutes = [
  { name: 'SyncStatus', path: 'settings/sync', section: 'Settings', component: SyncStatusScreen },
];

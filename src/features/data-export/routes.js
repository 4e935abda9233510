import { ExportScreen } from './screens/ExportScreen';

export const exportRoutes = [
  { name: 'Export', path: 'settings/export', section: 'Settings', component: ExportScreen },
];

import { ShareScreen } from './screens/ShareScreen';

export const sharingRoutes = [
  { name: 'Share', path: 'share', isDialog: true, component: ShareScreen },
];

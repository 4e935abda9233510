import { PasskeysScreen } from './screens/PasskeysScreen';

export const authRoutes = [
  { name: 'Passkeys', path: 'settings/passkeys', section: 'Settings', component: PasskeysScreen },
];

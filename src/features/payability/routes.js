import { PayabilityScreen } from './screens/PayabilityScreen';

export const payabilityRoutes = [
  {
    name: 'Payability',
    path: 'procedures/:procedureId/payability',
    section: 'Procedures',
    component: PayabilityScreen,
  },
];

import { SurgeonDetailScreen } from './screens/SurgeonDetailScreen';
import { SurgeonEditScreen } from './screens/SurgeonEditScreen';

export const surgeonRoutes = [
  {
    name: 'SurgeonDetail',
    path: 'surgeons/:surgeonId',
    section: 'Surgeons',
    component: SurgeonDetailScreen,
  },
  {
    name: 'SurgeonEdit',
    path: 'surgeons/edit/:surgeonId?',
    isDialog: true,
    component: SurgeonEditScreen,
  },
];

import { ProcedureCardScreen } from './screens/ProcedureCardScreen';
import { ProcedureEditScreen } from './screens/ProcedureEditScreen';

export const procedureRoutes = [
  {
    name: 'ProcedureCard',
    path: 'procedures/:procedureId',
    section: 'Procedures',
    component: ProcedureCardScreen,
  },
  {
    name: 'ProcedureEdit',
    path: 'procedures/edit/:procedureId?',
    isDialog: true,
    component: ProcedureEditScreen,
  },
];

import { ChecklistScreen } from './screens/ChecklistScreen';

export const checklistRoutes = [
  {
    name: 'Checklist',
    path: 'procedures/:procedureId/setup',
    section: 'Procedures',
    component: ChecklistScreen,
  },
];

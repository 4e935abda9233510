import { AppointmentDetailScreen } from './screens/AppointmentDetailScreen';
import { AppointmentEditScreen } from './screens/AppointmentEditScreen';

export const scheduleRoutes = [
  {
    name: 'AppointmentDetail',
    path: 'schedule/:appointmentId',
    section: 'Schedule',
    component: AppointmentDetailScreen,
  },
  {
    name: 'AppointmentEdit',
    path: 'schedule/edit/:appointmentId?',
    isDialog: true,
    component: AppointmentEditScreen,
  },
];

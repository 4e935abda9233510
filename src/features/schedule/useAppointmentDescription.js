import { useShallow } from 'zustand/react/shallow';

import { describeAppointment } from '../../domain/appointments';
import { useLocalState } from '../../services/hooks';

export function useAppointmentDescription(appointment) {
  return useLocalState(useShallow((state) => describeAppointment(appointment, state.records)));
}

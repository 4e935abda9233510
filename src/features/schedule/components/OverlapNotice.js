import TriangleAlert from 'lucide-react-native/icons/triangle-alert';

import { describeAppointment, selectOverlappingAppointments } from '../../../domain/appointments';
import { formatTime } from '../../../services/dateFormat';
import { useLocalState } from '../../../services/hooks';
import { Notice } from '../../../shared/components/Notice';

/** Names the appointments that share time with `appointment`, `{ id, startAt, durationMin }`. */
export function OverlapNotice({ appointment }) {
  const records = useLocalState((state) => state.records);
  const descriptions = selectOverlappingAppointments(records.appointments, appointment).map(
    (other) => `${describeAppointment(other, records).title} at ${formatTime(other.startAt)}`,
  );
  if (descriptions.length === 0) return null;
  return (
    <Notice
      tone="warning"
      icon={TriangleAlert}
      title="Overlaps with"
      message={`${descriptions.join(' and ')}.`}
    />
  );
}

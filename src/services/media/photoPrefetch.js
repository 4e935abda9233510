import uniq from 'lodash/uniq';

import { selectUpcomingAppointments } from '../../domain/appointments';
import { selectProcedurePhotos } from '../../domain/photos';
import { selectActiveRecords } from '../../domain/selectors';

/** Lists the photos of upcoming cases, soonest first, and on Wi-Fi all others after them. */
function listPrefetchPhotos(records, { now, isOnWifi }) {
  const procedureIds = [
    ...selectUpcomingAppointments(records.appointments, now).map(({ procedureId }) => procedureId),
    ...(isOnWifi ? selectActiveRecords(records.procedures).map(({ id }) => id) : []),
  ];
  return uniq(procedureIds).flatMap((procedureId) =>
    selectProcedurePhotos(records.photos, procedureId),
  );
}

export async function prefetchPhotos({ store, library, isConnected, isOnWifi }) {
  const wasOnWifi = isOnWifi();
  for (const photo of listPrefetchPhotos(store.getState().records, {
    now: Date.now(),
    isOnWifi: wasOnWifi,
  })) {
    if (!isConnected() || isOnWifi() !== wasOnWifi) return;
    await library.ensureFile(photo);
  }
}

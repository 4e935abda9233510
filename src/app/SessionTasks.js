import { usePhotoTransfers } from '../features/photos/usePhotoTransfers';
import { usePickedImageRecovery } from '../features/photos/usePickedImageRecovery';
import { useScheduleDeviceSync } from '../features/schedule/useScheduleDeviceSync';
import { useDisplayNameSync } from '../features/settings/displayName';
import { useLocalState } from '../services/hooks';
import { selectIsFullyLoaded } from '../services/store/stateSelectors';

function RunningTasks() {
  useScheduleDeviceSync();
  usePhotoTransfers();
  usePickedImageRecovery();
  useDisplayNameSync();
  return null;
}

/** Runs the features' background work, once every collection has loaded. */
export function SessionTasks() {
  return useLocalState(selectIsFullyLoaded) ? <RunningTasks /> : null;
}

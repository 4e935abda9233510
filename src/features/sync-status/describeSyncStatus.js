import Cloud from 'lucide-react-native/icons/cloud';
import CloudAlert from 'lucide-react-native/icons/cloud-alert';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import FilePen from 'lucide-react-native/icons/file-pen';

import { formatCount } from '../../domain/text';

const IDLE_MESSAGE = 'Nothing is waiting on this device.';

function describeFailure(subtitle) {
  return { title: 'Sync needs attention', subtitle, icon: CloudAlert, tone: 'danger' };
}

/** Returns `{ title, subtitle, icon, tone }` for the most important fact about sync. */
export function describeSyncStatus({
  failedCount,
  pendingCount,
  draftCount,
  hasPullFailed,
  isConnected,
}) {
  if (failedCount > 0) {
    return describeFailure(
      `${formatCount(failedCount, 'change')} couldn’t be synced. Nothing is lost.`,
    );
  }
  if (hasPullFailed) {
    return describeFailure(
      'Changes from your other devices couldn’t be downloaded. We’ll keep trying.',
    );
  }
  if (pendingCount > 0) {
    const nextStep = isConnected ? 'syncing now' : 'will sync when you’re online';
    return {
      title: 'Pending sync',
      subtitle: `${formatCount(pendingCount, 'change is', 'changes are')} saved on this device and ${nextStep}.`,
      icon: isConnected ? CloudUpload : CloudOff,
      tone: 'warning',
    };
  }
  if (draftCount > 0) {
    return {
      title: formatCount(draftCount, 'unsaved draft'),
      subtitle: 'A draft stays on this device until you save it.',
      icon: FilePen,
      tone: 'warning',
    };
  }
  if (isConnected === null) {
    return { title: 'Connecting…', subtitle: IDLE_MESSAGE, icon: Cloud, tone: 'neutral' };
  }
  if (!isConnected) {
    const subtitle = 'Your cards still work. Nothing is waiting to sync.';
    return { title: 'Offline', subtitle, icon: CloudOff, tone: 'neutral' };
  }
  return { title: 'All changes synced', subtitle: IDLE_MESSAGE, icon: CloudCheck, tone: 'success' };
}

import CloudDownload from 'lucide-react-native/icons/cloud-download';
import CloudOff from 'lucide-react-native/icons/cloud-off';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { StyleSheet, View } from 'react-native';

import { Badge } from '../../../shared/components/Badge';
import { Touchable } from '../../../shared/components/Touchable';
import { MIN_TOUCH_SIZE } from '../../../shared/theme';

const STATUS_BADGES = {
  pending: { label: 'Pending', icon: CloudUpload, tone: 'warning' },
  uploading: { label: 'Uploading', icon: CloudUpload, tone: 'info' },
  remotePending: { label: 'On its way', icon: CloudDownload, tone: 'info' },
  failed: { label: 'Retry', icon: RefreshCw, tone: 'danger', retryLabel: 'Upload failed. Retry' },
  notDownloaded: {
    label: 'Not loaded',
    icon: CloudOff,
    tone: 'warning',
    retryLabel: 'Not loaded. Retry',
  },
};

/** Renders a `status` from usePhotoFile over a photo's corner, unless it is "ready" or "loading". */
export function PhotoStatusBadge({ status, onRetry }) {
  if (!(status in STATUS_BADGES)) return null;
  const { retryLabel, ...badgeProps } = STATUS_BADGES[status];
  const badge = <Badge {...badgeProps} />;
  if (!retryLabel) return <View style={[styles.corner, styles.inert]}>{badge}</View>;
  return (
    <Touchable aria-label={retryLabel} onPress={onRetry} style={styles.corner}>
      {badge}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  corner: { position: 'absolute', top: 0, right: 0, minHeight: MIN_TOUCH_SIZE, padding: 6 },
  inert: { pointerEvents: 'none' },
});

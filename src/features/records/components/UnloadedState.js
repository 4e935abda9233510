import CloudOff from 'lucide-react-native/icons/cloud-off';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';

import { EmptyState } from '../../../shared/components/EmptyState';
import { SkeletonList } from '../../../shared/components/SkeletonList';

/** The placeholder for a reply of useCachedFunction that is not cached yet. */
export function UnloadedState({ hasFailed, onRetry }) {
  if (!hasFailed) return <SkeletonList />;
  return (
    <EmptyState
      icon={CloudOff}
      title="This needs a connection"
      message="We couldn’t reach Scrubfolio. Your cards still work."
      actions={[{ label: 'Try again', icon: RefreshCw, onPress: onRetry }]}
    />
  );
}

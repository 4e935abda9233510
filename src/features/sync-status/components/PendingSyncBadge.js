import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { useLocalState } from '../../../services/hooks';
import { Badge } from '../../../shared/components/Badge';

export function PendingSyncBadge() {
  const hasQueuedMutations = useLocalState((state) => state.mutations.length > 0);
  return hasQueuedMutations ? (
    <Badge icon={CloudUpload} label="Pending sync" tone="warning" />
  ) : null;
}

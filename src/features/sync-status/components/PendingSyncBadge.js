import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Badge } from '../../../shared/components/Badge';
import { usePendingCount } from '../useSyncStatus';

export function PendingSyncBadge() {
  const isPending = usePendingCount() > 0;
  return isPending ? <Badge icon={CloudUpload} label="Pending sync" tone="warning" /> : null;
}

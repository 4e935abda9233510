import CloudUpload from 'lucide-react-native/icons/cloud-upload';

import { Badge } from '../../../shared/components/Badge';
import { useUnsyncedItems } from '../useUnsyncedItems';

export function PendingSyncBadge() {
  const { failedItems, pendingItems } = useUnsyncedItems();
  if (failedItems.length + pendingItems.length === 0) return null;
  return <Badge icon={CloudUpload} label="Pending sync" tone="warning" />;
}

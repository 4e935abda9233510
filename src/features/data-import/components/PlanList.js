import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { useMemo } from 'react';

import { formatNumber, truncateText } from '../../../domain/text';
import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { GroupedList } from '../../../shared/components/GroupedList';
import { ListRow } from '../../../shared/components/ListRow';
import { RECORD_TYPES } from '../../records/recordTypes';

const MAX_DETAILS_LENGTH = 140;
const STATUS_BADGES = {
  new: { label: 'New', tone: 'success' },
  updated: { label: 'Adds to yours', tone: 'info' },
  unchanged: { label: 'Already here', tone: 'neutral' },
  deleted: { label: 'In Recently deleted', tone: 'warning' },
};

function renderRow(item, groupKey) {
  if (groupKey === 'problems') {
    return <ListRow icon={CircleAlert} tone="warning" title={item.title} subtitle={item.reason} />;
  }
  const { title, details = '', status, keptLabels = [] } = item;
  return (
    <ListRow
      icon={RECORD_TYPES[groupKey].icon}
      title={title}
      subtitle={truncateText(details, MAX_DETAILS_LENGTH).replace(/\n/g, ' · ')}
      trailing={<Badge {...STATUS_BADGES[status]} />}
    >
      {keptLabels.length > 0 && (
        <AppText variant="secondary" color="warning">
          Differs from yours, which stays: {keptLabels.join(', ')}
        </AppText>
      )}
    </ListRow>
  );
}

function buildGroups({ items, problems }) {
  const recordGroups = Object.entries(RECORD_TYPES).map(([key, { label }]) => ({
    key,
    title: `${label}s`,
    items: items.filter(({ collection, isHidden }) => collection === key && !isHidden),
  }));
  return [{ key: 'problems', title: 'Won’t be imported', items: problems }, ...recordGroups]
    .filter((group) => group.items.length > 0)
    .map((group) => ({ ...group, title: `${group.title} · ${formatNumber(group.items.length)}` }));
}

export function PlanList({ plan, header, footer }) {
  const groups = useMemo(() => (plan ? buildGroups(plan) : []), [plan]);
  return (
    <GroupedList
      groups={groups}
      renderItem={renderRow}
      ListHeaderComponent={header}
      ListFooterComponent={footer}
      tabIndex={0}
    />
  );
}

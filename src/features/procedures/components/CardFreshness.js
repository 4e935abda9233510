import { subMonths } from 'date-fns/subMonths';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';

import { getLastEditedAt } from '../../../domain/changes';
import { buildConfirmationChanges } from '../../../domain/procedures';
import { formatDate } from '../../../services/dateFormat';
import { useLocalStore } from '../../../services/hooks';
import { Badge } from '../../../shared/components/Badge';
import { Notice } from '../../../shared/components/Notice';
import { useNow } from '../../../shared/hooks/useNow';

const STALE_AFTER_MONTHS = 6;

/** Says when a card was last confirmed, or warns that it has not been touched for six months. */
export function CardFreshness({ procedure }) {
  const store = useLocalStore();
  const now = useNow();
  const lastReviewedAt = Math.max(
    procedure.confirmedAt ?? 0,
    getLastEditedAt('procedures', procedure),
  );

  function confirmCard() {
    store.commitChanges(buildConfirmationChanges(procedure));
  }

  if (lastReviewedAt < subMonths(now, STALE_AFTER_MONTHS).getTime()) {
    return (
      <Notice
        tone="warning"
        icon={Clock}
        title="This card may be out of date."
        message={`It hasn’t been confirmed or edited since ${formatDate(lastReviewedAt)}.`}
        actions={[{ label: 'It’s still right', onPress: confirmCard }]}
      />
    );
  }
  if (!procedure.confirmedAt) return null;
  return (
    <Badge
      icon={CircleCheck}
      label={`Confirmed ${formatDate(procedure.confirmedAt)}`}
      tone="success"
      style={styles.badge}
    />
  );
}

const styles = StyleSheet.create({
  badge: { alignSelf: 'flex-start' },
});

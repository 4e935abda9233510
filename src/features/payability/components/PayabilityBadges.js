import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';

import { getPayabilityResult, isResultOutdated } from '../../../domain/payability';
import { joinDetails } from '../../../domain/text';
import { formatDate } from '../../../services/dateFormat';
import { Badge } from '../../../shared/components/Badge';
import { WrappingRow } from '../../../shared/components/WrappingRow';
import { useNow } from '../../../shared/hooks/useNow';
import { spacing } from '../../../shared/theme';
import { ASSISTANT_POLICY_ROWS, STATE_BADGES } from '../labels';
import { usePayabilityState } from '../usePayabilityCheck';

function ResultBadges({ result, showsDate }) {
  const now = useNow();
  const badge = STATE_BADGES[result.state];
  const { title, icon, tone } = ASSISTANT_POLICY_ROWS.notPayable;
  return (
    <>
      {isResultOutdated(result, now) ? (
        <Badge label={joinDetails(badge.label, 'may be outdated')} icon={Clock} tone="warning" />
      ) : (
        <Badge
          {...badge}
          label={joinDetails(badge.label, showsDate && formatDate(result.checkedAt))}
        />
      )}
      {result.state === 'payable' && result.assistantPolicy === 'notPayable' && (
        <Badge label={title} icon={icon} tone={tone} />
      )}
    </>
  );
}

/** Shows a card's code and what is known of its payability. */
export function PayabilityBadges({ procedure, showsDate = false }) {
  const state = usePayabilityState(procedure);
  const result = getPayabilityResult(procedure);
  if (procedure.code === null) return null;

  return (
    <WrappingRow style={styles.badges}>
      <Badge label={procedure.code} />
      {state === result?.state ? (
        <ResultBadges result={result} showsDate={showsDate} />
      ) : (
        <Badge {...STATE_BADGES[state]} />
      )}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  badges: { gap: 6, marginTop: spacing.xs },
});

import Clock from 'lucide-react-native/icons/clock';
import { StyleSheet } from 'react-native';

import { isResultOutdated } from '../../../domain/payability';
import { joinDetails } from '../../../domain/text';
import { formatDateTime } from '../../../services/dateFormat';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { IconTile } from '../../../shared/components/IconTile';
import { ListRow } from '../../../shared/components/ListRow';
import { Notice } from '../../../shared/components/Notice';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { useNow } from '../../../shared/hooks/useNow';
import { spacing } from '../../../shared/theme';
import { ASSISTANT_POLICY_ROWS, describeResult, STATE_BADGES } from '../labels';

export function PayabilityResult({ result }) {
  const now = useNow();
  const { label, icon, tone } = STATE_BADGES[result.state];

  return (
    <>
      {isResultOutdated(result, now) && (
        <Notice
          tone="warning"
          icon={Clock}
          title="This result may be outdated."
          message="The fee schedule changes every quarter, so check again."
        />
      )}
      <Card style={styles.card}>
        <IconTile icon={icon} tone={tone} size={72} isRound />
        <AppText role="heading" aria-level={2} variant="title" color={tone}>
          {label}
        </AppText>
        <AppText variant="rowTitle" style={styles.text}>
          {joinDetails(result.code, result.description)}
        </AppText>
        <AppText style={styles.text}>{describeResult(result)}</AppText>
        <AppText variant="secondary" color="textSecondary">
          Checked {formatDateTime(result.checkedAt, now)}
        </AppText>
      </Card>
      {result.state === 'payable' && (
        <>
          <SectionHeader title="Assistant at surgery" />
          <RowGroup>
            <ListRow {...ASSISTANT_POLICY_ROWS[result.assistantPolicy]} />
          </RowGroup>
        </>
      )}
      <Notice
        message={`From ${result.source}, ${result.release}. Payment also depends on the assistant’s credential: Medicare pays physicians, PAs, NPs and clinical nurse specialists, but not RN first assistants or surgical assistants. Other insurers set their own rules.`}
      />
    </>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', gap: 6, padding: spacing.xxl },
  text: { textAlign: 'center' },
});

import { formatNumber } from '../../../domain/text';
import { AppText } from '../../../shared/components/AppText';
import { Card } from '../../../shared/components/Card';
import { ProgressBar } from '../../../shared/components/ProgressBar';

export function ProgressCard({ label, value, maximum, style }) {
  return (
    <Card style={style}>
      <AppText variant="secondaryStrong">{`${label}: ${formatNumber(value)} of ${formatNumber(maximum)}`}</AppText>
      <ProgressBar label={label} value={value} maximum={maximum} />
    </Card>
  );
}

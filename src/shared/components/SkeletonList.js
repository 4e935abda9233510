import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { RowGroup } from './RowGroup';

const TITLE_WIDTHS = ['62%', '48%', '70%', '55%', '66%'];

export function SkeletonList() {
  const styles = useStyles();
  return (
    <RowGroup accessible role="progressbar" aria-label="Loading" style={styles.list}>
      {TITLE_WIDTHS.map((width) => (
        <View key={width} style={styles.row}>
          <View style={styles.circle} />
          <View style={styles.lines}>
            <View style={[styles.line, { width }]} />
            <View style={styles.line} />
          </View>
        </View>
      ))}
    </RowGroup>
  );
}

const useStyles = createThemedStyles((colors) => ({
  list: { margin: spacing.lg },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.md, padding: spacing.lg },
  circle: { width: 40, height: 40, borderRadius: radii.pill, backgroundColor: colors.neutralTint },
  lines: { flex: 1, gap: spacing.sm },
  line: { width: '36%', height: 12, borderRadius: radii.pill, backgroundColor: colors.neutralTint },
}));

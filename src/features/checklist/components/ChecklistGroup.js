import { StyleSheet, View } from 'react-native';

import { AppText } from '../../../shared/components/AppText';
import { Badge } from '../../../shared/components/Badge';
import { CheckboxIndicator } from '../../../shared/components/CheckboxRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { Touchable } from '../../../shared/components/Touchable';
import { spacing } from '../../../shared/theme';
import { countProgress } from '../buildChecklist';

const CHANGE_BADGES = {
  added: { label: 'Added', tone: 'success' },
  changed: { label: 'Changed', tone: 'success' },
  removed: { label: 'Removed', tone: 'danger' },
};

function RowContent({ row, isChecked }) {
  const isRemoved = row.change === 'removed';
  return (
    <>
      <View style={styles.text}>
        <AppText
          variant={row.isSubheading ? 'secondaryStrong' : 'large'}
          color={isChecked || !row.isCheckable ? 'textSecondary' : 'text'}
          style={isRemoved && styles.removed}
        >
          {row.text}
        </AppText>
        {row.previousText && (
          <AppText variant="secondary" color="textSecondary">
            Was: {row.previousText}
          </AppText>
        )}
      </View>
      <View style={styles.badges}>
        {row.change && <Badge {...CHANGE_BADGES[row.change]} />}
        {row.staysUnopened && !isRemoved && <Badge label="Don’t open" tone="warning" />}
      </View>
    </>
  );
}

function ChecklistRow({ row, isChecked, onToggle }) {
  if (!row.isCheckable) {
    return (
      <View style={styles.row}>
        <RowContent row={row} />
      </View>
    );
  }
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onToggle(row.id)}
      style={[styles.row, styles.checkableRow]}
    >
      <CheckboxIndicator isChecked={isChecked} />
      <RowContent row={row} isChecked={isChecked} />
    </Touchable>
  );
}

export function ChecklistGroup({ group: { label, rows }, checkedIds, onToggle }) {
  const { value, maximum } = countProgress(rows, checkedIds);
  return (
    <>
      <SectionHeader title={label} detail={maximum > 0 && `${value} of ${maximum}`} />
      <RowGroup dividerIndent={spacing.lg}>
        {rows.map((row) => (
          <ChecklistRow
            key={row.id}
            row={row}
            isChecked={checkedIds.includes(row.id)}
            onToggle={onToggle}
          />
        ))}
      </RowGroup>
    </>
  );
}

const styles = StyleSheet.create({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: spacing.md,
    paddingHorizontal: spacing.lg,
    paddingVertical: spacing.md,
    outlineOffset: -4,
  },
  checkableRow: { minHeight: 60 },
  text: { flex: 1 },
  removed: { textDecorationLine: 'line-through' },
  badges: { alignItems: 'flex-end', gap: spacing.xs },
});

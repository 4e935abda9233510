import { FlashList } from '@shopify/flash-list';
import { useImperativeHandle, useMemo, useRef } from 'react';
import { View } from 'react-native';

import { createThemedStyles, radii, spacing } from '../theme';
import { Divider } from './Divider';
import { SectionHeader } from './SectionHeader';

const ADD_BUTTON_CLEARANCE = 96;

function flattenGroups(groups) {
  return groups.flatMap(({ key, title, detail, items }) => [
    ...(title ? [{ type: 'header', key: `header-${key}`, title, detail }] : []),
    ...items.map((item, index) => ({
      type: 'row',
      key: `${key}-${item.id}`,
      item,
      groupKey: key,
      isFirst: index === 0,
      isLast: index === items.length - 1,
    })),
  ]);
}

/**
 * A virtualized list of `groups`, each `{ key, title, detail, items }`. A group's rows share one
 * card, or get one each with `hasSeparateCards`. `ref` offers `scrollToGroup(key)`.
 */
export function GroupedList({
  ref,
  groups,
  renderItem,
  hasSeparateCards = false,
  dividerIndent,
  contentStyle,
  ...props
}) {
  const styles = useStyles();
  const listRef = useRef(null);
  const entries = useMemo(() => flattenGroups(groups), [groups]);

  useImperativeHandle(ref, () => ({
    scrollToGroup(groupKey) {
      const index = entries.findIndex((entry) => entry.key === `header-${groupKey}`);
      listRef.current.scrollToIndex({ index, animated: false });
    },
  }));

  function renderEntry({ item: entry }) {
    if (entry.type === 'header') {
      return <SectionHeader title={entry.title} detail={entry.detail} style={styles.header} />;
    }
    const startsCard = hasSeparateCards || entry.isFirst;
    const endsCard = hasSeparateCards || entry.isLast;
    return (
      <View style={[styles.row, startsCard && styles.firstRow, endsCard && styles.lastRow]}>
        {!startsCard && <Divider indent={dividerIndent} />}
        {renderItem(entry.item, entry.groupKey)}
      </View>
    );
  }

  // FlashList offsets its viewport by its own position in its parent, so that position must be 0.
  return (
    <View style={styles.container}>
      <FlashList
        ref={listRef}
        data={entries}
        renderItem={renderEntry}
        keyExtractor={(entry) => entry.key}
        getItemType={(entry) => entry.type}
        maintainVisibleContentPosition={{ disabled: true }}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={{ ...styles.content, ...contentStyle }}
        {...props}
      />
    </View>
  );
}

const useStyles = createThemedStyles((colors) => ({
  container: { flex: 1 },
  content: {
    paddingTop: spacing.md,
    paddingLeft: spacing.lg,
    paddingRight: spacing.lg,
    paddingBottom: ADD_BUTTON_CLEARANCE,
  },
  header: { marginBottom: spacing.sm },
  row: { overflow: 'hidden', backgroundColor: colors.surface },
  firstRow: { borderTopLeftRadius: radii.card, borderTopRightRadius: radii.card },
  lastRow: {
    marginBottom: spacing.md,
    borderBottomLeftRadius: radii.card,
    borderBottomRightRadius: radii.card,
    boxShadow: `0 2px 2px ${colors.shadow}`,
  },
}));

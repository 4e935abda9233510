import Check from 'lucide-react-native/icons/check';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { matchesFilter } from '../../../domain/text';
import { AppText } from '../../../shared/components/AppText';
import { GroupedList } from '../../../shared/components/GroupedList';
import { Icon } from '../../../shared/components/Icon';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SearchField } from '../../../shared/components/SearchField';
import { DialogBody } from '../../../shared/dialogs/DialogBody';
import { spacing } from '../../../shared/theme';

const MAX_UNFILTERED_OPTION_COUNT = 8;

/** A dialog's list of `options`, each `{ id, title, subtitle }`. A long list gets a filter field. */
export function OptionList({ options, selectedId, onSelect }) {
  const [query, setQuery] = useState('');

  const renderOption = (option) => (
    <ListRow
      key={option.id}
      title={option.title}
      subtitle={option.subtitle}
      aria-current={option.id === selectedId}
      accessibilityState={{ selected: option.id === selectedId }}
      trailing={option.id === selectedId ? <Icon icon={Check} /> : null}
      onPress={() => onSelect(option)}
    />
  );

  if (options.length <= MAX_UNFILTERED_OPTION_COUNT) {
    return (
      <DialogBody>
        <RowGroup dividerIndent={spacing.lg}>{options.map(renderOption)}</RowGroup>
      </DialogBody>
    );
  }

  const items = options.filter(({ title, subtitle = '' }) =>
    matchesFilter(`${title} ${subtitle}`, query),
  );
  return (
    <View style={styles.container}>
      <View style={styles.filter}>
        <SearchField label="Filter" value={query} onChangeText={setQuery} />
        {items.length === 0 && (
          <AppText color="textSecondary">{`No matches for '${query}'`}</AppText>
        )}
      </View>
      <GroupedList
        groups={[{ key: 'options', items }]}
        renderItem={renderOption}
        dividerIndent={spacing.lg}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  container: { height: 560, flexShrink: 1 },
  filter: { gap: spacing.lg, paddingHorizontal: spacing.lg, paddingVertical: spacing.xs },
});

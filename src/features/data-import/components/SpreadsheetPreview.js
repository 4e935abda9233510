import { useCallback, useState } from 'react';
import { StyleSheet, View } from 'react-native';

import { ImportPreview } from './ImportPreview';
import { Badge } from '../../../shared/components/Badge';
import { ChipGroup } from '../../../shared/components/ChipGroup';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';
import { spacing } from '../../../shared/theme';
import { useOptionPicker } from '../../records/useOptionPicker';
import { COLUMN_TARGETS, matchColumns } from '../spreadsheet/columns';
import { planSpreadsheetImport } from '../spreadsheet/planSpreadsheetImport';

function ColumnRow({ header, target, onChange }) {
  const pickOption = useOptionPicker();
  const { title } = COLUMN_TARGETS.find(({ id }) => id === target);

  async function chooseTarget() {
    const option = await pickOption({
      title: `Import “${header}” as`,
      options: COLUMN_TARGETS,
      selectedId: target,
    });
    if (option) onChange(option.id);
  }

  return (
    <ListRow
      title={header}
      aria-label={`Column ${header}: ${title}`}
      trailing={<Badge label={title} />}
      onPress={chooseTarget}
    />
  );
}

function selectSheet(sheet) {
  return { sheet, targets: matchColumns(sheet.table.headers) };
}

export function SpreadsheetPreview({ sheets, onCancel }) {
  const [{ sheet, targets }, setSelection] = useState(() => selectSheet(sheets[0]));
  const planImport = useCallback(
    (context) => planSpreadsheetImport(sheet.table, targets, context),
    [sheet, targets],
  );

  function changeTarget(columnIndex, newTarget) {
    setSelection({
      sheet,
      targets: targets.map((target, index) => (index === columnIndex ? newTarget : target)),
    });
  }

  const header = (
    <View style={styles.header}>
      {sheets.length > 1 && (
        <>
          <SectionHeader title="Import one sheet at a time" />
          <ChipGroup
            label="Sheet"
            options={sheets.map((value) => ({ value, label: value.name }))}
            value={sheet}
            onChange={(value) => setSelection(selectSheet(value))}
          />
        </>
      )}
      <SectionHeader title="Columns · tap to change" />
      <RowGroup dividerIndent={spacing.lg}>
        {sheet.table.headers.map((columnHeader, index) => (
          <ColumnRow
            key={index}
            header={columnHeader}
            target={targets[index]}
            onChange={(target) => changeTarget(index, target)}
          />
        ))}
      </RowGroup>
    </View>
  );
  return <ImportPreview planImport={planImport} header={header} onCancel={onCancel} />;
}

const styles = StyleSheet.create({
  header: { gap: spacing.sm, marginBottom: spacing.md },
});

import xor from 'lodash/xor';

import { CheckboxRow } from '../../../shared/components/CheckboxRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { SectionHeader } from '../../../shared/components/SectionHeader';

export function ProcedureChoices({ procedures, excludedIds, onChange }) {
  const action =
    excludedIds.length > 0
      ? { label: 'Select all', onPress: () => onChange([]) }
      : { label: 'Select none', onPress: () => onChange(procedures.map(({ id }) => id)) };

  return (
    <>
      <SectionHeader title="Procedures" action={action} />
      <RowGroup dividerIndent={56}>
        {procedures.map(({ id, title }) => (
          <CheckboxRow
            key={id}
            title={title}
            isChecked={!excludedIds.includes(id)}
            onChange={() => onChange(xor(excludedIds, [id]))}
          />
        ))}
      </RowGroup>
    </>
  );
}

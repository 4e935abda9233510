import { useState } from 'react';

import { PhotoLabelControl } from './PhotoLabelControl';
import { ListRow } from '../../../shared/components/ListRow';
import { RowGroup } from '../../../shared/components/RowGroup';
import { DialogBody } from '../../../shared/dialogs/DialogBody';

export function PhotoSourceChooser({ sources, onChoose }) {
  const [label, setLabel] = useState('backTable');
  return (
    <DialogBody message="Keep patients, monitors and labels out of the frame.">
      <PhotoLabelControl value={label} onChange={setLabel} />
      <RowGroup>
        {sources.map((source) => (
          <ListRow
            key={source.label}
            icon={source.icon}
            title={source.label}
            onPress={() => onChoose({ source, label })}
          />
        ))}
      </RowGroup>
    </DialogBody>
  );
}

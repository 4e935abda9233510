import { Children, Fragment } from 'react';

import { Card } from './Card';
import { Divider } from './Divider';

/** A card of a few rows with dividers between them. Long lists use GroupedList. */
export function RowGroup({ dividerIndent, children, ...props }) {
  return (
    <Card isPadded={false} {...props}>
      {Children.toArray(children).map((row, rowIndex) => (
        <Fragment key={row.key}>
          {rowIndex > 0 && <Divider indent={dividerIndent} />}
          {row}
        </Fragment>
      ))}
    </Card>
  );
}

import { StyleSheet } from 'react-native';

import { spacing } from '../theme';
import { Button } from './Button';
import { WrappingRow } from './WrappingRow';

/** Text buttons under a paragraph, aligned with its left edge. `actions` are Button props. */
export function TextButtonRow({ actions, tone }) {
  if (actions.length === 0) return null;
  return (
    <WrappingRow style={styles.row}>
      {actions.map((action) => (
        <Button key={action.label} variant="text" tone={tone} style={styles.button} {...action} />
      ))}
    </WrappingRow>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0, marginTop: -spacing.xs, marginLeft: -spacing.sm, marginBottom: -spacing.sm },
  button: { flexShrink: 1 },
});

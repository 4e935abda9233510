import { StyleSheet, View } from 'react-native';

import { spacing } from '../theme';

/** Lays out badges, chips or buttons in a row that wraps. */
export function WrappingRow({ style, ...props }) {
  return <View style={[styles.row, style]} {...props} />;
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: spacing.sm },
});

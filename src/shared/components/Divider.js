import { View } from 'react-native';

import { createThemedStyles } from '../theme';

/** The line between two rows, indented to their text. */
export function Divider({ indent = 68 }) {
  const styles = useStyles();
  return <View style={[styles.divider, { marginLeft: indent }]} />;
}

const useStyles = createThemedStyles((colors) => ({
  divider: { height: 1, backgroundColor: colors.border },
}));

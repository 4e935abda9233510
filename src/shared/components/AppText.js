import mapValues from 'lodash/mapValues';
import { StyleSheet, Text } from 'react-native';

import { createThemedStyles, typography } from '../theme';

/** `variant` names a typography token and `color` a colour token. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
  const colorStyles = useColorStyles();
  return (
    <Text style={[styles.text, variantStyles[variant], colorStyles[color], style]} {...props} />
  );
}

const styles = StyleSheet.create({
  // In a browser, a long word would otherwise widen its row instead of breaking.
  text: { minWidth: 0 },
});
const variantStyles = StyleSheet.create(typography);
const useColorStyles = createThemedStyles(({ headerGradient, ...colors }) =>
  mapValues(colors, (color) => ({ color })),
);

import { Text } from 'react-native';

import { typography, useTheme } from '../theme';

/** `variant` names a typography token and `color` a colour token. */
export function AppText({ variant = 'body', color = 'text', style, ...props }) {
  const { colors } = useTheme();
  return <Text style={[typography[variant], { color: colors[color] }, style]} {...props} />;
}

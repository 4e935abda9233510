import { memo } from 'react';
import { View } from 'react-native';

import { useTheme } from '../theme';

/** Draws a decorative Lucide `icon` in a colour token. */
export const Icon = memo(function Icon({
  icon: LucideIcon,
  color = 'accent',
  size = 20,
  ...props
}) {
  const { colors } = useTheme();
  return (
    <View aria-hidden>
      <LucideIcon color={colors[color]} size={size} {...props} />
    </View>
  );
});

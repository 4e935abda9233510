import { LinearGradient } from 'expo-linear-gradient';

import { ThemeProvider, useTheme } from '../theme';

/** The indigo gradient. Text, icons and buttons inside it switch to colours that read on it. */
export function GradientSurface({ style, children, ...props }) {
  const { headerGradient } = useTheme().colors;
  return (
    <LinearGradient
      colors={headerGradient}
      start={{ x: 0.2, y: 0 }}
      end={{ x: 0.8, y: 1 }}
      style={[{ backgroundColor: headerGradient[0] }, style]}
      {...props}
    >
      <ThemeProvider surface="onGradient">{children}</ThemeProvider>
    </LinearGradient>
  );
}

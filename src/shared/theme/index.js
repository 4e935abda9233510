export { BRAND_COLORS, PALETTES } from './colors';
export { createThemedStyles, ThemeProvider, useTheme } from './themeContext';
export {
  KEYBOARD_CLEARANCE,
  MAX_COLUMN_WIDTH,
  MAX_COMPACT_FONT_SCALE,
  MIN_TOUCH_SIZE,
  radii,
  spacing,
  typography,
} from './tokens';

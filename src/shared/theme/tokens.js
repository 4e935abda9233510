export const spacing = { xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 };

export const radii = { header: 28, sheet: 24, card: 16, control: 12, small: 8, pill: 999 };

export const MIN_TOUCH_SIZE = 44;

export const MAX_COLUMN_WIDTH = 820;

/** The distance from the caret to the keyboard, which leaves room for a button or a sticky footer. */
export const KEYBOARD_CLEARANCE = 120;

/** The largest text scale in bars, badges and other parts that cannot grow with their text. */
export const MAX_COMPACT_FONT_SCALE = 1.3;

export const typography = {
  display: { fontSize: 36, lineHeight: 44, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 26, lineHeight: 32, fontWeight: '700', letterSpacing: -0.4 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '700', letterSpacing: -0.2 },
  large: { fontSize: 18, lineHeight: 26, fontWeight: '500' },
  rowTitle: { fontSize: 16, lineHeight: 22, fontWeight: '600' },
  body: { fontSize: 16, lineHeight: 25 },
  secondary: { fontSize: 14, lineHeight: 20 },
  secondaryStrong: { fontSize: 14, lineHeight: 20, fontWeight: '600' },
  caption: { fontSize: 12, lineHeight: 16, fontWeight: '600' },
  label: {
    fontSize: 12,
    lineHeight: 16,
    fontWeight: '700',
    letterSpacing: 0.8,
    textTransform: 'uppercase',
  },
};

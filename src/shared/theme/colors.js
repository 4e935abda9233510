export const BRAND_COLORS = {
  indigo: '#2A276E',
  lavender: '#B4B0FF',
  mint: '#5EEAD4',
  white: '#FFFFFF',
};

// Text and controls on top of a photo look the same in both themes.
const PHOTO_COLORS = {
  photoBackground: '#000000',
  photoScrim: 'rgba(0, 0, 0, 0.72)',
  onPhoto: '#FFFFFF',
};

// Each tone (accent, neutral, success, warning, danger, info, admin) is readable on its tint.
const LIGHT_COLORS = {
  ...PHOTO_COLORS,
  headerGradient: ['#2A276E', '#3D37A8'],
  background: '#F6F7FB',
  surface: '#FFFFFF',
  border: '#E5E7EB',
  controlBorder: '#C5CAD3',
  text: '#111827',
  textSecondary: '#5B6472',
  accent: '#2A276E',
  accentTint: '#ECEBF8',
  onAccent: '#FFFFFF',
  neutral: '#4B5563',
  neutralTint: '#EBEDF2',
  success: '#047857',
  successTint: '#DDF7EA',
  warning: '#92400E',
  warningTint: '#FEF3C7',
  danger: '#B91C1C',
  dangerTint: '#FEE2E2',
  info: '#0369A1',
  infoTint: '#E0F2FE',
  admin: '#1F6B6C',
  adminTint: '#E0F2F2',
  selectedSegment: '#FFFFFF',
  progress: '#2A276E',
  progressTint: '#ECEBF8',
  highlight: '#FDE68A',
  hoverOverlay: 'rgba(124, 118, 230, 0.1)',
  scrim: 'rgba(17, 16, 46, 0.6)',
  shadow: 'rgba(17, 24, 39, 0.07)',
  raisedShadow: 'rgba(23, 22, 59, 0.18)',
};

const DARK_COLORS = {
  ...PHOTO_COLORS,
  headerGradient: ['#17163B', '#25226B'],
  background: '#0E0F1A',
  surface: '#1A1B2B',
  border: '#2C2E42',
  controlBorder: '#4A4D68',
  text: '#F3F4F6',
  textSecondary: '#A5ABBA',
  accent: '#B4B0FF',
  accentTint: '#28264F',
  onAccent: '#14123A',
  neutral: '#C3C7D2',
  neutralTint: '#2C2E42',
  success: '#6EE7B7',
  successTint: '#0F3328',
  warning: '#FCD34D',
  warningTint: '#3A2E0B',
  danger: '#FCA5A5',
  dangerTint: '#43181C',
  info: '#7DD3FC',
  infoTint: '#0C2F45',
  admin: '#5EEAD4',
  adminTint: '#0F3335',
  selectedSegment: '#3D3A75',
  progress: '#B4B0FF',
  progressTint: '#28264F',
  highlight: '#6B5310',
  hoverOverlay: 'rgba(180, 176, 255, 0.08)',
  scrim: 'rgba(0, 0, 0, 0.7)',
  shadow: 'rgba(0, 0, 0, 0.3)',
  raisedShadow: 'rgba(0, 0, 0, 0.5)',
};

const ON_GRADIENT_OVERRIDES = {
  text: '#FFFFFF',
  textSecondary: '#DAD9F2',
  accent: '#FFFFFF',
  accentTint: 'rgba(255, 255, 255, 0.16)',
  onAccent: BRAND_COLORS.indigo,
  progress: BRAND_COLORS.mint,
  progressTint: 'rgba(255, 255, 255, 0.16)',
  hoverOverlay: 'rgba(255, 255, 255, 0.08)',
};

export const PALETTES = {
  light: { base: LIGHT_COLORS, onGradient: { ...LIGHT_COLORS, ...ON_GRADIENT_OVERRIDES } },
  dark: { base: DARK_COLORS, onGradient: { ...DARK_COLORS, ...ON_GRADIENT_OVERRIDES } },
};

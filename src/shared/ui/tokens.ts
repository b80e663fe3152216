// tailwind.config.js reads this file, so it imports nothing.

const lightColors = {
  screen: '#f8fafc',
  surface: '#ffffff',
  surfaceInset: '#eef2f7',
  divider: '#e2e8f0',
  textPrimary: '#0f172a',
  textSecondary: '#5b6b82',
  brand: '#2563eb',
  brandFill: '#2563eb',
  brandTint: '#eaf1ff',
  brandSoft: '#93c5fd',
  positive: '#047857',
  positiveTint: '#dcfce7',
  danger: '#dc2626',
  dangerText: '#c81e1e',
  dangerTint: '#fee9e9',
  warning: '#fbbf24',
  onFill: '#ffffff',
  onWarning: '#422006',
  inverseSurface: '#0f172a',
  inverseBrand: '#93c5fd',
};

export type ColorName = keyof typeof lightColors;
export type ColorScheme = 'light' | 'dark';
export type Palette = Record<ColorName, string>;

const darkColors: Palette = {
  ...lightColors,
  screen: '#0b1220',
  surface: '#172033',
  surfaceInset: '#222e45',
  divider: '#263349',
  textPrimary: '#f8fafc',
  textSecondary: '#94a3b8',
  brand: '#60a5fa',
  brandTint: '#1b2f57',
  brandSoft: '#2b5aa8',
  positive: '#34d399',
  positiveTint: '#0d3b31',
  dangerText: '#f87171',
  dangerTint: '#3f1a22',
  inverseSurface: '#334155',
};

export const COLORS: Record<ColorScheme, Palette> = { light: lightColors, dark: darkColors };

export const FONT_SIZES = {
  display: { size: 32, lineHeight: 42 },
  title: { size: 27, lineHeight: 35 },
  heading: { size: 20, lineHeight: 27 },
  large: { size: 16, lineHeight: 23 },
  body: { size: 15, lineHeight: 22 },
  label: { size: 14, lineHeight: 20 },
  caption: { size: 12.5, lineHeight: 18 },
  tiny: { size: 11, lineHeight: 16 },
};

export type FontSizeName = keyof typeof FONT_SIZES;
export type FontWeight = 'Regular' | 'Medium' | 'SemiBold' | 'Bold';

/** For controls that float above the map or the camera. */
export const FLOATING_SHADOW = { boxShadow: '0 2px 8px rgba(15, 23, 42, 0.18)' };

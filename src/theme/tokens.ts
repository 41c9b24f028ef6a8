/** The one definition of the app's colours and fonts. Tailwind, SVG charts and icons all read it. */

const DARK_COLORS = {
  background: '#131A21',
  surface: '#1C252E',
  raised: '#27333E',
  /** The chosen segment on a `raised` track. */
  selected: '#44535F',
  border: '#2E3B47',
  foreground: '#F7F9FA',
  muted: '#A0B1BE',
  primary: '#FF8F73',
  onPrimary: '#1A0C09',
  success: '#4ADE9A',
  warning: '#FBBF3C',
  danger: '#FF7088',
  info: '#5FB2FF',
  // A tint is opaque, so that text on it has the same contrast on every ground.
  primaryTint: '#3C3438',
  successTint: '#223F3D',
  warningTint: '#3B3B30',
  dangerTint: '#3C303B',
  infoTint: '#25394B',
};

export type ThemeColors = typeof DARK_COLORS;

const LIGHT_COLORS: ThemeColors = {
  background: '#F5F7F9',
  surface: '#FFFFFF',
  raised: '#ECF0F4',
  selected: '#FFFFFF',
  border: '#DFE5EB',
  foreground: '#111A26',
  muted: '#566373',
  primary: '#BF4020',
  onPrimary: '#FFFFFF',
  success: '#0B7A4B',
  warning: '#945C00',
  danger: '#C4203F',
  info: '#1663B0',
  primaryTint: '#F9ECE9',
  successTint: '#E2F1EA',
  warningTint: '#F8EEDB',
  dangerTint: '#F9E6EA',
  infoTint: '#E4EEF8',
};

export const THEME_COLORS = { dark: DARK_COLORS, light: LIGHT_COLORS };

/** Fills are the same in both themes, and carry `ON_FILL_COLOR` text. */
export const ON_FILL_COLOR = '#1A0C09';
export const ZONE_FILLS = { 1: '#9FB0C0', 2: '#5FB2FF', 3: '#4ADE9A', 4: '#FBBF3C', 5: '#FF4F6B' };
export const INTERVAL_FILLS = { warmup: '#FBBF3C', work: '#FF8F73', rest: '#4ADE9A', cooldown: '#5FB2FF' };

/** One family per weight: Android cannot select a weight within a family that is loaded at run time. */
export const FONT_FAMILIES = {
  medium: 'Inter-Medium',
  bold: 'Inter-Bold',
  black: 'Inter-Black',
  number: 'BarlowSemiCondensed-Bold',
};

export const MAX_CONTENT_WIDTH = 640;

/** A colour with a meaning, for icons, badges and notices. */
export type Tone = 'primary' | 'success' | 'warning' | 'danger' | 'info' | 'muted';

import { useColorScheme } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/src/theme/tokens';

export function useThemeName(): 'dark' | 'light' {
  return useColorScheme() === 'dark' ? 'dark' : 'light';
}

/** For icons, SVG and other props that take a colour in place of a class. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

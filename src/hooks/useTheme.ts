import { Appearance } from 'react-native';
import { create } from 'zustand';

import { THEME_COLORS, type ThemeColors } from '@/src/theme/tokens';

const getThemeName = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** Not `useColorScheme`: it reads the scheme on each render, which in a browser can suppress the change event. */
const useThemeStore = create<'dark' | 'light'>(getThemeName);
Appearance.addChangeListener(() => useThemeStore.setState(getThemeName()));

export function useThemeName(): 'dark' | 'light' {
  return useThemeStore();
}

/** For icons, SVG and other props that take a colour in place of a class. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

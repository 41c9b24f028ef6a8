import { useSyncExternalStore } from 'react';
import { Appearance } from 'react-native';

import { THEME_COLORS, type ThemeColors } from '@/src/theme/tokens';

function subscribeToAppearance(listener: () => void) {
  const subscription = Appearance.addChangeListener(listener);
  return () => subscription.remove();
}

const getThemeName = () => (Appearance.getColorScheme() === 'dark' ? 'dark' : 'light');

/** Not `useColorScheme`: its browser build subscribes again on each render, and can miss a change. */
export function useThemeName(): 'dark' | 'light' {
  return useSyncExternalStore(subscribeToAppearance, getThemeName);
}

/** For icons, SVG and other props that take a colour in place of a class. */
export function useThemeColors(): ThemeColors {
  return THEME_COLORS[useThemeName()];
}

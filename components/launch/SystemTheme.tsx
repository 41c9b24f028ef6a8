import { DefaultTheme, ThemeProvider } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, useMemo, type ReactNode } from 'react';

import { useThemeColors, useThemeName } from '@/src/hooks/useTheme';

/** Gives the system bars, the window and the navigators the colours of the current theme. */
export function SystemTheme({ children }: { children: ReactNode }) {
  const isDark = useThemeName() === 'dark';
  const { background, border, foreground, primary, surface } = useThemeColors();

  // The window shows through during a rotation and behind Android's transparent navigation bar.
  useEffect(() => void setBackgroundColorAsync(background), [background]);

  const navigationTheme = useMemo(
    () => ({
      ...DefaultTheme,
      dark: isDark,
      colors: { ...DefaultTheme.colors, background, border, primary, card: surface, text: foreground },
    }),
    [isDark, background, border, foreground, primary, surface],
  );

  return (
    <ThemeProvider value={navigationTheme}>
      <StatusBar style={isDark ? 'light' : 'dark'} />
      {children}
    </ThemeProvider>
  );
}

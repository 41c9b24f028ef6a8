import { useFonts } from 'expo-font';
import { hide as hideSplashScreen } from 'expo-splash-screen';
import CircleArrowUp from 'lucide-react-native/icons/circle-arrow-up';
import DatabaseZap from 'lucide-react-native/icons/database-zap';
import { useEffect, type ReactNode } from 'react';
import { View } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { Screen } from '@/components/ui/Screen';
import { useLaunch } from '@/src/hooks/useLaunch';
import { FONT_ASSETS } from '@/src/theme/fonts';
import { THEME_COLORS } from '@/src/theme/tokens';

/** Holds the splash screen until the fonts and the database are ready, and explains a database that is not. */
export function LaunchGate({ children }: { children: ReactNode }) {
  const { status, retryLaunch } = useLaunch();
  const [areFontsLoaded, fontError] = useFonts(FONT_ASSETS);
  const isLoading = status === 'loading' || (!areFontsLoaded && !fontError);

  useEffect(() => {
    if (!isLoading) hideSplashScreen();
  }, [isLoading]);

  if (isLoading) {
    return (
      <View
        role="progressbar"
        aria-label="Opening Squall"
        className="flex-1 items-center justify-center"
        style={{ backgroundColor: THEME_COLORS.dark.background }}
      />
    );
  }
  if (status === 'ready') return children;
  return (
    <Screen>
      {status === 'databaseTooNew' ? (
        <EmptyState
          icon={CircleArrowUp}
          tone="warning"
          title="Update Squall to continue"
          message="Your rides were saved by a newer version of Squall. They are untouched, and will open again once you update the app."
        />
      ) : (
        <EmptyState
          icon={DatabaseZap}
          tone="danger"
          title="Couldn’t open your rides"
          message="Nothing has been deleted. Free up some storage or restart your phone, then try again. Don’t uninstall Squall: that would remove your rides."
        >
          <Button label="Try again" onPress={() => void retryLaunch()} />
        </EmptyState>
      )}
    </Screen>
  );
}

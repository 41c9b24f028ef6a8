import { Stack } from 'expo-router/stack';
import { preventAutoHideAsync } from 'expo-splash-screen';
import { GestureHandlerRootView } from 'react-native-gesture-handler';

import { HealthPermissionPrompt } from '@/components/health/HealthPermissionPrompt';
import { InterruptedRidePrompt } from '@/components/launch/InterruptedRidePrompt';
import { LaunchGate } from '@/components/launch/LaunchGate';
import { SystemTheme } from '@/components/launch/SystemTheme';
import { RideNavigator } from '@/components/live/RideNavigator';
import { DialogHost } from '@/components/ui/DialogHost';
import { ToastHost } from '@/components/ui/ToastHost';

export { RenderErrorScreen as ErrorBoundary } from '@/components/launch/RenderErrorScreen';

/** A screen opened by a link has the tabs under it. */
export const unstable_settings = { anchor: '(tabs)' };

// A natively presented modal would cover the app's dialog and toast on iOS, so modal screens only move like one.
const MODAL_OPTIONS = { animation: 'slide_from_bottom', gestureEnabled: false } as const;
const RIDE_OPTIONS = { animation: 'fade', gestureEnabled: false } as const;
const OPTIONS_BY_ROUTE: Record<string, typeof MODAL_OPTIONS | typeof RIDE_OPTIONS> = {
  scan: MODAL_OPTIONS,
  'workout/edit': MODAL_OPTIONS,
  live: RIDE_OPTIONS,
  'summary/[id]': RIDE_OPTIONS,
};

void preventAutoHideAsync();

export default function RootLayout() {
  return (
    <GestureHandlerRootView>
      <SystemTheme>
        <LaunchGate>
          <DialogHost>
            <Stack screenOptions={({ route }) => ({ headerShown: false, ...OPTIONS_BY_ROUTE[route.name] })} />
            <InterruptedRidePrompt />
            <HealthPermissionPrompt />
          </DialogHost>
          <RideNavigator />
          <ToastHost />
        </LaunchGate>
      </SystemTheme>
    </GestureHandlerRootView>
  );
}

import { getLinkingURL } from 'expo-linking';
import { useEffect, useMemo, useState, type ReactNode } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import type { SimulatedDevices } from '@/dev/bluetooth/simulatedDevices';
import type { App } from '@/src/createApp';
import { AppContext } from '@/src/hooks/useApp';
import { mergeClasses } from '@/src/utils/mergeClasses';
import type { FakeHealthSink } from '@/test/support/FakeHealthSink';

import { getPlannedRpm } from './plannedCadence';
import { createSimulatorControls } from './simulatorControls';
import { SimulatorDock } from './SimulatorDock';

interface SimulatorProps {
  app: App;
  devices: SimulatedDevices;
  healthSink: FakeHealthSink;
  children: ReactNode;
}

/** Makes the simulated rider follow the ride, and docks the controls unless the URL has `simulator=hidden`. */
export function Simulator({ app, devices, healthSink, children }: SimulatorProps) {
  const [isHidden] = useState(() => getLinkingURL()?.includes('simulator=hidden') ?? false);
  const controls = useMemo(() => createSimulatorControls(devices, healthSink), [devices, healthSink]);
  const { width, height } = useWindowDimensions();
  const isWide = width > height;

  useEffect(() => {
    const followRide = () => devices.rider.setPlannedRpm(getPlannedRpm(app.rides.store.getState()));
    followRide();
    return app.rides.store.subscribe(followRide);
  }, [app, devices]);

  if (isHidden) return children;
  return (
    <SafeAreaProvider>
      <View className={mergeClasses('flex-1', isWide && 'flex-row')}>
        <AppContext value={app}>
          <SimulatorDock controls={controls} isWide={isWide} />
        </AppContext>
        <View className="flex-1 overflow-hidden">{children}</View>
      </View>
    </SafeAreaProvider>
  );
}

import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';
import ShieldAlert from 'lucide-react-native/icons/shield-alert';
import { Platform } from 'react-native';

import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useOpenSystemSettings } from '@/src/hooks/usePlatform';

const PERMISSION_DIRECTIONS =
  Platform.OS === 'android'
    ? 'In settings, open Permissions and allow Nearby devices (Location on Android 11 and older).'
    : 'Turn on Bluetooth for Squall in settings.';

export function BluetoothUnavailable({ state }: { state: 'unauthorized' | 'unsupported' }) {
  const openSettings = useOpenSystemSettings();
  if (state === 'unsupported') {
    return (
      <EmptyState
        icon={BluetoothOff}
        tone="muted"
        title="No Bluetooth on this device"
        message="Squall needs Bluetooth Low Energy to reach the bike. Use another phone to ride."
      />
    );
  }
  return (
    <EmptyState
      icon={ShieldAlert}
      tone="warning"
      title="Allow Bluetooth"
      message={`Squall uses Bluetooth only to read your bike and your heart rate. ${PERMISSION_DIRECTIONS}`}
    >
      <Button label="Open settings" onPress={openSettings} />
    </EmptyState>
  );
}

import { router } from 'expo-router';
import Bluetooth from 'lucide-react-native/icons/bluetooth';
import BluetoothOff from 'lucide-react-native/icons/bluetooth-off';

import { describeLastUse } from '@/components/devices/describeLastUse';
import { DEVICE_ICONS } from '@/components/devices/deviceAppearance';
import { ACTIVE_LINK_STATUSES, StatusLine } from '@/components/devices/StatusLine';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ActionRow, Row } from '@/components/ui/Row';
import { SectionLabel } from '@/components/ui/SectionLabel';
import { formatDeviceName, getDeviceRole, type RememberedDevice } from '@/src/domain/device';
import { useForgetDevice, useLinkStatus, useRememberedDevices } from '@/src/hooks/useDevices';
import { useShowDialog } from '@/src/hooks/useDialog';
import { useNowMs } from '@/src/hooks/usePlatform';

function RememberedDeviceRow({ device }: { device: RememberedDevice }) {
  const nowMs = useNowMs();
  const link = useLinkStatus(getDeviceRole(device.kind));
  const showDialog = useShowDialog();
  const forgetDevice = useForgetDevice();
  const name = formatDeviceName(device.name);
  const isConnected = link.state === 'connected' && link.device?.id === device.id;

  function confirmForget() {
    showDialog({
      icon: BluetoothOff,
      tone: 'danger',
      title: `Forget ${name}?`,
      message: 'Squall won’t connect to it again until you pick it from a scan. Your rides stay.',
      actions: [
        { label: 'Forget', variant: 'dangerSolid', onPress: () => forgetDevice(device.id) },
        { label: 'Cancel', variant: 'secondary' },
      ],
    });
  }

  return (
    <Row
      {...DEVICE_ICONS[device.kind]}
      title={name}
      subtitle={
        isConnected ? <StatusLine {...ACTIVE_LINK_STATUSES.connected} /> : describeLastUse(device, nowMs)
      }
      accessory={
        <Button
          size="small"
          variant="secondary"
          label="Forget"
          spokenLabel={`Forget ${name}`}
          onPress={confirmForget}
        />
      }
    />
  );
}

export function DevicesSection() {
  const devices = useRememberedDevices();
  return (
    <>
      <SectionLabel title="Devices" />
      <RowGroup>
        {devices.map((device) => (
          <RememberedDeviceRow key={device.id} device={device} />
        ))}
        <ActionRow
          icon={Bluetooth}
          tone="info"
          title="Connect a device"
          subtitle={devices.length === 0 ? 'No remembered devices yet' : undefined}
          onPress={() => router.navigate('/scan')}
        />
      </RowGroup>
    </>
  );
}

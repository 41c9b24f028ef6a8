import { router } from 'expo-router';

import { DEVICE_ICONS } from '@/components/devices/deviceAppearance';
import { Button } from '@/components/ui/Button';
import { Card, Divider } from '@/components/ui/Card';
import { Row } from '@/components/ui/Row';
import { findLatestDevice, formatDeviceName } from '@/src/domain/device';
import { useBluetoothState, useLinkStatus, useRememberedDevices } from '@/src/hooks/useDevices';

import { BikeHint } from './BikeHint';
import { LinkStatusLine } from './LinkStatusLine';

export function BikeCard() {
  const { state, device } = useLinkStatus('bike');
  const rememberedDevices = useRememberedDevices();
  const bluetoothState = useBluetoothState();
  const isBluetoothBlocked = bluetoothState !== null && bluetoothState !== 'poweredOn';
  const bike = device ?? findLatestDevice(rememberedDevices, 'bike');
  const isConnected = state === 'connected';

  return (
    <Card className="py-0">
      <Row
        icon={DEVICE_ICONS.bike.icon}
        tone={isConnected ? 'success' : 'primary'}
        title={bike ? formatDeviceName(bike.name) : 'Echo Bike'}
        subtitle={<LinkStatusLine deviceRole="bike" />}
        accessory={
          <Button
            size="small"
            variant={isConnected ? 'secondary' : 'primary'}
            label={isConnected ? 'Change' : 'Scan'}
            spokenLabel={isConnected ? 'Change bike' : 'Scan'}
            onPress={() => router.navigate('/scan')}
          />
        }
      />
      {bike && !isBluetoothBlocked && (
        <>
          <Divider />
          <BikeHint bike={bike} />
        </>
      )}
    </Card>
  );
}

import { DEVICE_KIND_LABELS } from '@/components/devices/deviceAppearance';
import { ACTIVE_LINK_STATUSES, StatusLine, type Status } from '@/components/devices/StatusLine';
import type { LinkState } from '@/src/bluetooth/link';
import { getDeviceRole, type Device, type DeviceRole } from '@/src/domain/device';
import { useBluetoothState, useLinkStatus } from '@/src/hooks/useDevices';
import { useLiveValue } from '@/src/hooks/useLiveValue';
import { formatNumber } from '@/src/utils/format';

const STATUSES: Record<LinkState, Status> = {
  ...ACTIVE_LINK_STATUSES,
  off: { tone: 'muted', label: 'Not connected' },
  scanning: { tone: 'warning', label: 'Searching…' },
  unauthorized: { tone: 'danger', label: 'Bluetooth not allowed' },
};

function LiveStatusLine({ device: { kind } }: { device: Device }) {
  const value = formatNumber(useLiveValue(getDeviceRole(kind)));
  const label = kind === 'bike' ? `Connected · ${value} rpm` : `${DEVICE_KIND_LABELS[kind]} · ${value} bpm`;
  return <StatusLine tone="success" label={label} />;
}

export function LinkStatusLine({ deviceRole }: { deviceRole: DeviceRole }) {
  const { state, device } = useLinkStatus(deviceRole);
  const bluetoothState = useBluetoothState();
  if (bluetoothState === 'poweredOff') return <StatusLine tone="danger" label="Bluetooth is off" />;
  if (state === 'connected' && device) return <LiveStatusLine key={device.id} device={device} />;
  return <StatusLine {...STATUSES[state]} />;
}

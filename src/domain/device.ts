export type DeviceKind = 'bike' | 'hrStrap' | 'watch';

/** The link that a device uses. A strap and a watch share one. */
export type DeviceRole = 'bike' | 'hr';

export interface Device {
  id: string;
  kind: DeviceKind;
  /** The advertised name. */
  name: string;
}

export interface RememberedDevice extends Device {
  /** Epoch milliseconds. */
  lastConnectedAt: number;
}

/** An Echo Bike V3 advertises this prefix and its console's six-digit number. */
export const ECHO_BIKE_NAME_PREFIX = /^ECHO_BIKE_/i;

/** `Echo Bike 004130` for a bike. Any other name is unchanged. */
export function formatDeviceName(name: string): string {
  return name.replace(ECHO_BIKE_NAME_PREFIX, 'Echo Bike ');
}

export function getDeviceRole(kind: DeviceKind): DeviceRole {
  return kind === 'bike' ? 'bike' : 'hr';
}

/** `devices` are ordered most recently connected first. */
export function findLatestDevice(devices: readonly RememberedDevice[], role: DeviceRole) {
  return devices.find(({ kind }) => getDeviceRole(kind) === role);
}

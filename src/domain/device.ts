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

export function getDeviceRole(kind: DeviceKind): DeviceRole {
  return kind === 'bike' ? 'bike' : 'hr';
}

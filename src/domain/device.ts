export type DeviceKind = 'bike' | 'hrStrap' | 'watch';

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

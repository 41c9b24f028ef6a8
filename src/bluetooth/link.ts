import type { Device } from '@/src/domain/device';
import type { BikeReading, HrReading } from '@/src/domain/readings';
import type { Unsubscribe } from '@/src/utils/emitter';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

/**
 * `off` means no link and none in progress. `lost` lasts from a drop until the first packet after it,
 * across every reconnect attempt.
 */
export type LinkState = 'off' | 'unauthorized' | 'scanning' | 'connecting' | 'connected' | 'lost';

export interface LinkStatus {
  state: LinkState;
  device: Device | null;
}

/** A device's link as its consumers see it. */
export interface SensorLink<Reading> {
  store: ReadonlyStore<LinkStatus>;
  /** Calls `listener` synchronously for every packet, including one with no valid field. */
  subscribeToReadings(listener: (reading: Reading) => void): Unsubscribe;
}

export type BikeLink = SensorLink<BikeReading>;
export type HrLink = SensorLink<HrReading>;

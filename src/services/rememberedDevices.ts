import { createStore } from 'zustand/vanilla';

import type { DeviceRepository } from '@/src/db/deviceRepository';
import type { Device, RememberedDevice } from '@/src/domain/device';
import type { Clock } from '@/src/utils/clock';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

export interface RememberedDevicesState {
  /** Most recently connected first. */
  devices: readonly RememberedDevice[];
}

export function createRememberedDevices(deviceRepository: DeviceRepository, clock: Clock) {
  const store = createStore<RememberedDevicesState>(() => ({ devices: [] }));

  async function load(): Promise<void> {
    store.setState({ devices: await deviceRepository.listDevices() });
  }

  return {
    store: store as ReadonlyStore<RememberedDevicesState>,
    load,
    async remember(device: Device): Promise<void> {
      await deviceRepository.saveDevice({ ...device, lastConnectedAt: clock.getWallClockMs() });
      await load();
    },
    async forget(id: string): Promise<void> {
      await deviceRepository.deleteDevice(id);
      await load();
    },
  };
}

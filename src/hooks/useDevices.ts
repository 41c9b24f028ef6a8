import { useStore } from 'zustand';

import type { BluetoothState } from '@/src/bluetooth/bleTransport';
import type { LinkStatus } from '@/src/bluetooth/link';
import type { DeviceRole, RememberedDevice } from '@/src/domain/device';

import { useApp } from './useApp';
import { useShowToast } from './useToast';

export function useLinkStatus(role: DeviceRole): LinkStatus {
  const { bikeLink, hrLink } = useApp().devices;
  return useStore(role === 'bike' ? bikeLink.store : hrLink.store);
}

/** Null until Bluetooth is first used. */
export function useBluetoothState(): BluetoothState | null {
  return useStore(useApp().devices.bluetoothStore, ({ state }) => state);
}

/** Most recently connected first. */
export function useRememberedDevices(): readonly RememberedDevice[] {
  return useStore(useApp().devices.rememberedStore, ({ devices }) => devices);
}

export function useDisconnect(): (role: DeviceRole) => void {
  return useApp().devices.disconnect;
}

export function useForgetDevice(): (id: string) => void {
  const { devices } = useApp();
  const showToast = useShowToast();
  return (id) => {
    devices
      .forgetDevice(id)
      .catch(() => showToast({ tone: 'danger', message: 'Couldn’t forget that device. Try again.' }));
  };
}

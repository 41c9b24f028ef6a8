import { BleErrorCode, BleManager, fullUUID, ScanMode, type Device } from 'react-native-ble-plx';

import type { Advertisement, BleTransport } from '@/src/bluetooth/bleTransport';

import { BlePlxConnection } from './blePlxConnection';
import { requestRuntimePermissions } from './blePlxPermissions';
import { getSettledState, subscribeToSettledState } from './blePlxState';

/** Without `allowDuplicates`, iOS reports a device once. Android's default mode is too slow for a visible scan. */
const SCAN_OPTIONS = { allowDuplicates: true, scanMode: ScanMode.LowLatency };

function convertToAdvertisement(device: Device): Advertisement {
  return {
    id: device.id,
    // `name` can come from the system's cache.
    name: device.localName ?? device.name,
    serviceUuids: (device.serviceUUIDs ?? []).map(fullUUID),
    rssiDbm: device.rssi,
  };
}

export function createBlePlxTransport(): BleTransport {
  const connections = new Map<string, BlePlxConnection>();
  let manager: BleManager | undefined;
  let stopCurrentScan: (() => void) | undefined;

  /** Creating the manager shows the iOS permission prompt, so it waits for the first use. */
  const getManager = () => (manager ??= new BleManager());

  return {
    async requestPermission() {
      await requestRuntimePermissions();
      return getSettledState(getManager());
    },

    getState: () => getSettledState(getManager()),

    subscribeToState: (listener) =>
      subscribeToSettledState(getManager(), listener, { emitCurrentState: false }),

    startScan(serviceUuids, listener) {
      // A second start would leak the first listener and, on Android, the first scan.
      stopCurrentScan?.();
      stopCurrentScan = stopScan;

      function stopScan(): void {
        if (stopCurrentScan !== stopScan) return;
        stopCurrentScan = undefined;
        getManager()
          .stopDeviceScan()
          .catch(() => undefined);
      }

      function failScan(errorCode?: BleErrorCode): void {
        if (stopCurrentScan !== stopScan) return;
        stopScan();
        listener.onFailure(errorCode === BleErrorCode.LocationServicesDisabled ? 'locationOff' : 'failed');
      }

      getManager()
        .startDeviceScan([...serviceUuids], SCAN_OPTIONS, (error, device) => {
          if (error) failScan(error.errorCode);
          else if (device) listener.onAdvertisement(convertToAdvertisement(device));
        })
        .catch(() => failScan());
      return stopScan;
    },

    connect(deviceId, onDisconnect) {
      const previous = connections.get(deviceId);
      const connection = new BlePlxConnection({ manager: getManager(), deviceId, previous, onDisconnect });
      connections.set(deviceId, connection);
      return connection;
    },
  };
}

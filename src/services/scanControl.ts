import type { BleTransport } from '@/src/bluetooth/bleTransport';
import type { BluetoothAccess } from '@/src/bluetooth/bluetoothAccess';
import { createScanner } from '@/src/bluetooth/scanner';
import type { Device } from '@/src/domain/device';
import type { AppStateSource } from '@/src/utils/appStateSource';
import type { Clock } from '@/src/utils/clock';

interface ScanControlDependencies {
  bleTransport: BleTransport;
  access: BluetoothAccess;
  clock: Clock;
  appState: AppStateSource;
  getRememberedDevices(): readonly Device[];
}

/** Between `start` and `stop`, scans as soon as the radio, the permission and the location switch allow it. */
export function createScanControl(dependencies: ScanControlDependencies) {
  const { access, appState, getRememberedDevices } = dependencies;
  const scanner = createScanner(dependencies);
  let unsubscribers: (() => void)[] = [];

  function scanIfPossible(): void {
    if (access.store.getState().state !== 'poweredOn') scanner.stop();
    else if (scanner.store.getState().phase !== 'scanning') scanner.start(getRememberedDevices());
  }

  function stop(): void {
    for (const unsubscribe of unsubscribers) unsubscribe();
    unsubscribers = [];
    scanner.stop();
  }

  async function start(): Promise<void> {
    stop();
    const ownUnsubscribers = [
      access.store.subscribe(scanIfPossible),
      appState.subscribe((isForeground) => {
        if (isForeground && scanner.store.getState().phase === 'locationOff') scanIfPossible();
      }),
    ];
    unsubscribers = ownUnsubscribers;
    await access.requestPermission();
    const isSuperseded = unsubscribers !== ownUnsubscribers;
    if (!isSuperseded) scanIfPossible();
  }

  return { store: scanner.store, start, stop };
}

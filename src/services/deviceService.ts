import type { BleTransport } from '@/src/bluetooth/bleTransport';
import { createBluetoothAccess } from '@/src/bluetooth/bluetoothAccess';
import { createCatchUpClock } from '@/src/bluetooth/catchUpClock';
import type { BikeLink, HrLink } from '@/src/bluetooth/link';
import {
  isIdleState,
  LinkController,
  type ConnectOutcome,
  type IdleState,
} from '@/src/bluetooth/LinkController';
import { BIKE_PROFILE, HR_PROFILE } from '@/src/bluetooth/sensorProfiles';
import type { DeviceRepository } from '@/src/db/deviceRepository';
import { findLatestDevice, getDeviceRole, type Device, type DeviceRole } from '@/src/domain/device';
import type { AppStateSource } from '@/src/utils/appStateSource';
import type { CancelTimer, Clock } from '@/src/utils/clock';

import { createRememberedDevices } from './rememberedDevices';
import { createScanControl } from './scanControl';

/** A gym's bike serves one phone at a time, so an idle app must not hold it. */
const BACKGROUND_RELEASE_DELAY_MS = 60_000;

const ROLES: readonly DeviceRole[] = ['bike', 'hr'];

/** `notRemembered`: the device is connected, but the database write failed. */
export type PairingOutcome = ConnectOutcome | 'notRemembered';

interface DeviceServiceDependencies {
  deviceRepository: DeviceRepository;
  bleTransport: BleTransport;
  clock: Clock;
  appState: AppStateSource;
}

/** Decides which devices are connected, and when. */
export function createDeviceService(dependencies: DeviceServiceDependencies) {
  const { deviceRepository, bleTransport, appState } = dependencies;
  const clock = createCatchUpClock(dependencies.clock);
  const access = createBluetoothAccess(bleTransport);
  const remembered = createRememberedDevices(deviceRepository, clock);
  const getRememberedDevices = () => remembered.store.getState().devices;
  const scan = createScanControl({ bleTransport, access, clock, appState, getRememberedDevices });
  const links = {
    bike: new LinkController({ profile: BIKE_PROFILE, bleTransport, clock, appState }),
    hr: new LinkController({ profile: HR_PROFILE, bleTransport, clock, appState }),
  };

  /** Roles that the rider disconnected. They stay off until the rider connects a device. */
  const disabledRoles = new Set<DeviceRole>();
  let isRideActive = false;
  let isStopped = false;
  let cancelRelease: CancelTimer | undefined;

  const isIdle = (role: DeviceRole) => isIdleState(links[role].store.getState().state);

  function restoreLink(role: DeviceRole): void {
    const device = findLatestDevice(getRememberedDevices(), role);
    if (!device || isStopped || !isIdle(role) || disabledRoles.has(role)) return;

    if (isRideActive && role === 'bike') links.bike.reconnect(device);
    else if (isRideActive) links.hr.connectWhenAvailable(device);
    else if (appState.isForeground() && access.store.getState().state === 'poweredOn') void connect(device);
  }

  /** Leaves the transport untouched before the first Scan, so that nothing prompts for Bluetooth. */
  async function restoreLinks(): Promise<void> {
    if (getRememberedDevices().length === 0 && access.store.getState().state === null) return;
    await access.refreshState();
    ROLES.forEach(restoreLink);
  }

  async function connect(device: Device): Promise<PairingOutcome> {
    const role = getDeviceRole(device.kind);
    disabledRoles.delete(role);
    const outcome = await links[role].connect(device);
    if (outcome === 'connected') {
      return remembered.remember(device).then(
        () => outcome,
        () => 'notRemembered',
      );
    }
    if (isRideActive && outcome !== 'cancelled') restoreLink(role);
    return outcome;
  }

  function disconnect(role: DeviceRole): void {
    disabledRoles.add(role);
    links[role].disconnect();
  }

  function releaseLinks(): void {
    for (const role of ROLES) links[role].disconnect();
  }

  function scheduleRelease(): void {
    cancelRelease?.();
    if (isRideActive || appState.isForeground()) return;
    cancelRelease = clock.startTimer(releaseLinks, BACKGROUND_RELEASE_DELAY_MS);
  }

  function publishIdleState(): void {
    let idleState: IdleState = scan.store.getState().phase === 'scanning' ? 'scanning' : 'off';
    if (access.store.getState().state === 'unauthorized') idleState = 'unauthorized';
    for (const role of ROLES) links[role].setIdleState(idleState);
  }

  function handleBluetoothChange(): void {
    publishIdleState();
    if (access.store.getState().state === 'poweredOn') {
      // With both links lost, no packet arrives to fire a retry that the system has delayed.
      clock.fireOverdueTimers();
      return ROLES.forEach(restoreLink);
    }
    // The system does not always report a disconnect when the radio goes off.
    for (const role of ROLES) {
      const { state, device } = links[role].store.getState();
      if (state === 'connected' && device) links[role].reconnect(device);
    }
  }

  const unsubscribers = [
    access.store.subscribe(handleBluetoothChange),
    scan.store.subscribe(publishIdleState),
    // In the background, one device's packets may be all that wakes the app to retry the other.
    links.bike.subscribeToReadings(clock.fireOverdueTimers),
    links.hr.subscribeToReadings(clock.fireOverdueTimers),
    appState.subscribe((isForeground) => {
      scheduleRelease();
      if (isForeground) void restoreLinks();
    }),
  ];

  return {
    bikeLink: links.bike as BikeLink,
    hrLink: links.hr as HrLink,
    bluetoothStore: access.store,
    rememberedStore: remembered.store,
    scanStore: scan.store,
    /** Asks for the Bluetooth permission, then scans for 15 s. */
    startScan: scan.start,
    stopScan: scan.stop,
    connect,
    disconnect,

    /** Resolves once the remembered devices are loaded. They connect afterwards. */
    async start(): Promise<void> {
      await remembered.load();
      void restoreLinks();
    },

    /** During a ride the links are held in the background, and an absent remembered device is retried. */
    setRideActive(isActive: boolean): void {
      if (isActive === isRideActive) return;
      isRideActive = isActive;
      scheduleRelease();
      if (isActive) ROLES.forEach(restoreLink);
      else for (const role of ROLES.filter(isIdle)) links[role].disconnect();
    },

    async forgetDevice(id: string): Promise<void> {
      await remembered.forget(id);
      for (const role of ROLES) if (links[role].store.getState().device?.id === id) disconnect(role);
    },

    /** Returns to the first-run state, after the devices table has been emptied. */
    async reset(): Promise<void> {
      releaseLinks();
      disabledRoles.clear();
      await remembered.load();
    },

    stop(): void {
      isStopped = true;
      for (const unsubscribe of unsubscribers) unsubscribe();
      cancelRelease?.();
      scan.stop();
      access.stop();
      releaseLinks();
    },
  };
}

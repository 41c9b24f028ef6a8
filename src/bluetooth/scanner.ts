import { createStore } from 'zustand/vanilla';

import type { Device, DeviceKind } from '@/src/domain/device';
import type { Clock } from '@/src/utils/clock';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

import type { Advertisement, BleTransport, ScanFailure } from './bleTransport';
import { classifyDevice } from './classifyDevice';
import { FITNESS_MACHINE_SERVICE, HEART_RATE_SERVICE } from './gatt';

const SCAN_DURATION_MS = 15_000;
const RSSI_UPDATE_INTERVAL_MS = 1000;
const UNNAMED_HR_SOURCE_NAME = 'Heart rate sensor';

export interface ScanResult {
  id: string;
  name: string;
  kind: DeviceKind | 'unsupported';
  /** Null for a remembered device that has not advertised in this scan. */
  rssiDbm: number | null;
}

export interface ScanStatus {
  phase: 'idle' | 'scanning' | 'finished' | ScanFailure;
  /** Remembered devices, then the others in order of discovery. A result never changes its position. */
  results: readonly ScanResult[];
}

interface MergedAdvertisement extends Advertisement {
  publishedAtMs: number;
}

const IDLE_STATUS: ScanStatus = { phase: 'idle', results: [] };

export function createScanner({ bleTransport, clock }: { bleTransport: BleTransport; clock: Clock }) {
  const store = createStore<ScanStatus>(() => IDLE_STATUS);
  const advertisementsById = new Map<string, MergedAdvertisement>();
  let releaseScan: (() => void) | undefined;

  function publishResult(result: ScanResult): void {
    const { results } = store.getState();
    const isListed = results.some(({ id }) => id === result.id);
    store.setState({
      results: isListed
        ? results.map((other) => (other.id === result.id ? result : other))
        : [...results, result],
    });
  }

  function handleAdvertisement(advertisement: Advertisement): void {
    const { id } = advertisement;
    const nowMs = clock.getMonotonicMs();
    const previous = advertisementsById.get(id);
    // A device's name and its services can arrive in different packets.
    const name = advertisement.name ?? previous?.name ?? null;
    const serviceUuids = [...new Set([...(previous?.serviceUuids ?? []), ...advertisement.serviceUuids])];
    const rssiDbm = advertisement.rssiDbm ?? previous?.rssiDbm ?? null;

    const isOnlyRssiNew = previous?.name === name && previous.serviceUuids.length === serviceUuids.length;
    if (isOnlyRssiNew && nowMs - previous.publishedAtMs < RSSI_UPDATE_INTERVAL_MS) return;

    advertisementsById.set(id, { id, name, serviceUuids, rssiDbm, publishedAtMs: nowMs });
    const kind = classifyDevice({ name, serviceUuids });
    if (kind) publishResult({ id, kind, rssiDbm, name: name ?? UNNAMED_HR_SOURCE_NAME });
  }

  function endScan(status: Partial<ScanStatus>): void {
    releaseScan?.();
    releaseScan = undefined;
    store.setState(status);
  }

  return {
    store: store as ReadonlyStore<ScanStatus>,

    /** `rememberedDevices` are listed at once: a connected device does not advertise. */
    start(rememberedDevices: readonly Device[]): void {
      releaseScan?.();
      advertisementsById.clear();
      store.setState({
        phase: 'scanning',
        results: rememberedDevices.map(({ id, name, kind }) => ({ id, name, kind, rssiDbm: null })),
      });
      const cancelTimer = clock.startTimer(() => endScan({ phase: 'finished' }), SCAN_DURATION_MS);
      const stopScan = bleTransport.startScan([FITNESS_MACHINE_SERVICE, HEART_RATE_SERVICE], {
        onAdvertisement: handleAdvertisement,
        onFailure: (phase) => endScan({ phase }),
      });
      releaseScan = () => {
        cancelTimer();
        stopScan();
      };
    },

    stop: () => endScan(IDLE_STATUS),
  };
}

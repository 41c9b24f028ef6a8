import type { AppStateSource } from '@/src/utils/appStateSource';
import type { CancelTimer, Clock } from '@/src/utils/clock';
import type { Unsubscribe } from '@/src/utils/emitter';

import type { BleConnection, BleTransport } from './bleTransport';
import type { SensorProfile } from './sensorProfiles';

const LINK_TIMEOUT_MS = 10_000;
const DISCOVERY_TIMEOUT_MS = 10_000;
const WATCHDOG_TIMEOUT_MS = 10_000;
const FIRST_PACKET_TIMEOUT_MS = 5000;

/** A timer that fires later than this shows that the process was suspended. */
const SUSPENSION_THRESHOLD_MS = 2000;

export type ConnectionFailure = 'timeout' | 'failed';

export interface SensorDependencies<Reading> {
  profile: SensorProfile<Reading>;
  bleTransport: BleTransport;
  clock: Clock;
  appState: AppStateSource;
}

interface ConnectionListener<Reading> {
  onSubscribed(): void;
  onReading(reading: Reading): void;
  /** The attempt failed or the link was lost. The connection is already closed. */
  onFailure(failure: ConnectionFailure): void;
}

const PHASE_TIMEOUT_MS = {
  linking: LINK_TIMEOUT_MS,
  discovering: DISCOVERY_TIMEOUT_MS,
  subscribed: WATCHDOG_TIMEOUT_MS,
};

type Phase = keyof typeof PHASE_TIMEOUT_MS;

/** One connection to a sensor, from the attempt to its end, with a timeout on every phase. */
export class SensorConnection<Reading> {
  private phase: Phase = 'linking';
  private isClosed = false;
  private cancelTimeout?: CancelTimer;
  private cancelDataRequest?: CancelTimer;
  private readonly connection: BleConnection;
  private readonly unsubscribeFromAppState: Unsubscribe;

  constructor(
    deviceId: string,
    private readonly dependencies: SensorDependencies<Reading>,
    private readonly listener: ConnectionListener<Reading>,
  ) {
    this.connection = dependencies.bleTransport.connect(deviceId, () => this.fail('failed'));
    this.unsubscribeFromAppState = dependencies.appState.subscribe((isForeground) => {
      if (isForeground) this.restartTimeout();
    });
    this.restartTimeout();
    this.subscribe().catch(() => this.fail('failed'));
  }

  close(): void {
    if (this.isClosed) return;
    this.isClosed = true;
    this.cancelTimeout?.();
    this.cancelDataRequest?.();
    this.unsubscribeFromAppState();
    this.connection.close();
  }

  private async subscribe(): Promise<void> {
    const { profile, clock } = this.dependencies;
    await this.connection.established;
    if (this.isClosed) return;

    this.enterPhase('discovering');
    // After a refusal the first 20 bytes of each packet still arrive, and they hold every field in use.
    if (profile.mtu) await this.connection.requestMtu(profile.mtu).catch(() => undefined);
    await this.connection.discoverServices();
    if (this.isClosed) return;

    this.enterPhase('subscribed');
    this.cancelDataRequest = clock.startTimer(
      () => void profile.requestData?.(this.connection),
      FIRST_PACKET_TIMEOUT_MS,
    );
    this.connection.monitor(profile.characteristic, (packet) => this.handlePacket(packet));
    this.listener.onSubscribed();
  }

  private handlePacket(packet: Uint8Array): void {
    this.cancelDataRequest?.();
    this.restartTimeout();
    this.listener.onReading(this.dependencies.profile.parsePacket(packet));
  }

  private enterPhase(phase: Phase): void {
    this.phase = phase;
    this.restartTimeout();
  }

  /** A timeout that spans a suspension is restarted, but only once, so that late timers cannot disable it. */
  private restartTimeout({ isAfterSuspension } = { isAfterSuspension: false }): void {
    const { clock, appState } = this.dependencies;
    const timeoutMs = PHASE_TIMEOUT_MS[this.phase];
    const dueMs = clock.getMonotonicMs() + timeoutMs;

    this.cancelTimeout?.();
    this.cancelTimeout = clock.startTimer(() => {
      // In the background the attempt stays pending: its completion is what wakes a suspended iOS app.
      if (this.phase === 'linking' && !appState.isForeground()) return;
      const wasSuspended = clock.getMonotonicMs() - dueMs > SUSPENSION_THRESHOLD_MS;
      if (wasSuspended && !isAfterSuspension) this.restartTimeout({ isAfterSuspension: true });
      else this.fail('timeout');
    }, timeoutMs);
  }

  private fail(failure: ConnectionFailure): void {
    if (this.isClosed) return;
    this.close();
    this.listener.onFailure(failure);
  }
}

import { createStore } from 'zustand/vanilla';

import type { Device } from '@/src/domain/device';
import type { CancelTimer } from '@/src/utils/clock';
import { createEmitter } from '@/src/utils/emitter';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

import type { LinkState, LinkStatus, SensorLink } from './link';
import { SensorConnection, type ConnectionFailure, type SensorDependencies } from './SensorConnection';

const RECONNECT_INTERVAL_MS = 3000;

export type ConnectOutcome = 'connected' | 'cancelled' | ConnectionFailure;

const IDLE_STATES = ['off', 'unauthorized', 'scanning'] as const;
export type IdleState = (typeof IDLE_STATES)[number];

export function isIdleState(state: LinkState): state is IdleState {
  return IDLE_STATES.some((idleState) => idleState === state);
}

/** The connection state machine under both `BikeLink` and `HrLink`. It holds at most one connection. */
export class LinkController<Reading> implements SensorLink<Reading> {
  private readonly status = createStore<LinkStatus>(() => ({ state: 'off', device: null }));
  private readonly readings = createEmitter<Reading>();
  private idleState: IdleState = 'off';
  private connection?: SensorConnection<Reading>;
  private cancelRetry?: CancelTimer;
  private settleConnect?: (outcome: ConnectOutcome) => void;

  readonly store: ReadonlyStore<LinkStatus> = this.status;
  readonly subscribeToReadings = this.readings.subscribe;

  constructor(private readonly dependencies: SensorDependencies<Reading>) {}

  /** Replaces the current device and makes one attempt. Once connected, every loss is retried. */
  connect(device: Device): Promise<ConnectOutcome> {
    this.release();
    const outcome = new Promise<ConnectOutcome>((resolve) => (this.settleConnect = resolve));
    this.status.setState({ state: 'connecting', device });
    this.startAttempt(device);
    return outcome;
  }

  /** Retries `device` until it connects. The state stays idle meanwhile, since nothing has been lost. */
  connectWhenAvailable(device: Device): void {
    this.disconnect();
    this.startAttempt(device);
  }

  /** Treats `device` as lost from now, and retries it until a packet arrives. */
  reconnect(device: Device): void {
    this.release();
    this.status.setState({ state: 'lost', device });
    this.startAttempt(device);
  }

  disconnect(): void {
    this.release();
    this.status.setState({ state: this.idleState, device: null });
  }

  /** Sets the state that the link reports while it has no device. */
  setIdleState(idleState: IdleState): void {
    this.idleState = idleState;
    const { state } = this.status.getState();
    if (isIdleState(state) && state !== idleState) this.status.setState({ state: idleState });
  }

  private startAttempt(device: Device): void {
    const startedAtMs = this.dependencies.clock.getMonotonicMs();
    this.connection = new SensorConnection(device.id, this.dependencies, {
      onSubscribed: () => {
        // A loss ends at the first packet: a console can accept the connection and stay silent.
        if (this.status.getState().state !== 'lost') this.markConnected(device);
      },
      onReading: (reading) => {
        if (this.status.getState().state === 'lost') this.markConnected(device);
        this.readings.emit(reading);
      },
      onFailure: (failure) => this.handleFailure(device, failure, startedAtMs),
    });
  }

  private markConnected(device: Device): void {
    this.settleConnect?.('connected');
    this.status.setState({ state: 'connected', device });
  }

  private handleFailure(device: Device, failure: ConnectionFailure, attemptStartedAtMs: number): void {
    const { clock } = this.dependencies;
    const { state } = this.status.getState();
    if (state === 'connected') return this.reconnect(device);
    if (state === 'connecting') {
      this.settleConnect?.(failure);
      return this.disconnect();
    }

    const delayMs = attemptStartedAtMs + RECONNECT_INTERVAL_MS - clock.getMonotonicMs();
    if (delayMs > 0) this.cancelRetry = clock.startTimer(() => this.startAttempt(device), delayMs);
    else this.startAttempt(device);
  }

  private release(): void {
    this.cancelRetry?.();
    this.connection?.close();
    this.settleConnect?.('cancelled');
  }
}

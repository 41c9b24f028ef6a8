import type { BleTransport } from '@/src/bluetooth/bleTransport';
import type { DatabaseAdapter } from '@/src/db/database';
import type { CueKind } from '@/src/domain/cue';
import type { AppStateSource } from '@/src/utils/appStateSource';
import type { Clock } from '@/src/utils/clock';

import type { HealthSink } from './health/healthSink';
import type { FileTransfer } from './transfer/fileTransfer';

// The methods that return void below never throw: a failure to beep, vibrate or rotate must not disturb a ride.

export interface CuePlayer {
  /** Sets the audio mode and loads the tones. Call it in the foreground, before the first cue. */
  prepare(): void;
  play(kind: CueKind): void;
  /** Frees the players, after the tone that is playing has ended. */
  release(): void;
}

export interface RideNotification {
  title: string;
  text: string;
}

/** Keeps the process running with the screen off. */
export interface BackgroundTask {
  start(notification: RideNotification): void;
  update(notification: RideNotification): void;
  stop(): void;
}

export interface Haptics {
  play(kind: 'tap' | 'transition'): void;
}

export interface KeepAwake {
  activate(): void;
  deactivate(): void;
}

export interface Orientation {
  allowRotation(): void;
  lockPortrait(): void;
}

/** Everything that the app needs from the device. An entry point builds it and passes it to `createApp`. */
export interface PlatformServices {
  bleTransport: BleTransport;
  healthSink: HealthSink;
  database: DatabaseAdapter;
  cuePlayer: CuePlayer;
  backgroundTask: BackgroundTask;
  fileTransfer: FileTransfer;
  clock: Clock;
  haptics: Haptics;
  keepAwake: KeepAwake;
  orientation: Orientation;
  appState: AppStateSource;
  createId(): string;
  /** Opens this app's page in the system settings. */
  openSettings(): void;
}

import { randomUUID } from 'node:crypto';

import type { BleTransport } from '@/src/bluetooth/bleTransport';
import type { CueKind } from '@/src/domain/cue';
import type { PlatformServices, RideNotification } from '@/src/services/platformServices';
import { FakeHealthSink } from '@/test/support/FakeHealthSink';

import { FakeAppState } from './FakeAppState';
import { NodeDatabase } from './NodeDatabase';
import { NodeFileTransfer } from './NodeFileTransfer';
import type { VirtualClock } from './VirtualClock';

/** What the app has asked of the phone. */
function createEffectLog() {
  return {
    playedCues: [] as { kind: CueKind; monotonicMs: number }[],
    transitionHapticCount: 0,
    openSettingsCount: 0,
    isCuePlayerPrepared: false,
    isKeptAwake: false,
    isRotationAllowed: false,
    /** Null while the background task is stopped. */
    notification: null as RideNotification | null,
  };
}

interface HeadlessPlatformOptions {
  clock: VirtualClock;
  bleTransport: BleTransport;
  /** In memory when omitted. */
  database?: NodeDatabase;
}

/** A phone under plain Node, for the replay command, tests and benchmarks. */
export function createHeadlessPlatform({
  clock,
  bleTransport,
  database = new NodeDatabase(),
}: HeadlessPlatformOptions) {
  const effects = createEffectLog();
  const showNotification = (notification: RideNotification) => void (effects.notification = notification);
  const platform = {
    clock,
    bleTransport,
    database,
    healthSink: new FakeHealthSink(),
    fileTransfer: new NodeFileTransfer(),
    appState: new FakeAppState(),
    createId: (): string => randomUUID(),
    openSettings: () => void (effects.openSettingsCount += 1),
    cuePlayer: {
      prepare: () => void (effects.isCuePlayerPrepared = true),
      play: (kind) => void effects.playedCues.push({ kind, monotonicMs: clock.getMonotonicMs() }),
      release: () => void (effects.isCuePlayerPrepared = false),
    },
    backgroundTask: {
      start: showNotification,
      update: showNotification,
      stop: () => void (effects.notification = null),
    },
    haptics: {
      play(kind) {
        if (kind === 'transition') effects.transitionHapticCount += 1;
      },
    },
    keepAwake: {
      activate: () => void (effects.isKeptAwake = true),
      deactivate: () => void (effects.isKeptAwake = false),
    },
    orientation: {
      allowRotation: () => void (effects.isRotationAllowed = true),
      lockPortrait: () => void (effects.isRotationAllowed = false),
    },
  } satisfies PlatformServices;
  return { ...platform, effects };
}

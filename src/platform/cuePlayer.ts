import { createAudioPlayer, setAudioModeAsync, setIsAudioActiveAsync, type AudioPlayer } from 'expo-audio';

import complete from '@/assets/sounds/complete.wav';
import countdown from '@/assets/sounds/countdown.wav';
import restStart from '@/assets/sounds/rest_start.wav';
import workStart from '@/assets/sounds/work_start.wav';
import zoneAbove from '@/assets/sounds/zone_above.wav';
import zoneBelow from '@/assets/sounds/zone_below.wav';
import { CUE_KINDS, type CueKind } from '@/src/domain/cue';
import type { CuePlayer } from '@/src/services/platformServices';

import { runBestEffort } from './runBestEffort';

const TONES: Record<CueKind, number> = { countdown, workStart, restStart, complete, zoneAbove, zoneBelow };

/** Longer than the longest tone. */
const RELEASE_DELAY_MS = 2000;

export function createCuePlayer(): CuePlayer {
  const players = new Map<CueKind, AudioPlayer>();
  let preparation: Promise<void> = Promise.resolve();
  let releaseTimer: ReturnType<typeof setTimeout> | undefined;

  async function loadTones(): Promise<void> {
    for (const kind of CUE_KINDS) {
      if (!players.has(kind))
        players.set(kind, createAudioPlayer(TONES[kind], { keepAudioSessionActive: true }));
    }
    // The call replaces the whole mode, so every field is given.
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'mixWithOthers',
    });
    // iOS can refuse to activate the audio session later, from the background. It also refuses during a
    // phone call, and then the next tone activates it.
    await setIsAudioActiveAsync(true).catch(() => undefined);
  }

  async function playTone(kind: CueKind): Promise<void> {
    // A tone that played before the mode is set would stop the rider's music.
    await preparation;
    const player = players.get(kind);
    // A player stays at the end of its tone.
    await player?.seekTo(0);
    player?.play();
  }

  async function unloadTones(): Promise<void> {
    const loadedPlayers = [...players.values()];
    players.clear();
    for (const player of loadedPlayers) player.release();
    await setIsAudioActiveAsync(false);
  }

  return {
    prepare() {
      clearTimeout(releaseTimer);
      preparation = loadTones();
      runBestEffort(() => preparation);
    },
    play: (kind) => runBestEffort(() => playTone(kind)),
    release() {
      clearTimeout(releaseTimer);
      releaseTimer = setTimeout(() => runBestEffort(unloadTones), RELEASE_DELAY_MS);
    },
  };
}

import type { CueKind } from '@/src/domain/cue';
import type { Settings } from '@/src/domain/settings';
import type { ReadonlyStore } from '@/src/utils/readonlyStore';

import type { PlatformServices, RideNotification } from '../platformServices';
import { isTransitionCue } from './CueQueue';

export interface EffectDependencies extends Pick<
  PlatformServices,
  'cuePlayer' | 'backgroundTask' | 'haptics' | 'keepAwake' | 'orientation'
> {
  settingsStore: ReadonlyStore<Settings>;
  /** Tells the device service to hold its links in the background. */
  setRideActive(isActive: boolean): void;
}

/** Everything that a ride holds or triggers on the phone. */
export class RideEffects {
  private notificationText: string | null = null;

  constructor(private readonly dependencies: EffectDependencies) {}

  acquire(notification: RideNotification): void {
    const { backgroundTask, cuePlayer, keepAwake, orientation, setRideActive } = this.dependencies;
    this.notificationText = notification.text;
    backgroundTask.start(notification);
    cuePlayer.prepare();
    keepAwake.activate();
    orientation.allowRotation();
    setRideActive(true);
  }

  showNotification(notification: RideNotification): void {
    if (notification.text === this.notificationText) return;
    this.notificationText = notification.text;
    this.dependencies.backgroundTask.update(notification);
  }

  /** The haptic ignores both audio switches, because no API reports that sound is blocked. */
  playCue(kind: CueKind, workoutHasAudioCues: boolean): void {
    const { cuePlayer, haptics, settingsStore } = this.dependencies;
    if (workoutHasAudioCues && settingsStore.getState().audioCues) cuePlayer.play(kind);
    if (isTransitionCue(kind)) haptics.play('transition');
  }

  release(): void {
    const { backgroundTask, cuePlayer, keepAwake, orientation, setRideActive } = this.dependencies;
    backgroundTask.stop();
    cuePlayer.release();
    keepAwake.deactivate();
    orientation.lockPortrait();
    setRideActive(false);
  }
}

import { OrientationLock, lockAsync } from 'expo-screen-orientation';

import type { Orientation } from '@/src/services/platformServices';
import type { Unsubscribe } from '@/src/utils/emitter';

import { applyOnEachForeground } from './applyOnEachForeground';
import { runBestEffort } from './runBestEffort';

let stopRenewing: Unsubscribe | undefined;

function setOrientationLock(lock: OrientationLock): void {
  stopRenewing?.();
  stopRenewing = applyOnEachForeground(() => runBestEffort(() => lockAsync(lock)));
}

// ALL and PORTRAIT include upside-down, which an iPhone with a notch rejects.
export const orientation: Orientation = {
  allowRotation: () => setOrientationLock(OrientationLock.DEFAULT),
  lockPortrait: () => setOrientationLock(OrientationLock.PORTRAIT_UP),
};

import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/src/services/platformServices';
import type { Unsubscribe } from '@/src/utils/emitter';

import { applyOnEachForeground } from './applyOnEachForeground';
import { runBestEffort } from './runBestEffort';

const TAG = 'ride';

let stopRenewing: Unsubscribe | undefined;

function releaseLock(): void {
  runBestEffort(() => deactivateKeepAwake(TAG));
}

/** On Android, activating a tag that the library still holds for a destroyed activity has no effect. */
function renewLock(): void {
  releaseLock();
  runBestEffort(() => activateKeepAwakeAsync(TAG));
}

export const keepAwake: KeepAwake = {
  activate() {
    stopRenewing?.();
    stopRenewing = applyOnEachForeground(renewLock);
  },
  deactivate() {
    stopRenewing?.();
    releaseLock();
  },
};

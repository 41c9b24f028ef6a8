import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

import type { KeepAwake } from '@/src/services/platformServices';

import { runBestEffort } from './runBestEffort';

const TAG = 'ride';

export const keepAwake: KeepAwake = {
  activate: () => runBestEffort(() => activateKeepAwakeAsync(TAG)),
  deactivate: () => runBestEffort(() => deactivateKeepAwake(TAG)),
};

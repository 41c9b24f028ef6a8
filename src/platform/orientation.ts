import { OrientationLock, lockAsync } from 'expo-screen-orientation';

import type { Orientation } from '@/src/services/platformServices';

import { runBestEffort } from './runBestEffort';

// ALL and PORTRAIT include upside-down, which an iPhone with a notch rejects.
export const orientation: Orientation = {
  allowRotation: () => runBestEffort(() => lockAsync(OrientationLock.DEFAULT)),
  lockPortrait: () => runBestEffort(() => lockAsync(OrientationLock.PORTRAIT_UP)),
};

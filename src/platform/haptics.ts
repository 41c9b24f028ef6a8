import { ImpactFeedbackStyle, NotificationFeedbackType, impactAsync, notificationAsync } from 'expo-haptics';

import type { Haptics } from '@/src/services/platformServices';

import { runBestEffort } from './runBestEffort';

export const haptics: Haptics = {
  play(kind) {
    runBestEffort(() =>
      kind === 'tap'
        ? impactAsync(ImpactFeedbackStyle.Light)
        : notificationAsync(NotificationFeedbackType.Warning),
    );
  },
};

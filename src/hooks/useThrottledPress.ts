import { useRef } from 'react';

import { useApp } from './useApp';

export const DOUBLE_TAP_TIMEOUT_MS = 300;

/** Ignores the second press of a double tap, for a control whose second press would undo or repeat the first. */
export function useThrottledPress(onPress: () => void): () => void {
  const { clock } = useApp();
  const lastPressMs = useRef(-Infinity);
  return () => {
    const nowMs = clock.getMonotonicMs();
    if (nowMs - lastPressMs.current < DOUBLE_TAP_TIMEOUT_MS) return;
    lastPressMs.current = nowMs;
    onPress();
  };
}
